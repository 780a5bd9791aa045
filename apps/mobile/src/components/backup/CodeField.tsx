import { SIGN_IN_CODE_LENGTH } from '@wakaba/contracts';
import { cva } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { extractCodeDigits } from '../../models/backup/sign-in';
import { Text } from '../ui/Text';
import { FieldError, FieldLabel } from '../ui/TextField';

const cellVariants = cva('h-14 flex-1 items-center justify-center rounded-xl border-[1.5px]', {
  variants: {
    state: {
      idle: 'border-inactive',
      active: 'border-primary bg-primary-subtle',
      invalid: 'border-danger',
    },
  },
});

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input covers the cells, so typing, pasting and autofill work as in any field. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();

  function getCellState(index: number) {
    if (error !== undefined) return 'invalid';
    return index === code.length ? 'active' : 'idle';
  }

  return (
    <View className="gap-1.5">
      <FieldLabel label={t('backup.signIn.code')} />
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View key={index} className={cellVariants({ state: getCellState(index) })}>
              <Text isBold size="headword">
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('backup.signIn.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(extractCodeDigits(text))}
          // iOS sends no touches to a view whose opacity is below 0.01.
          className="absolute inset-0 text-[1px] text-transparent opacity-[0.02] outline-none"
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
