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
  /** Adds the existing word to the wordbooks chosen in the form. */
  onLink?: () => void;
  onClose: () => void;
}

export function DuplicateWordDialog({
  duplicate,
  confirmLabel,
  onConfirm,
  onLink,
  onClose,
}: DuplicateWordDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!duplicate) return null;

  const openWord = () =>
    navigation.dispatch(StackActions.push('WordDetail', { wordId: duplicate.id }));

  function runAction(action: () => void) {
    onClose();
    action();
  }

  return (
    <Dialog isOpen title={t('word.duplicate.title')} onClose={onClose}>
      <View className="flex-row items-center gap-2 rounded-control bg-background px-4 py-2.5">
        <WordSummary word={duplicate} />
        <StarIndicator stars={duplicate.stars} />
      </View>
      <View className="gap-2">
        {onLink && <Button label={t('word.duplicate.link')} onPress={() => runAction(onLink)} />}
        <Button
          variant={onLink ? 'secondary' : 'primary'}
          label={t('word.duplicate.open')}
          onPress={() => runAction(openWord)}
        />
        <Button variant="secondary" label={confirmLabel} onPress={() => runAction(onConfirm)} />
        <TextButton color="muted" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Dialog>
  );
}
