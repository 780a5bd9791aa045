import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const badgeVariants = cva('shrink flex-row gap-1 rounded-full px-2.5 py-0.5', {
  variants: { variant: { subtle: 'bg-primary-subtle', surface: 'bg-surface' } },
});

interface BadgeProps {
  label: ReactNode;
  /** Stays visible when `label` is truncated. */
  suffix?: string;
  /** `surface` is for tinted backgrounds. */
  variant?: 'subtle' | 'surface';
}

export function Badge({ label, suffix, variant = 'subtle' }: BadgeProps) {
  return (
    <View className={badgeVariants({ variant })}>
      <Text size="small" color="primary-subtle-foreground" numberOfLines={1} className="shrink">
        {label}
      </Text>
      {suffix !== undefined && (
        <Text size="small" color="primary-subtle-foreground">
          {suffix}
        </Text>
      )}
    </View>
  );
}
