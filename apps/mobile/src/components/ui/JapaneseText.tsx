import { JAPANESE_FONT_FAMILY } from '../../theme/theme';
import { Text, type TextProps } from './Text';

/** Japanese text, in Japanese character forms whatever the phone's language. */
export function JapaneseText({ style, ...textProps }: Omit<TextProps, 'isBold'>) {
  return (
    <Text
      accessibilityLanguage="ja-JP"
      {...textProps}
      style={[{ fontFamily: JAPANESE_FONT_FAMILY }, style]}
    />
  );
}
