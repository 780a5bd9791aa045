import { useTranslation } from 'react-i18next';

import { isReminderSource, replaceReminderSource } from '../../models/wordbook/reminder-source';
import type { Wordbook, WordbookInput, WordbookSummary } from '../../models/wordbook/wordbook';
import {
  createWordbook,
  deleteWordbook,
  mergeWordbooks,
  updateWordbook,
} from '../../services/wordbook/wordbooks';
import { requestConfirmation } from '../../stores/dialog-store';
import { useSettingsStore } from '../../stores/settings-store';
import { showToast } from '../../stores/toast-store';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { useLibraryMutation } from '../useLibrary';

/** Updates `editedWordbook`, or creates a wordbook when it is undefined. */
export function useSaveWordbook(editedWordbook?: Wordbook) {
  return useLibraryMutation(
    async (library, input: WordbookInput): Promise<Wordbook> => {
      if (!editedWordbook) return createWordbook(library, input);
      await updateWordbook(library, editedWordbook.id, input);
      return { ...editedWordbook, ...input };
    },
    { meta: { handlesError: true } },
  );
}

/** Deletes `wordbook` or merges it into another. Both ask first, then call `onRemoved`. */
export function useWordbookRemoval(wordbook: WordbookSummary, onRemoved?: () => void) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { id, name, wordCount: count } = wordbook;

  function finishRemoval(replacementId: string | null, message: string) {
    updateSettings(replaceReminderSource(useSettingsStore.getState(), id, replacementId));
    showToast({ message });
    onRemoved?.();
  }

  const deletion = useLibraryMutation((library) => deleteWordbook(library, id), {
    onSuccess: () => finishRemoval(null, t('wordbook.deletion.done', { name })),
  });
  const merge = useLibraryMutation(
    (library, target: Wordbook) => mergeWordbooks(library, { sourceId: id, targetId: target.id }),
    {
      onSuccess: (_result, target) =>
        finishRemoval(target.id, t('wordbook.merge.done', { target: target.name })),
    },
  );

  async function confirmDeletion() {
    const lines: string[] = [
      count === 0 ? t('wordbook.deletion.emptyMessage') : t('wordbook.deletion.message', { count }),
    ];
    if (isReminderSource(useSettingsStore.getState(), id)) {
      lines.push(t('wordbook.deletion.reminderNotice'));
    }
    const isConfirmed = await requestConfirmation({
      title: t('wordbook.deletion.title', { name }),
      message: lines.join('\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  async function confirmMerge(target: Wordbook) {
    const isConfirmed = await requestConfirmation({
      title: t('wordbook.merge.title', { target: target.name }),
      message: t('wordbook.merge.message', { name, count, target: target.name }),
      confirmLabel: t('wordbook.merge.confirm'),
    });
    if (isConfirmed) merge.mutate(target);
  }

  return { confirmDeletion, confirmMerge };
}
