import { useTranslation } from 'react-i18next';

import type { Wordbook } from '../../models/wordbook/wordbook';
import {
  addWordsToWordbook,
  moveWordsToWordbook,
  removeWordsFromWordbook,
  setWordbooksOfWord,
  type LinkResult,
} from '../../services/wordbook/wordbook-links';
import { showToast } from '../../stores/toast-store';
import { useLibraryMutation } from '../useLibrary';

interface LinkRequest {
  target: Wordbook;
  wordIds: string[];
}

interface UnlinkRequest {
  sourceId: string;
  wordIds: string[];
}

function selectReportKey({ addedCount, existingCount }: LinkResult) {
  if (existingCount === 0) return 'wordbook.links.added';
  return addedCount === 0 ? 'wordbook.links.allExisting' : 'wordbook.links.addedWithExisting';
}

function useLinkReport() {
  const { t } = useTranslation();
  return (result: LinkResult, { target }: LinkRequest) =>
    showToast({ message: t(selectReportKey(result), { ...result, name: target.name }) });
}

/** Reports the counts in a toast. */
export function useAddWordsToWordbook() {
  return useLibraryMutation(
    (library, { target, wordIds }: LinkRequest) => addWordsToWordbook(library, target.id, wordIds),
    { onSuccess: useLinkReport() },
  );
}

/** Reports the counts in a toast. */
export function useMoveWordsToWordbook() {
  return useLibraryMutation(
    (library, { sourceId, target, wordIds }: LinkRequest & UnlinkRequest) =>
      moveWordsToWordbook(library, { sourceId, targetId: target.id }, wordIds),
    { onSuccess: useLinkReport() },
  );
}

/** Offers to undo the removal in a toast. */
export function useRemoveWordsFromWordbook() {
  const { t } = useTranslation();
  const undo = useLibraryMutation((library, { sourceId, wordIds }: UnlinkRequest) =>
    addWordsToWordbook(library, sourceId, wordIds),
  );
  return useLibraryMutation(
    (library, { sourceId, wordIds }: UnlinkRequest) =>
      removeWordsFromWordbook(library, sourceId, wordIds),
    {
      onSuccess: (_result, request) =>
        showToast({
          message: t('wordbook.links.removed', { count: request.wordIds.length }),
          action: { label: t('common.undo'), onPress: () => undo.mutate(request) },
        }),
    },
  );
}

export function useSetWordbooksOfWord(wordId: string) {
  return useLibraryMutation((library, wordbookIds: string[]) =>
    setWordbooksOfWord(library, wordId, wordbookIds),
  );
}
