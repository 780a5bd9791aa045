import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

export const MAX_FONT_SCALE = 1.5;

const SIZES = {
  small: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 22 },
  section: { fontSize: 17, lineHeight: 24 },
  headword: { fontSize: 21, lineHeight: 30 },
  title: { fontSize: 28, lineHeight: 38 },
  display: { fontSize: 36, lineHeight: 48 },
  card: { fontSize: 50, lineHeight: 66 },
};

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZES;
  isBold?: boolean;
  color?: ColorToken;
}

/** Chinese or mixed text in the system font. `className` is for layout only. */
export function Text({
  size = 'body',
  isBold,
  color = 'foreground',
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = SIZES[size];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        { color: colors[color], fontSize },
        // Yoga can round a 24-point frame to 23.99997. No font size then fits a fixed 24-point line,
        // and iOS draws the text at its minimum of 4 points.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        isBold && { fontWeight: 'bold' },
        style,
      ]}
    />
  );
}
