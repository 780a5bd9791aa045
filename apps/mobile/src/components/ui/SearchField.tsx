import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useUncontrolledText } from '../../hooks/useUncontrolledText';
import { SHADOWS } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

interface SearchFieldProps {
  /** Also the label for screen readers. */
  placeholder: string;
  onChangeText: (text: string) => void;
  /** Called when the keyboard's search key is pressed. */
  onSubmit?: () => void;
  initialText?: string;
  autoFocus?: boolean;
}

/** Uncontrolled, for the reason given on `TextFieldProps`. */
export function SearchField({
  placeholder,
  onChangeText,
  onSubmit,
  initialText,
  autoFocus,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const { text, setText, defaultValue } = useUncontrolledText(initialText);

  function handleChangeText(nextText: string) {
    setText(nextText);
    onChangeText(nextText);
  }

  function clearText() {
    inputRef.current?.clear();
    handleChangeText('');
  }

  return (
    <View
      className="flex-row items-center gap-2 rounded-row bg-surface pl-4 pr-1"
      style={SHADOWS.card}
    >
      <Icon name="search" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        defaultValue={defaultValue}
        autoFocus={autoFocus}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
        className="min-h-[52px] min-w-0 flex-1 text-[15px] text-foreground outline-none"
      />
      {text !== '' && (
        <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={clearText} />
      )}
    </View>
  );
}
