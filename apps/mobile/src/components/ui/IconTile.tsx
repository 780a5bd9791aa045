import { View } from 'react-native';

import { applyOpacity, type Accent } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  accent?: Accent;
  size?: number;
}

export function IconTile({ icon, accent = 'teal', size = 44 }: IconTileProps) {
  const backgroundColor = applyOpacity(useTheme().colors[accent], 0.14);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.34, backgroundColor }}
    >
      <Icon name={icon} size={Math.max(20, size * 0.46)} color={accent} />
    </View>
  );
}
