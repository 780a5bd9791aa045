import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Word } from '../../models/word/word';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextButton } from '../ui/TextButton';
import { StarIndicator } from './StarIndicator';
import { WordSummary } from './WordSummary';

interface DuplicateWordDialogProps {
  /** The existing word. The dialog is closed while it is null. */
  duplicate: Word | null;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DuplicateWordDialog({
  duplicate,
  confirmLabel,
  onConfirm,
  onClose,
}: DuplicateWordDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!duplicate) return null;

  function openWord(wordId: string) {
    onClose();
    navigation.dispatch(StackActions.push('WordDetail', { wordId }));
  }

  return (
    <Dialog isOpen title={t('word.duplicate.title')} onClose={onClose}>
      <View className="flex-row items-center gap-2 rounded-control bg-background px-4 py-2.5">
        <WordSummary word={duplicate} />
        <StarIndicator stars={duplicate.stars} />
      </View>
      <View className="gap-2">
        <Button label={t('word.duplicate.open')} onPress={() => openWord(duplicate.id)} />
        <Button variant="secondary" label={confirmLabel} onPress={onConfirm} />
        <TextButton color="muted" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Dialog>
  );
}
