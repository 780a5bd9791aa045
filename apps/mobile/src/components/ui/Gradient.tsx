import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import type { GradientName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';

const END_POINTS: Record<GradientName, [x: number, y: number]> = {
  header: [1, 1],
  practice: [0, 1],
  warm: [1, 0],
  cool: [1, 0],
};

/** Fills its parent. A rounded parent needs `overflow-hidden`. */
export function Gradient({ name }: { name: GradientName }) {
  return (
    <LinearGradient
      colors={useTheme().gradients[name]}
      // The lightest stop stays in the corner, so that white header text keeps a 4.5:1 contrast.
      locations={name === 'header' ? [0, 0.65, 1] : undefined}
      start={[0, 0]}
      end={END_POINTS[name]}
      style={StyleSheet.absoluteFill}
    />
  );
}
