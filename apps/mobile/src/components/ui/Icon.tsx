import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
