import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTextbookLabels } from '../../hooks/textbook/useTextbookLabels';
import {
  countExistingWords,
  type TextbookLesson,
  type VolumeSummary,
} from '../../models/textbook/textbook';
import { countSelectedWords } from '../../models/textbook/textbook-selection';
import { getWrittenForm } from '../../models/word/word';
import {
  toggleTextbookWords,
  useTextbookSelectionStore,
} from '../../stores/textbook-selection-store';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';

const PREVIEW_WORD_COUNT = 3;

interface LessonRowProps {
  volume: VolumeSummary;
  lesson: TextbookLesson;
  existingKeys: ReadonlySet<string>;
}

/** The checkbox and title select the lesson. The counts and chevron open it. */
export function LessonRow({ volume, lesson, existingKeys }: LessonRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useTextbookLabels().describeLessons(volume, [lesson.lessonNo]);
  const selectedCount = useTextbookSelectionStore(({ selectedIds }) =>
    countSelectedWords(lesson.words, selectedIds),
  );
  const wordCount = lesson.words.length;
  const existingCount = countExistingWords(lesson, existingKeys);
  const isPartial = selectedCount > 0 && selectedCount < wordCount;
  const checkState = isPartial ? 'mixed' : selectedCount > 0;
  const isComplete = existingCount === wordCount;

  const countLabel = isPartial
    ? t('textbook.selectedRatio', { selectedCount, wordCount })
    : t('wordbook.wordCount', { count: wordCount });
  const existingLabel = isComplete
    ? t('textbook.inLibrary')
    : t('textbook.existingCount', { count: existingCount });

  return (
    <View className="flex-row">
      <Pressable
        role="checkbox"
        aria-label={`${name} ${lesson.title}`}
        aria-checked={checkState}
        onPress={() => toggleTextbookWords(lesson.words)}
        className="min-h-[58px] flex-1 flex-row items-center gap-2.5 py-2 active:opacity-60"
      >
        <CheckMark isChecked={checkState} />
        <View className="flex-1">
          <View className="flex-row flex-wrap gap-x-2">
            <Text isBold>{name}</Text>
            <Text>{lesson.title}</Text>
          </View>
          <JapaneseText size="small" color="muted" numberOfLines={1}>
            {lesson.words.slice(0, PREVIEW_WORD_COUNT).map(getWrittenForm).join('、')}
          </JapaneseText>
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('textbook.openLesson', { name })}
        aria-valuetext={existingCount > 0 ? `${countLabel}，${existingLabel}` : countLabel}
        onPress={() =>
          navigation.navigate('TextbookLesson', { volumeId: volume.id, lessonId: lesson.id })
        }
        className="flex-row items-center gap-1 pl-2 active:opacity-60"
      >
        <View className="items-end">
          <Text size="caption" isBold={isPartial} color={isPartial ? 'primary' : 'muted'}>
            {countLabel}
          </Text>
          {existingCount > 0 && (
            <Text size="small" color={isComplete ? 'success' : 'muted'}>
              {existingLabel}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} />
      </Pressable>
    </View>
  );
}
