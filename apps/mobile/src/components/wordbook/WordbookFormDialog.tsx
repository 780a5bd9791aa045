import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useSaveWordbook } from '../../hooks/wordbook/useWordbookMutations';
import { useWordbooks } from '../../hooks/wordbook/useWordbookQueries';
import {
  createWordbookInputSchema,
  getDefaultWordbookColor,
  wordbookErrorSchema,
  type Wordbook,
} from '../../models/wordbook/wordbook';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FieldError, TextField } from '../ui/TextField';
import { WordbookColorPicker } from './WordbookColorPicker';

interface WordbookFormProps {
  /** The wordbook to rename or recolour. A new one is created when it is undefined. */
  wordbook?: Wordbook;
  onSaved?: (wordbook: Wordbook) => void;
  onClose: () => void;
}

function WordbookForm({ wordbook, onSaved, onClose }: WordbookFormProps) {
  const { t } = useTranslation();
  const otherWordbooks = (useWordbooks() ?? []).filter(({ id }) => id !== wordbook?.id);
  const mutation = useSaveWordbook(wordbook);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createWordbookInputSchema(otherWordbooks.map(({ name }) => name))),
    defaultValues: {
      name: wordbook?.name ?? '',
      color: wordbook?.color ?? getDefaultWordbookColor(otherWordbooks.length),
    },
  });
  const {
    field: name,
    fieldState: { error },
  } = useController({ control, name: 'name' });
  const { field: color } = useController({ control, name: 'color' });

  const submitForm = handleSubmit((input) =>
    mutation.mutate(input, {
      onSuccess(savedWordbook) {
        onClose();
        onSaved?.(savedWordbook);
      },
    }),
  );

  return (
    <>
      <TextField
        autoFocus
        label={t('wordbook.form.name')}
        placeholder={t('wordbook.form.namePlaceholder')}
        defaultValue={wordbook?.name}
        error={error && t(`wordbook.errors.${wordbookErrorSchema.parse(error.message)}`)}
        returnKeyType="done"
        onChangeText={name.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <WordbookColorPicker value={color.value} onChange={color.onChange} />
      {mutation.isError && <FieldError message={t('common.saveFailed')} />}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          className="flex-1"
        />
        <Button
          label={t(wordbook ? 'common.save' : 'wordbook.form.create')}
          isDisabled={mutation.isPending}
          onPress={submitForm}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function WordbookFormDialog({ isOpen, ...formProps }: DisclosureProps & WordbookFormProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t(formProps.wordbook ? 'wordbook.form.editTitle' : 'wordbook.form.createTitle')}
    >
      <WordbookForm {...formProps} />
    </Dialog>
  );
}
