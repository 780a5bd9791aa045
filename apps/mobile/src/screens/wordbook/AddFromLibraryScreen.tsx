import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordFallbackScreen } from '../../components/layouts/RecordFallbackScreen';
import { StackScreen } from '../../components/layouts/StackScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { NoMatchState } from '../../components/word/NoMatchState';
import { SelectAllButton } from '../../components/word/SelectAllButton';
import { WordListToolbar } from '../../components/word/WordListToolbar';
import { WordRows } from '../../components/word/WordRows';
import { useWordListState } from '../../hooks/word/useWordListState';
import { useWordSelection } from '../../hooks/word/useWordSelection';
import { useAddWordsToWordbook } from '../../hooks/wordbook/useWordbookLinks';
import { useWordbookDetail } from '../../hooks/wordbook/useWordbookQueries';
import type { StackScreenProps } from '../../models/navigation';

export function AddFromLibraryScreen({ navigation, route }: StackScreenProps<'AddFromLibrary'>) {
  const { t } = useTranslation();
  const { wordbookId } = route.params;
  const detailQuery = useWordbookDetail(wordbookId);
  const list = useWordListState({ kind: 'notInWordbook', wordbookId });
  const selection = useWordSelection(list.filter, new Set());
  const addition = useAddWordsToWordbook();
  const title = t('wordbook.addFromLibrary.title');

  const target = detailQuery.data;
  if (!target) {
    return <RecordFallbackScreen query={detailQuery} deletedTitle={t('wordbook.deleted')} />;
  }

  if (list.scopeWordCount === 0) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="checkmark-done"
          title={t('wordbook.addFromLibrary.emptyTitle')}
          message={t('wordbook.addFromLibrary.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('word.form.addTitle')}
            onPress={() => navigation.replace('AddWord', { wordbookId })}
          />
        </EmptyState>
      </StackScreen>
    );
  }

  const wordIds = [...(selection.selectedIds ?? [])];
  const footer = (
    <Button
      label={t('wordbook.addFromLibrary.confirm', { count: wordIds.length })}
      isDisabled={wordIds.length === 0}
      isLoading={addition.isPending}
      onPress={() => addition.mutate({ target, wordIds }, { onSuccess: () => navigation.goBack() })}
    />
  );

  return (
    <StackScreen
      isScrollable={false}
      title={title}
      actions={<SelectAllButton selection={selection} />}
      footer={footer}
      footerVariant="raised"
    >
      <View className="pt-1">
        <WordListToolbar list={list} />
      </View>
      <WordRows
        list={list}
        selection={selection}
        noMatchState={<NoMatchState list={list} wordbookId={wordbookId} />}
        paddingBottom={0}
      />
    </StackScreen>
  );
}
