import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { StackScreen } from '../../components/layouts/StackScreen';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { DuplicateWordDialog } from '../../components/word/DuplicateWordDialog';
import { WordFormFields } from '../../components/word/WordFormFields';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useWordForm } from '../../hooks/word/useWordForm';
import { useWordSave } from '../../hooks/word/useWordSave';
import type { StackScreenProps } from '../../models/navigation';
import { getWrittenForm } from '../../models/word/word';
import { applyWordDraft, buildWordFormValues } from '../../models/word/word-form';
import { createWord } from '../../services/word/words';
import { showToast } from '../../stores/toast-store';

export function AddWordScreen({ navigation, route }: StackScreenProps<'AddWord'>) {
  const { t } = useTranslation();
  const { draft, wordbookId } = route.params ?? {};
  const form = useWordForm(buildWordFormValues(draft ?? {}, wordbookId ? [wordbookId] : []));
  const { fillFields, getValues } = form;
  const leaveScreen = useUnsavedChangesGuard(form.isDirty);
  const origin = { source: draft?.source ?? 'manual', sourceRef: draft?.sourceRef ?? null };
  const { saveWord, isSaving, linkDuplicate, duplicateDialogProps } = useWordSave(
    (library, input, wordbookIds) => createWord(library, { ...input, ...origin }, wordbookIds),
  );

  // Online Search returns to this screen with a new `draft`.
  const initialDraftRef = useRef(draft);
  useEffect(() => {
    if (draft && draft !== initialDraftRef.current) fillFields(applyWordDraft(getValues(), draft));
  }, [draft, fillFields, getValues]);

  function startNextWord() {
    navigation.setParams({ draft: undefined });
    form.resetFields(buildWordFormValues({}, getValues('wordbookIds')));
  }

  function submitForm(onAdded: () => void) {
    return form.handleSubmit((values) =>
      saveWord({
        values,
        onSaved(isLinked) {
          const word = getWrittenForm(values);
          showToast({ message: t(isLinked ? 'word.form.linked' : 'word.form.added', { word }) });
          onAdded();
        },
      }),
    )();
  }

  function openOnlineSearch() {
    const { kanji, kana, meaning } = getValues();
    navigation.navigate('OnlineSearch', { query: kanji || kana || meaning });
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        label={t('word.form.saveAndContinue')}
        isDisabled={isSaving}
        onPress={() => submitForm(startNextWord)}
        className="flex-1"
      />
      <Button
        label={t('common.save')}
        isDisabled={isSaving}
        onPress={() => submitForm(leaveScreen)}
        className="flex-1"
      />
    </View>
  );

  return (
    <StackScreen title={t('word.form.addTitle')} leadingAction="close" footer={footer}>
      <Pressable
        role="button"
        aria-label={t('word.form.searchOnline')}
        onPress={openOnlineSearch}
        className="min-h-12 flex-row items-center gap-2.5 rounded-row bg-primary-subtle px-4 active:opacity-70"
      >
        <Icon name="globe-outline" size={22} color="primary-subtle-foreground" />
        <Text isBold color="primary-subtle-foreground" className="flex-1">
          {t('word.form.searchOnline')}
        </Text>
        <Icon name="chevron-forward" size={18} color="primary-subtle-foreground" />
      </Pressable>
      <WordFormFields form={form} />
      <DuplicateWordDialog
        {...duplicateDialogProps}
        confirmLabel={t('word.duplicate.addAnyway')}
        onLink={linkDuplicate}
      />
    </StackScreen>
  );
}
