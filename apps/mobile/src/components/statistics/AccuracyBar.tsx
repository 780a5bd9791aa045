import { getDay } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useDateFormat } from '../../hooks/useDateFormat';
import type { DailyCounts } from '../../models/statistics/statistics';
import { calculateAccuracy, formatPercentage } from '../../models/word/accuracy';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../ui/Text';

const BAR_WIDTH = 30;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 140;
const CORNER_RADIUS = 10;
/** A column is 38 points wide on a 320-point screen, so a scaled label shrinks to fit it. */
const LABEL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

function getBarColor(accuracy: number | null, isToday: boolean): ColorToken {
  if (accuracy === null) return 'inactive';
  if (accuracy === 0) return 'danger';
  return isToday ? 'primary' : 'primary-light';
}

/** One day of the chart. A day without answers has a grey baseline and no percentage. */
export function AccuracyBar({ day, isToday }: { day: DailyCounts; isToday: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const date = useDateFormat().formatDate(day.startAt);
  const weekdayNames = t('statistics.chart.weekdays', { returnObjects: true });
  const accuracy = calculateAccuracy(day);
  const percentage = formatPercentage(accuracy);
  const height = Math.max(MIN_BAR_HEIGHT, Math.round((accuracy ?? 0) * MAX_BAR_HEIGHT));

  return (
    <View
      accessible
      role="img"
      testID="chart-day"
      aria-label={
        accuracy === null
          ? t('statistics.chart.emptyBarLabel', { date })
          : t('statistics.chart.barLabel', { ...day, date, percentage })
      }
      className="flex-1 items-center gap-1"
    >
      {accuracy !== null && (
        <Text {...LABEL_PROPS} isBold size="small">
          {percentage}
        </Text>
      )}
      <Svg width={BAR_WIDTH} height={height}>
        <Rect
          testID="chart-bar"
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(CORNER_RADIUS, height / 2)}
          fill={colors[getBarColor(accuracy, isToday)]}
        />
      </Svg>
      <Text {...LABEL_PROPS} isBold={isToday} size="caption" color={isToday ? 'primary' : 'muted'}>
        {isToday ? date : weekdayNames[getDay(day.startAt)]}
      </Text>
    </View>
  );
}
