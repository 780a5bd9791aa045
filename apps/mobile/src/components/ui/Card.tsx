import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS, type GradientName } from '../../theme/theme';
import { Gradient } from './Gradient';
import { Text } from './Text';

const cardVariants = cva('overflow-hidden rounded-card bg-surface', {
  variants: { padding: { regular: 'p-4', rows: 'px-4 py-1', none: '' } },
});

interface CardProps extends ViewProps {
  /** `rows` suits a `RowGroup`. */
  padding?: 'regular' | 'rows' | 'none';
  gradient?: GradientName;
}

export function Card({
  padding = 'regular',
  gradient,
  className,
  style,
  children,
  ...viewProps
}: CardProps) {
  return (
    <View
      {...viewProps}
      className={cardVariants({ padding, className })}
      style={[SHADOWS.card, style]}
    >
      {gradient && <Gradient name={gradient} />}
      {children}
    </View>
  );
}

/** A card's heading. `children` sit at its right end. */
export function CardTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="mb-2 flex-row items-center justify-between gap-2">
      <Text role="heading" isBold size="section" className="shrink">
        {title}
      </Text>
      <View className="-my-2.5">{children}</View>
    </View>
  );
}
