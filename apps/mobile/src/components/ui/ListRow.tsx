import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Accent, ColorToken } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  accent?: Accent;
  labelColor?: ColorToken;
}

/** The icon tile, label and description at the start of a row. */
export function RowLabel({ label, description, icon, accent, labelColor }: RowLabelProps) {
  return (
    <View className="shrink grow flex-row items-center gap-2.5">
      {icon && <IconTile icon={icon} accent={accent} size={34} />}
      <View className="shrink py-1">
        <Text color={labelColor}>{label}</Text>
        {description !== undefined && (
          <Text size="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A row that opens something, with its current `value` and a chevron. */
export function ListRow({
  value,
  onPress,
  ...labelProps
}: RowLabelProps & { value?: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-valuetext={value}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-2 py-1 active:opacity-60"
    >
      <RowLabel {...labelProps} />
      <Text size="caption" color="muted" numberOfLines={1} className="max-w-[52%]">
        {value}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  );
}

/** A row with a control, such as a switch, at its end. */
export function ControlRow({ children, ...labelProps }: RowLabelProps & { children: ReactNode }) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 py-1">
      <RowLabel {...labelProps} />
      {children}
    </View>
  );
}
