import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextbookLabels } from '../../hooks/textbook/useTextbookLabels';
import {
  findNextLesson,
  type TextbookVolume,
  type VolumeStatus,
} from '../../models/textbook/textbook';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { SelectionChip } from './SelectionChip';
import { VolumeCover } from './VolumeCover';

export function VolumeHeader({ volume, status }: { volume: TextbookVolume; status: VolumeStatus }) {
  const { t } = useTranslation();
  const { describeLessons, describeVolumeSize } = useTextbookLabels();
  const nextLesson = findNextLesson(volume.lessons, status);
  const existingCount = status.existingKeys.size;
  const existingLabel = t('textbook.inLibraryCount', { count: existingCount });

  return (
    <Card gradient="cool" className="gap-2.5">
      <View className="flex-row items-center gap-3.5">
        <VolumeCover volume={volume} width={66} />
        <View className="-mb-1 flex-1">
          <Text
            role="heading"
            aria-label={`${volume.seriesName} ${volume.name}`}
            isBold
            size="section"
          >
            {volume.seriesName}
          </Text>
          <Text size="caption" color="muted">
            {describeVolumeSize(volume)}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            <SelectionChip
              label={t('textbook.selectVolume')}
              words={volume.lessons.flatMap((lesson) => lesson.words)}
            />
            {nextLesson && (
              <SelectionChip
                label={t('textbook.selectNext', {
                  name: describeLessons(volume, [nextLesson.lessonNo]),
                })}
                words={nextLesson.words}
              />
            )}
          </View>
        </View>
      </View>
      {existingCount > 0 && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar
              label={existingLabel}
              ratio={existingCount / volume.wordCount}
              trackColor="surface"
            />
          </View>
          <Text aria-hidden size="caption" color="muted">
            {existingLabel}
          </Text>
        </View>
      )}
    </Card>
  );
}
