import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useTextbookLabels } from '../../hooks/textbook/useTextbookLabels';
import type { TextbookSeries } from '../../models/textbook/textbook';
import { Card, CardTitle } from '../ui/Card';
import { Text } from '../ui/Text';
import { VolumeCover } from './VolumeCover';

const MAX_COVER_WIDTH = 70;
const COVER_GAP = 8;
/** The screen margin and the card padding, on both sides. */
const HORIZONTAL_INSET = 64;
const MIN_COLUMN_COUNT = 4;

interface SeriesCardProps {
  series: TextbookSeries;
  onVolumePress: (volumeId: string) => void;
}

export function SeriesCard({ series: { name, volumes }, onVolumePress }: SeriesCardProps) {
  const { t } = useTranslation();
  const { describeVolumeSize } = useTextbookLabels();
  const rowWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const columnWidth = rowWidth / Math.max(volumes.length, MIN_COLUMN_COUNT);
  const coverWidth = Math.min(MAX_COVER_WIDTH, columnWidth - COVER_GAP);
  const hasSideCaptions = volumes.length <= MIN_COLUMN_COUNT / 2;

  return (
    <Card>
      <CardTitle title={name}>
        <Text size="caption" color="muted">
          {t('textbook.volumeCount', { count: volumes.length })}
        </Text>
      </CardTitle>
      <View className="mt-1 flex-row justify-between">
        {volumes.map((volume) => (
          <Pressable
            key={volume.id}
            role="button"
            aria-label={`${volume.wordbookName}，${describeVolumeSize(volume)}`}
            onPress={() => onVolumePress(volume.id)}
            className={cx(
              'min-w-11 items-center active:opacity-60',
              hasSideCaptions ? 'flex-1 flex-row gap-2.5' : 'shrink gap-1.5',
            )}
          >
            <VolumeCover volume={volume} width={coverWidth} />
            <View className={hasSideCaptions ? 'shrink' : 'items-center'}>
              <Text
                isBold
                size={hasSideCaptions ? 'body' : 'small'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`textbook.${volume.lessonKind}.count`, { count: volume.lessonCount })}
              </Text>
              <Text size="small" color="muted" numberOfLines={1} adjustsFontSizeToFit>
                {t('wordbook.wordCount', { count: volume.wordCount })}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
