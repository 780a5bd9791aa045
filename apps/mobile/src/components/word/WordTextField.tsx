import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WordForm, WordTextFieldName } from '../../hooks/word/useWordForm';
import { wordErrorSchema } from '../../models/word/word';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface WordTextFieldProps extends Omit<TextFieldProps, 'label'> {
  form: WordForm;
  name: WordTextFieldName;
  /** The field that the return key moves to. */
  nextName?: WordTextFieldName;
}

export function WordTextField({ form, name, nextName, error, ...fieldProps }: WordTextFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const validationError =
    fieldState.error && t(`word.errors.${wordErrorSchema.parse(fieldState.error.message)}`);

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      autoFocus={form.autoFocusName === name}
      label={t(`word.fields.${name}`)}
      placeholder={t(`word.form.placeholders.${name}`)}
      defaultValue={value}
      error={error ?? validationError}
      onChangeText={onChange}
      onBlur={onBlur}
      returnKeyType={nextName ? 'next' : 'default'}
      submitBehavior={nextName ? 'submit' : 'newline'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
    />
  );
}
