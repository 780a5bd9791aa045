import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { JapaneseText } from '../ui/JapaneseText';
import { Text } from '../ui/Text';

const MARKS = {
  correct: {
    row: 'border-success bg-success-subtle',
    letter: 'bg-success',
    color: 'success',
    icon: 'checkmark-circle',
    descriptionKey: 'practice.session.correctAnswer',
  },
  wrong: {
    row: 'border-danger bg-danger-subtle',
    letter: 'bg-danger',
    color: 'danger',
    icon: 'close-circle',
    descriptionKey: 'practice.session.wrong',
  },
} as const;

export type OptionMark = keyof typeof MARKS | null;

interface ChoiceOptionProps {
  letter: string;
  text: string;
  isJapanese: boolean;
  mark: OptionMark;
  isDisabled: boolean;
  onPress: () => void;
}

export function ChoiceOption({
  letter,
  text,
  isJapanese,
  mark,
  isDisabled,
  onPress,
}: ChoiceOptionProps) {
  const { t } = useTranslation();
  const appearance = mark ? MARKS[mark] : undefined;
  const OptionText = isJapanese ? JapaneseText : Text;

  return (
    <Pressable
      role="button"
      testID="choice-option"
      aria-label={text}
      aria-valuetext={appearance && t(appearance.descriptionKey)}
      accessibilityLanguage={isJapanese && !mark ? 'ja-JP' : undefined}
      disabled={isDisabled}
      onPress={onPress}
      className={cx(
        'min-h-[58px] flex-row items-center gap-3 rounded-row border-2 px-3.5 py-2 active:opacity-70',
        appearance?.row ?? 'border-border bg-surface',
      )}
    >
      <View
        className={cx(
          'h-8 w-8 items-center justify-center rounded-full',
          appearance?.letter ?? 'bg-border',
        )}
      >
        <Text isBold color={appearance && 'primary-foreground'} maxFontSizeMultiplier={1}>
          {letter}
        </Text>
      </View>
      <OptionText
        size={isJapanese ? 'headword' : 'section'}
        color={appearance?.color}
        className="flex-1"
      >
        {text}
      </OptionText>
      <View className="w-6">
        {appearance && <Icon name={appearance.icon} size={24} color={appearance.color} />}
      </View>
    </Pressable>
  );
}
