import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderTitle } from '../../components/layouts/GradientHeader';
import { useTabBarClearance } from '../../components/layouts/TabBar';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { WordListView } from '../../components/word/WordListView';
import { useDueWordCount } from '../../hooks/practice/useDueWordCount';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useWordCount } from '../../hooks/word/useWordQueries';
import type { TabScreenProps } from '../../models/navigation';
import type { WordScope } from '../../models/word/word-query';

const SCOPE: WordScope = { kind: 'all' };

export function WordListScreen({ navigation }: TabScreenProps<'WordList'>) {
  const { t } = useTranslation();
  const { data: wordCount = 0 } = useWordCount({ scope: SCOPE });
  const dueCount = useDueWordCount();
  const importSheet = useDisclosure();

  const toggleTabBar = useCallback(
    (isSelecting: boolean) =>
      navigation.setOptions({ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } }),
    [navigation],
  );

  const textbookImport = {
    label: t('word.list.importTextbook'),
    onPress: () => navigation.navigate('TextbookCatalog'),
  };
  const csvImport = {
    label: t('word.list.importCsv'),
    onPress: () => navigation.navigate('CsvImport'),
  };

  const counts: string[] = [t('word.list.total', { count: wordCount })];
  if (dueCount > 0) counts.push(t('word.list.due', { count: dueCount }));

  const header = (
    <HeaderTitle
      title={t('word.list.title')}
      subtitle={wordCount === 0 ? t('common.appName') : counts.join(' · ')}
      actions={
        <>
          <IconButton
            variant="header"
            icon="globe-outline"
            label={t('word.list.searchOnline')}
            onPress={() => navigation.navigate('OnlineSearch')}
          />
          {wordCount > 0 && (
            <IconButton
              variant="header"
              icon="download-outline"
              label={t('word.list.import')}
              onPress={importSheet.open}
            />
          )}
        </>
      }
    />
  );

  const emptyState = (
    <EmptyState title={t('word.list.emptyTitle')} message={t('word.list.emptyMessage')}>
      <Button
        icon="add"
        label={t('word.form.addTitle')}
        onPress={() => navigation.navigate('AddWord')}
      />
      <Button variant="secondary" icon="library-outline" {...textbookImport} />
      <Button variant="secondary" icon="document-text-outline" {...csvImport} />
    </EmptyState>
  );

  return (
    <>
      <WordListView
        scope={SCOPE}
        header={header}
        emptyState={emptyState}
        bottomInset={useTabBarClearance()}
        onSelectionModeChange={toggleTabBar}
      />
      <ActionSheet
        {...importSheet.props}
        title={t('word.list.import')}
        actions={[
          {
            icon: 'library',
            accent: 'blue',
            description: t('word.list.importTextbookDescription'),
            ...textbookImport,
          },
          {
            icon: 'document-text',
            accent: 'green',
            description: t('word.list.importCsvDescription'),
            ...csvImport,
          },
        ]}
      />
    </>
  );
}
