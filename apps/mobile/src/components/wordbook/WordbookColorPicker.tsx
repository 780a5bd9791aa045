import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { WORDBOOK_COLORS, type WordbookColor } from '../../models/wordbook/wordbook';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { FieldLabel } from '../ui/TextField';

interface WordbookColorPickerProps {
  value: WordbookColor;
  onChange: (color: WordbookColor) => void;
}

export function WordbookColorPicker({ value, onChange }: WordbookColorPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="gap-1">
      <FieldLabel label={t('wordbook.form.color')} />
      <View role="radiogroup" aria-label={t('wordbook.form.color')} className="flex-row">
        {WORDBOOK_COLORS.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`wordbook.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-11 flex-1 items-center justify-center active:opacity-70"
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: colors[color] }}
            >
              {color === value && <Icon name="checkmark" color="primary-foreground" />}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
