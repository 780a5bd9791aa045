import { useState } from 'react';

import type { Word, WordInput } from '../../models/word/word';
import type { WordFormOutput } from '../../models/word/word-form';
import { runInTransaction, type Library } from '../../services/library';
import { findDuplicateWord } from '../../services/word/words';
import { useLibraryMutation } from '../useLibrary';

interface SaveRequest {
  values: WordFormOutput;
  onSaved: () => void;
  allowsDuplicate?: boolean;
}

/** Stores the form's values with `writeWord`, unless they duplicate another word. */
export function useWordSave(
  writeWord: (library: Library, input: WordInput, wordbookIds: string[]) => Promise<unknown>,
) {
  const [conflict, setConflict] = useState<{ duplicate: Word; request: SaveRequest } | null>(null);

  const mutation = useLibraryMutation(
    (library, { values: { wordbookIds, ...input }, allowsDuplicate }: SaveRequest) =>
      runInTransaction(library, async (transaction) => {
        const duplicate = allowsDuplicate ? null : await findDuplicateWord(transaction, input);
        if (!duplicate) await writeWord(transaction, input, wordbookIds);
        return duplicate;
      }),
    {
      onSuccess: (duplicate, request) =>
        duplicate ? setConflict({ duplicate, request }) : request.onSaved(),
    },
  );

  function saveDuplicate() {
    if (conflict) mutation.mutate({ ...conflict.request, allowsDuplicate: true });
    setConflict(null);
  }

  return {
    saveWord: mutation.mutate,
    isSaving: mutation.isPending,
    duplicateDialogProps: {
      duplicate: conflict?.duplicate ?? null,
      onConfirm: saveDuplicate,
      onClose: () => setConflict(null),
    },
  };
}
