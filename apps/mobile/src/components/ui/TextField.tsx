import { cva } from 'class-variance-authority';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUncontrolledText } from '../../hooks/useUncontrolledText';
import { JAPANESE_FONT_FAMILY } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

const inputVariants = cva(
  'min-h-12 rounded-control border-[1.5px] bg-surface px-4 py-2.5 text-[17px] text-foreground outline-none',
  {
    variants: {
      state: { idle: 'border-border', focused: 'border-primary', invalid: 'border-danger' },
    },
  },
);

/**
 * `value` and `maxLength` are left out, because on iOS either one interrupts Japanese and Chinese
 * IME composition. To replace the text, change `defaultValue` together with the field's `key`.
 */
export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'children'> {
  label: string;
  isLabelHidden?: boolean;
  isRequired?: boolean;
  isJapanese?: boolean;
  error?: string;
  /** Shown under the field, such as suggestions. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isRequired,
  isJapanese,
  error,
  children,
  className,
  style,
  defaultValue: initialText,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const { defaultValue, setText } = useUncontrolledText(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const focusState = isFocused ? 'focused' : 'idle';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && <FieldLabel label={isRequired ? `${label} *` : label} />}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        {...inputProps}
        defaultValue={defaultValue}
        onChangeText={(text) => {
          setText(text);
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={inputVariants({ state: error ? 'invalid' : focusState, className })}
        style={[isJapanese && { fontFamily: JAPANESE_FONT_FAMILY }, style]}
      />
      {error !== undefined && <FieldError message={error} />}
      {children}
    </View>
  );
}

export function FieldLabel({ label }: { label: string }) {
  return (
    <Text isBold size="caption" color="muted">
      {label}
    </Text>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row items-center gap-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text size="caption" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
