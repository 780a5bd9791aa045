import { View } from 'react-native';

import type { Accent } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from './Text';

interface ResultTileProps {
  label: string;
  value: string;
  accent: Accent;
}

/** A figure under a coloured caption. Tiles share the width of their row. */
export function ResultTile({ label, value, accent }: ResultTileProps) {
  const backgroundColor = useTheme().colors[accent];
  return (
    <View
      accessible
      aria-label={`${label} ${value}`}
      className="flex-1 rounded-row p-0.5"
      style={{ backgroundColor }}
    >
      <Text isBold size="caption" color="primary-foreground" className="py-1 text-center">
        {label}
      </Text>
      <View className="items-center rounded-b-[18px] bg-surface px-1 py-2">
        <Text isBold size="headword" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </View>
    </View>
  );
}
