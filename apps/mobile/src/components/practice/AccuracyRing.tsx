import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatPercentage } from '../../models/word/accuracy';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../ui/Text';

const SIZE = 180;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: 74, strokeWidth: 14, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** `accuracy` is between 0 and 1. */
export function AccuracyRing({ accuracy }: { accuracy: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('word.sortKeys.accuracy');

  return (
    <View
      accessible
      aria-label={`${label} ${formatPercentage(accuracy)}`}
      className="items-center justify-center self-center rounded-full bg-surface"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors['primary-subtle']} />
        {accuracy > 0 && (
          <Circle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[accuracy * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text isBold size="display" maxFontSizeMultiplier={1}>
        {formatPercentage(accuracy)}
      </Text>
      <Text size="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
