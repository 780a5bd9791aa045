import { cva } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTextbookLabels } from '../../hooks/textbook/useTextbookLabels';
import { useTextbookVolume } from '../../hooks/textbook/useTextbookQueries';
import { countExistingWords, type TextbookLesson } from '../../models/textbook/textbook';
import { Text } from '../ui/Text';

const TEXT_COLORS = {
  selected: 'primary-foreground',
  imported: 'primary-subtle-foreground',
  notImported: 'muted',
} as const;

const cellVariants = cva('min-h-11 items-center justify-center rounded-[14px] border', {
  variants: {
    state: {
      selected: 'border-solid border-primary bg-primary',
      imported: 'border-solid border-primary-subtle bg-primary-subtle',
      notImported: 'border-dashed border-inactive bg-surface',
    },
  },
});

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
  const isImported = (lesson: TextbookLesson) => countExistingWords(lesson, existingKeys) > 0;

  function renderCell(lesson: TextbookLesson) {
    const isSelected = selectedIds.includes(lesson.id);
    const importState = isImported(lesson) ? 'imported' : 'notImported';
    const state = isSelected ? 'selected' : importState;
    return (
      <Pressable
        key={lesson.id}
        role="checkbox"
        aria-label={describeLessons(volume, [lesson.lessonNo])}
        aria-checked={isSelected}
        accessibilityHint={isImported(lesson) ? lesson.title : t('textbook.filter.notImported')}
        onPress={() => onToggle(lesson.id)}
        className="w-[16.6%] p-[3px] active:opacity-60"
      >
        <View className={cellVariants({ state })}>
          <Text isBold={state !== 'notImported'} color={TEXT_COLORS[state]}>
            {lesson.lessonNo}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View className="gap-2">
      <View className="-mx-[3px] flex-row flex-wrap">{volume.lessons.map(renderCell)}</View>
      {!volume.lessons.every(isImported) && (
        <Text size="caption" color="muted">
          {t('textbook.filter.notImportedHint')}
        </Text>
      )}
    </View>
  );
}
