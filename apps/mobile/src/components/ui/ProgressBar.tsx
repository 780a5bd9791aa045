import { View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** Between 0 and 1. */
  ratio: number;
  color?: ColorToken;
  trackColor?: ColorToken;
}

export function ProgressBar({
  label,
  ratio,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full"
      style={{ backgroundColor: colors[trackColor] }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
