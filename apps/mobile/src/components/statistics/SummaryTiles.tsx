import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumAnswerCounts, type Statistics } from '../../models/statistics/statistics';
import { calculateAccuracy, formatPercentage } from '../../models/word/accuracy';
import type { Accent } from '../../theme/colors';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface SummaryTileProps {
  icon: IconName;
  accent: Accent;
  label: string;
  value: string;
}

function SummaryTile({ icon, accent, label, value }: SummaryTileProps) {
  return (
    <Card
      accessible
      aria-label={`${label} ${value}`}
      padding="none"
      className="flex-1 items-center px-1 py-3"
    >
      <IconTile icon={icon} accent={accent} />
      <Text isBold size="headword" numberOfLines={1} adjustsFontSizeToFit className="mt-1">
        {value}
      </Text>
      <Text size="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

export function SummaryTiles({ statistics }: { statistics: Statistics }) {
  const { t } = useTranslation();
  const totals = sumAnswerCounts(statistics.days);
  return (
    <View className="flex-row gap-2.5">
      <SummaryTile
        icon="flame"
        accent="amber"
        label={t('statistics.tiles.streak')}
        value={t('statistics.tiles.streakValue', { count: statistics.streakDayCount })}
      />
      <SummaryTile
        icon="checkmark-done"
        accent="green"
        label={t('word.sortKeys.accuracy')}
        value={formatPercentage(calculateAccuracy(totals))}
      />
      <SummaryTile
        icon="albums"
        accent="blue"
        label={t('statistics.tiles.answerCount')}
        value={t('common.number', { count: totals.attemptCount })}
      />
    </View>
  );
}
