import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { RowLabel, type RowLabelProps } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';

type SegmentedRowProps<Value extends string> = Pick<RowLabelProps, 'icon' | 'accent'> &
  ComponentProps<typeof SegmentedControl<Value>>;

/** A row whose control wraps under the label when large text leaves no room beside it. */
export function SegmentedRow<Value extends string>({
  icon,
  accent,
  ...controlProps
}: SegmentedRowProps<Value>) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 py-1">
      <RowLabel icon={icon} accent={accent} label={controlProps.label} />
      <SegmentedControl {...controlProps} isCompact />
    </View>
  );
}
