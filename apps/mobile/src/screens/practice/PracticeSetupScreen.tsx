import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/layouts/TabScreen';
import { SetupForm } from '../../components/practice/SetupForm';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useTodayAnswerCount } from '../../hooks/practice/usePracticeQueries';
import { usePracticeSetup } from '../../hooks/practice/usePracticeSetup';
import { useWordCount } from '../../hooks/word/useWordQueries';
import type { TabScreenProps } from '../../models/navigation';
import { EMPTY_FILTERS } from '../../models/practice/practice-setup';

export function PracticeSetupScreen({ navigation, route }: TabScreenProps<'PracticeSetup'>) {
  const { t } = useTranslation();
  const { setup, pendingQuery, updateSetup } = usePracticeSetup();
  const { data: answerCount = 0 } = useTodayAnswerCount();
  const isLibraryEmpty = useWordCount().data === 0;
  const isLoaded = setup !== undefined;
  const requestedWordbookId = route.params?.wordbookId;

  const selectWordbook = useEffectEvent((wordbookId: string | null) => {
    updateSetup({ filters: { ...EMPTY_FILTERS, wordbookIds: wordbookId ? [wordbookId] : [] } });
    // Clearing the parameter lets a later request for the same wordbook apply again.
    navigation.setParams({ wordbookId: undefined });
  });

  useEffect(() => {
    if (isLoaded && requestedWordbookId !== undefined) selectWordbook(requestedWordbookId);
  }, [isLoaded, requestedWordbookId]);

  const header = {
    title: t('common.tabs.PracticeSetup'),
    subtitle:
      answerCount > 0
        ? t('practice.setup.answeredToday', { count: answerCount })
        : t('practice.setup.notPracticedToday'),
  };

  if (setup && !isLibraryEmpty) {
    return (
      <TabScreen {...header} isScrollable={false}>
        <SetupForm setup={setup} onChange={updateSetup} />
      </TabScreen>
    );
  }

  return (
    <TabScreen {...header}>
      <Card>
        {isLibraryEmpty ? (
          <EmptyState
            icon="flash"
            accent="amber"
            title={t('practice.setup.emptyTitle')}
            message={t('practice.setup.emptyMessage')}
          >
            <Button
              icon="add"
              label={t('word.form.addTitle')}
              onPress={() => navigation.navigate('AddWord')}
            />
            <Button
              variant="secondary"
              icon="library-outline"
              label={t('word.list.importTextbook')}
              onPress={() => navigation.navigate('TextbookCatalog')}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={pendingQuery} />
        )}
      </Card>
    </TabScreen>
  );
}
