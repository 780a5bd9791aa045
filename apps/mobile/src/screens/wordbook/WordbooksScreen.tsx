import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTabBarClearance } from '../../components/layouts/TabBar';
import { TabScreen } from '../../components/layouts/TabScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { LibraryViewRow } from '../../components/wordbook/LibraryViewRow';
import { NewWordbookCard } from '../../components/wordbook/NewWordbookCard';
import { WordbookCard } from '../../components/wordbook/WordbookCard';
import { WordbookFormDialog } from '../../components/wordbook/WordbookFormDialog';
import { WordbookMenu } from '../../components/wordbook/WordbookMenu';
import { useDueWordCount } from '../../hooks/practice/useDueWordCount';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useWordbookOverview } from '../../hooks/wordbook/useWordbookQueries';
import type { TabScreenProps } from '../../models/navigation';
import type { WordbookSummary } from '../../models/wordbook/wordbook';

type GridCell = WordbookSummary | 'new';

export function WordbooksScreen({ navigation }: TabScreenProps<'Wordbooks'>) {
  const { t } = useTranslation();
  const overviewQuery = useWordbookOverview();
  const dueCount = useDueWordCount();
  const paddingBottom = useTabBarClearance();
  const formDialog = useDisclosure();
  const menu = useDisclosure();
  const [menuWordbookId, setMenuWordbookId] = useState<string>();

  if (!overviewQuery.data) {
    return (
      <TabScreen title={t('wordbook.title')} subtitle="">
        <Card>
          <QueryFallback query={overviewQuery} />
        </Card>
      </TabScreen>
    );
  }

  const { wordCount, unfiledCount, wordbooks } = overviewQuery.data;
  const menuWordbook = wordbooks.find(({ id }) => id === menuWordbookId);
  const cells: GridCell[] = wordbooks.length === 0 ? [] : [...wordbooks, 'new'];

  function openMenu(wordbookId: string) {
    setMenuWordbookId(wordbookId);
    menu.open();
  }

  function renderCell({ item: cell, index }: { item: GridCell; index: number }) {
    return (
      <View className={index % 2 === 0 ? 'grow pb-3 pr-1.5' : 'grow pb-3 pl-1.5'}>
        {cell === 'new' ? (
          <NewWordbookCard onPress={formDialog.open} />
        ) : (
          <WordbookCard
            wordbook={cell}
            onPress={() => navigation.navigate('Wordbook', { wordbookId: cell.id })}
            onMenuPress={() => openMenu(cell.id)}
          />
        )}
      </View>
    );
  }

  const libraryViews = (
    <Card padding="rows" className="mb-3">
      <RowGroup>
        <LibraryViewRow
          icon="layers"
          accent="teal"
          name={t('wordbook.allWords')}
          description={t('word.list.due', { count: dueCount })}
          wordCount={wordCount}
          onPress={() => navigation.navigate('WordList')}
        />
        {unfiledCount > 0 && (
          <LibraryViewRow
            icon="file-tray"
            accent="amber"
            name={t('wordbook.unfiled.title')}
            description={t('wordbook.unfiled.description')}
            wordCount={unfiledCount}
            onPress={() => navigation.navigate('UnfiledWords')}
          />
        )}
      </RowGroup>
    </Card>
  );

  const emptyState = (
    <Card>
      <EmptyState
        icon="albums"
        accent="blue"
        title={t('wordbook.emptyTitle')}
        message={t('wordbook.emptyMessage')}
      >
        <Button icon="add" label={t('wordbook.createFirst')} onPress={formDialog.open} />
      </EmptyState>
    </Card>
  );

  return (
    <TabScreen
      isScrollable={false}
      title={t('wordbook.title')}
      subtitle={t('wordbook.wordbookCount', { count: wordbooks.length })}
      actions={
        <IconButton
          variant="header"
          icon="add"
          label={t('wordbook.new')}
          onPress={formDialog.open}
        />
      }
    >
      <FlashList
        data={cells}
        numColumns={2}
        keyExtractor={(cell) => (cell === 'new' ? cell : cell.id)}
        renderItem={renderCell}
        ListHeaderComponent={libraryViews}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
      <WordbookFormDialog {...formDialog.props} />
      {menuWordbook && <WordbookMenu {...menu.props} wordbook={menuWordbook} />}
    </TabScreen>
  );
}
