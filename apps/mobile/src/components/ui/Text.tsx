import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

export const MAX_FONT_SCALE = 1.5;

const textVariants = cva('', {
  variants: {
    size: {
      small: 'text-small',
      caption: 'text-caption',
      body: 'text-body',
      section: 'text-section',
      headword: 'text-headword',
      title: 'text-title',
      display: 'text-display',
      card: 'text-card',
    },
    isBold: { true: 'font-bold' },
  },
  defaultVariants: { size: 'body' },
});

export interface TextProps extends NativeTextProps, VariantProps<typeof textVariants> {
  color?: ColorToken;
}

/** Chinese or mixed text in the system font. `className` is for layout only. */
export function Text({
  size,
  isBold,
  color = 'foreground',
  className,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      className={textVariants({ size, isBold, className })}
      style={[{ color: colors[color] }, style]}
    />
  );
}
