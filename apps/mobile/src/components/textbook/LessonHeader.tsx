import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextbookLesson, VolumeSummary } from '../../models/textbook/textbook';
import { countSelectedWords } from '../../models/textbook/textbook-selection';
import { useTextbookSelectionStore } from '../../stores/textbook-selection-store';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SelectionChip } from './SelectionChip';
import { VolumeCover } from './VolumeCover';

export function LessonHeader({
  volume,
  lesson,
}: {
  volume: VolumeSummary;
  lesson: TextbookLesson;
}) {
  const { t } = useTranslation();
  const selectedIds = useTextbookSelectionStore((selection) => selection.selectedIds);
  const selectedCount = countSelectedWords(lesson.words, selectedIds);
  const otherSelectedCount = selectedIds.size - selectedCount;

  return (
    <Card
      gradient="cool"
      padding="none"
      className="mx-4 mb-2 mt-1 flex-row items-center gap-3 px-4 py-3"
    >
      <VolumeCover volume={volume} width={45} />
      <View className="flex-1">
        <Text isBold size="section">
          {lesson.title}
        </Text>
        <Text size="caption" color="muted">
          {t('textbook.selectedRatio', { selectedCount, wordCount: lesson.words.length })}
        </Text>
        {otherSelectedCount > 0 && (
          <Text size="caption" color="muted">
            {t(`textbook.${volume.lessonKind}.otherSelected`, { count: otherSelectedCount })}
          </Text>
        )}
      </View>
      <SelectionChip label={t('common.selectAll')} words={lesson.words} />
    </Card>
  );
}
