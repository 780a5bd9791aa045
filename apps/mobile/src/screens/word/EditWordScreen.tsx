import { buildDuplicateKey } from '@wakaba/japanese';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '../../components/layouts/RecordFallbackScreen';
import { StackScreen } from '../../components/layouts/StackScreen';
import { Button } from '../../components/ui/Button';
import { DuplicateWordDialog } from '../../components/word/DuplicateWordDialog';
import { WordFormFields } from '../../components/word/WordFormFields';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useWordForm } from '../../hooks/word/useWordForm';
import { useWord } from '../../hooks/word/useWordQueries';
import { useWordSave } from '../../hooks/word/useWordSave';
import { useWordbookIdsOfWord } from '../../hooks/wordbook/useWordbookQueries';
import type { StackScreenProps } from '../../models/navigation';
import type { Word } from '../../models/word/word';
import { buildWordFormValues } from '../../models/word/word-form';
import { updateWord } from '../../services/word/words';

function EditWordForm({ word, wordbookIds }: { word: Word; wordbookIds: string[] }) {
  const { t } = useTranslation();
  const form = useWordForm(buildWordFormValues(word, wordbookIds));
  const leaveScreen = useUnsavedChangesGuard(form.isDirty);
  const { saveWord, isSaving, duplicateDialogProps } = useWordSave((library, input, selectedIds) =>
    updateWord(library, word.id, input, selectedIds),
  );

  const submitForm = form.handleSubmit((values) =>
    saveWord({
      values,
      // An unchanged spelling matches the word itself, or a duplicate that was already accepted.
      allowsDuplicate: buildDuplicateKey(values) === buildDuplicateKey(word),
      onSaved: leaveScreen,
    }),
  );

  return (
    <StackScreen
      title={t('word.form.editTitle')}
      leadingAction="close"
      footer={<Button label={t('common.save')} isDisabled={isSaving} onPress={submitForm} />}
    >
      <WordFormFields form={form} />
      <DuplicateWordDialog
        {...duplicateDialogProps}
        confirmLabel={t('word.duplicate.saveAnyway')}
      />
    </StackScreen>
  );
}

export function EditWordScreen({ route }: StackScreenProps<'EditWord'>) {
  const { t } = useTranslation();
  const wordQuery = useWord(route.params.wordId);
  const wordbookIdsQuery = useWordbookIdsOfWord(route.params.wordId);
  if (!wordQuery.data) {
    return <RecordFallbackScreen deletedTitle={t('word.deleted')} query={wordQuery} />;
  }
  if (!wordbookIdsQuery.data) {
    return <RecordFallbackScreen deletedTitle={t('word.deleted')} query={wordbookIdsQuery} />;
  }
  return <EditWordForm word={wordQuery.data} wordbookIds={wordbookIdsQuery.data} />;
}
