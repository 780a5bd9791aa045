import { useTranslation } from 'react-i18next';

import { getWrittenForm, type Stars, type Word } from '../../models/word/word';
import { deleteWords, setWordStars } from '../../services/word/words';
import { requestConfirmation } from '../../stores/dialog-store';
import { showToast } from '../../stores/toast-store';
import { useLibraryMutation } from '../useLibrary';

export function useSetWordStars() {
  return useLibraryMutation((library, { wordIds, stars }: { wordIds: string[]; stars: Stars }) =>
    setWordStars(library, wordIds, stars),
  );
}

/** Both functions ask first, and call `onDeleted` once the deletion is stored. */
export function useWordDeletion() {
  const { t } = useTranslation();
  const deletion = useLibraryMutation(deleteWords, {
    onSuccess: (_result, wordIds) =>
      showToast({ message: t('word.deletion.done', { count: wordIds.length }) }),
  });

  async function confirmDeletion(title: string, wordIds: string[], onDeleted: () => void) {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('word.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(wordIds, { onSuccess: () => onDeleted() });
  }

  return {
    deleteWord: (word: Pick<Word, 'id' | 'kana' | 'kanji'>, onDeleted: () => void) =>
      confirmDeletion(
        t('word.deletion.oneTitle', { word: getWrittenForm(word) }),
        [word.id],
        onDeleted,
      ),
    deleteSelection: (wordIds: string[], onDeleted: () => void) =>
      confirmDeletion(
        t('word.deletion.selectionTitle', { count: wordIds.length }),
        wordIds,
        onDeleted,
      ),
  };
}
