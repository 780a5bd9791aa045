import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';

import { wordFormSchema, type WordFormValues } from '../../models/word/word-form';

export type WordTextFieldName = 'kana' | 'kanji' | 'meaning' | 'note';

function selectAutoFocusName({ kana }: WordFormValues): WordTextFieldName | null {
  return kana === '' ? 'kana' : null;
}

export function useWordForm(defaultValues: WordFormValues) {
  const { control, handleSubmit, getValues, setFocus, reset, formState } = useForm({
    resolver: zodResolver(wordFormSchema),
    defaultValues,
  });
  // The text fields are uncontrolled. Using `revision` as their key makes them show new values.
  const [revision, setRevision] = useState(0);
  const [autoFocusName, setAutoFocusName] = useState(() => selectAutoFocusName(defaultValues));

  /** Changes values as if the learner had typed them. `nextName` then takes the focus. */
  const fillFields = useCallback(
    (changes: Partial<WordFormValues>, nextName?: WordTextFieldName) => {
      const values = { ...getValues(), ...changes };
      reset(values, { keepDefaultValues: true });
      setAutoFocusName(nextName ?? selectAutoFocusName(values));
      setRevision((current) => current + 1);
    },
    [getValues, reset],
  );

  /** Starts again from `values`, with nothing unsaved. */
  function resetFields(values: WordFormValues) {
    reset(values);
    setAutoFocusName(selectAutoFocusName(values));
    setRevision((current) => current + 1);
  }

  return {
    control,
    handleSubmit,
    getValues,
    setFocus,
    fillFields,
    resetFields,
    revision,
    autoFocusName,
    isDirty: formState.isDirty,
  };
}

export type WordForm = ReturnType<typeof useWordForm>;
