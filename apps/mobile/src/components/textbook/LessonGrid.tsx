import { cva } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTextbookLabels } from '../../hooks/textbook/useTextbookLabels';
import { useTextbookVolume } from '../../hooks/textbook/useTextbookQueries';
import { countExistingWords, type TextbookLesson } from '../../models/textbook/textbook';
import { Text } from '../ui/Text';

const TEXT_COLORS = {
  selected: 'primary-foreground',
  complete: 'primary-subtle-foreground',
  partial: 'foreground',
  empty: 'muted',
} as const;

const cellVariants = cva('min-h-11 items-center justify-center rounded-[14px] border py-1', {
  variants: {
    state: {
      selected: 'border-solid border-primary bg-primary',
      complete: 'border-solid border-primary-subtle bg-primary-subtle',
      partial: 'border-solid border-inactive bg-surface',
      empty: 'border-dashed border-inactive bg-surface',
    },
  },
});

function getImportState(existingCount: number, wordCount: number) {
  if (existingCount === 0) return 'empty';
  return existingCount < wordCount ? 'partial' : 'complete';
}

interface LessonGridProps {
  volumeId: string;
  existingKeys: ReadonlySet<string>;
  selectedIds: readonly string[];
  onToggle: (lessonId: string) => void;
}

/** A volume's lessons by number, so that any lesson is one tap away. */
export function LessonGrid({ volumeId, existingKeys, selectedIds, onToggle }: LessonGridProps) {
  const { t } = useTranslation();
  const { describeLessons } = useTextbookLabels();
  const volume = useTextbookVolume(volumeId);

  function renderCell(lesson: TextbookLesson) {
    const isSelected = selectedIds.includes(lesson.id);
    const existingCount = countExistingWords(lesson, existingKeys);
    const state = isSelected ? 'selected' : getImportState(existingCount, lesson.words.length);
    return (
      <Pressable
        key={lesson.id}
        role="checkbox"
        aria-label={describeLessons(volume, [lesson.lessonNo])}
        aria-checked={isSelected}
        accessibilityHint={t('textbook.inLibraryCount', { count: existingCount })}
        onPress={() => onToggle(lesson.id)}
        className="w-[19.9%] p-[3px] active:opacity-60"
      >
        <View className={cellVariants({ state })}>
          <Text isBold={state !== 'empty'} color={TEXT_COLORS[state]}>
            {lesson.lessonNo}
          </Text>
          <Text size="small" color={TEXT_COLORS[state]} numberOfLines={1} adjustsFontSizeToFit>
            {existingCount}/{lesson.words.length}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View className="gap-2">
      <Text size="caption" color="muted">
        {t('textbook.filter.countHint')}
      </Text>
      <View className="-mx-[3px] flex-row flex-wrap">{volume.lessons.map(renderCell)}</View>
    </View>
  );
}
