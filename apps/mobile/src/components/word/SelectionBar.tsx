import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useWordDeletion } from '../../hooks/word/useWordMutations';
import {
  useAddWordsToWordbook,
  useMoveWordsToWordbook,
  useRemoveWordsFromWordbook,
} from '../../hooks/wordbook/useWordbookLinks';
import { BottomBar } from '../layouts/BottomBar';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { WordbookPicker } from '../wordbook/WordbookPicker';
import { SelectionStarsSheet } from './SelectionStarsSheet';

interface SelectionBarProps {
  wordIds: string[];
  /** The open wordbook, if any. */
  wordbookId?: string;
  onDone: () => void;
}

export function SelectionBar({ wordIds, wordbookId, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const { deleteSelection } = useWordDeletion();
  const addition = useAddWordsToWordbook();
  const move = useMoveWordsToWordbook();
  const removal = useRemoveWordsFromWordbook();
  const addPicker = useDisclosure();
  const movePicker = useDisclosure();
  const moreSheet = useDisclosure();
  const starsSheet = useDisclosure();
  const isPending = addition.isPending || move.isPending || removal.isPending;
  const isDisabled = wordIds.length === 0 || isPending;

  const moreActions: SheetAction[] = [
    {
      icon: 'star',
      accent: 'amber',
      label: t('word.selection.setStars'),
      onPress: starsSheet.open,
    },
  ];
  if (wordbookId) {
    moreActions.push(
      {
        icon: 'arrow-redo',
        accent: 'blue',
        label: t('wordbook.links.move'),
        onPress: movePicker.open,
      },
      {
        icon: 'remove-circle',
        accent: 'violet',
        label: t('wordbook.links.remove'),
        description: t('wordbook.links.removeDescription'),
        onPress: () => removal.mutate({ sourceId: wordbookId, wordIds }, { onSuccess: onDone }),
      },
    );
  }

  return (
    <BottomBar variant="raised">
      <View className="flex-row gap-2">
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('common.delete')}
          isDisabled={isDisabled}
          onPress={() => deleteSelection(wordIds, onDone)}
        />
        <Button
          label={t('wordbook.links.add')}
          isDisabled={isDisabled}
          isLoading={isPending}
          onPress={addPicker.open}
          className="flex-1"
        />
        <Button
          variant="secondary"
          label={t('common.more')}
          isDisabled={isDisabled}
          onPress={moreSheet.open}
        />
      </View>
      <ActionSheet
        {...moreSheet.props}
        title={t('word.selection.title', { count: wordIds.length })}
        actions={moreActions}
      />
      <SelectionStarsSheet {...starsSheet.props} wordIds={wordIds} onDone={onDone} />
      <WordbookPicker
        {...addPicker.props}
        title={t('wordbook.links.add')}
        excludedId={wordbookId}
        onSelect={(target) => addition.mutate({ target, wordIds }, { onSuccess: onDone })}
      />
      {wordbookId !== undefined && (
        <WordbookPicker
          {...movePicker.props}
          title={t('wordbook.links.move')}
          excludedId={wordbookId}
          onSelect={(target) =>
            move.mutate({ sourceId: wordbookId, target, wordIds }, { onSuccess: onDone })
          }
        />
      )}
    </BottomBar>
  );
}
