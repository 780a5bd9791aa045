import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';

import { wordFormSchema, type WordFormValues } from '../../models/word/word-form';

export function useWordForm(defaultValues: WordFormValues) {
  const { control, handleSubmit, getValues, setFocus, reset, formState } = useForm({
    resolver: zodResolver(wordFormSchema),
    defaultValues,
  });
  // The text fields are uncontrolled. Using `revision` as their key makes them show new values.
  const [revision, setRevision] = useState(0);

  /** Changes values as if the learner had typed them. */
  const fillFields = useCallback(
    (changes: Partial<WordFormValues>) => {
      reset({ ...getValues(), ...changes }, { keepDefaultValues: true });
      setRevision((current) => current + 1);
    },
    [getValues, reset],
  );

  /** Starts again from `values`, with nothing unsaved. */
  function resetFields(values: WordFormValues) {
    reset(values);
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
    isDirty: formState.isDirty,
  };
}

export type WordForm = ReturnType<typeof useWordForm>;
