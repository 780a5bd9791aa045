import { useState } from 'react';

import type { Word, WordInput } from '../../models/word/word';
import type { WordFormOutput } from '../../models/word/word-form';
import { runInTransaction, type Library } from '../../services/library';
import { findDuplicateWord } from '../../services/word/words';
import { insertLinks, listWordbookIdsOfWord } from '../../services/wordbook/wordbook-links';
import { useLibraryMutation } from '../useLibrary';

interface SaveRequest {
  values: WordFormOutput;
  /** `isLinked` is true when the existing word joined the wordbooks and no word was written. */
  onSaved: (isLinked: boolean) => void;
  allowsDuplicate?: boolean;
}

interface Conflict {
  request: SaveRequest;
  duplicate: Word;
  /** The wordbooks chosen in the form that `duplicate` is not in. */
  unlinkedWordbookIds: string[];
}

async function findConflict(library: Library, request: SaveRequest): Promise<Conflict | null> {
  const { values, allowsDuplicate } = request;
  const duplicate = allowsDuplicate ? null : await findDuplicateWord(library, values);
  if (!duplicate) return null;

  const linkedIds = await listWordbookIdsOfWord(library, duplicate.id);
  const unlinkedWordbookIds = values.wordbookIds.filter((id) => !linkedIds.includes(id));
  return { request, duplicate, unlinkedWordbookIds };
}

/** Stores the form's values with `writeWord`, unless they duplicate another word. */
export function useWordSave(
  writeWord: (library: Library, input: WordInput, wordbookIds: string[]) => Promise<unknown>,
) {
  const [conflict, setConflict] = useState<Conflict | null>(null);

  const save = useLibraryMutation(
    (library, request: SaveRequest) =>
      runInTransaction(library, async (transaction) => {
        const { wordbookIds, ...input } = request.values;
        const foundConflict = await findConflict(transaction, request);
        if (!foundConflict) await writeWord(transaction, input, wordbookIds);
        return foundConflict;
      }),
    {
      onSuccess: (foundConflict, { onSaved }) =>
        foundConflict ? setConflict(foundConflict) : onSaved(false),
    },
  );
  const link = useLibraryMutation(
    (library, { duplicate, unlinkedWordbookIds }: Conflict) =>
      insertLinks(library, unlinkedWordbookIds, [duplicate.id]),
    { onSuccess: (_linkCount, { request }) => request.onSaved(true) },
  );

  return {
    saveWord: save.mutate,
    isSaving: save.isPending || link.isPending,
    /** Undefined when the duplicate is in every chosen wordbook. */
    linkDuplicate: conflict?.unlinkedWordbookIds.length ? () => link.mutate(conflict) : undefined,
    duplicateDialogProps: {
      duplicate: conflict?.duplicate ?? null,
      onConfirm: () => conflict && save.mutate({ ...conflict.request, allowsDuplicate: true }),
      onClose: () => setConflict(null),
    },
  };
}
