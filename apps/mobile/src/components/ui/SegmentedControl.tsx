import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its labels. In Yoga, growing segments would take the whole row beside a label. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-[3px]">
      <View className="absolute inset-x-0 inset-y-[3px] rounded-[14px] bg-background" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={cx('min-h-11 py-1.5 active:opacity-70', !isCompact && 'grow')}
          >
            <View
              className={cx(
                'grow items-center justify-center rounded-xl px-2.5',
                isSelected ? 'bg-primary' : 'bg-background',
              )}
            >
              <Text
                size="caption"
                isBold={isSelected}
                color={isSelected ? 'primary-foreground' : 'foreground'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
