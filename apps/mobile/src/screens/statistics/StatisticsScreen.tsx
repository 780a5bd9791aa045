import { useTranslation } from 'react-i18next';

import { useTabBarClearance } from '../../components/layouts/TabBar';
import { TabScreen } from '../../components/layouts/TabScreen';
import { AccuracyChart } from '../../components/statistics/AccuracyChart';
import { CardList } from '../../components/statistics/CardList';
import { MostWrongWordsCard } from '../../components/statistics/MostWrongWordsCard';
import { OpenPracticeButton } from '../../components/statistics/OpenPracticeButton';
import { SessionRow } from '../../components/statistics/SessionRow';
import { SummaryTiles } from '../../components/statistics/SummaryTiles';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useSessionPages, useStatistics } from '../../hooks/statistics/useStatisticsQueries';

export function StatisticsScreen() {
  const { t } = useTranslation();
  const statisticsQuery = useStatistics();
  const sessionsQuery = useSessionPages();
  const paddingBottom = useTabBarClearance();
  const titleProps = { title: t('common.tabs.Statistics'), subtitle: t('statistics.period') };
  const isHistoryEmpty = sessionsQuery.isSuccess && sessionsQuery.data.length === 0;

  if (isHistoryEmpty || !statisticsQuery.isSuccess) {
    return (
      <TabScreen {...titleProps}>
        <Card>
          {isHistoryEmpty ? (
            <EmptyState
              icon="stats-chart"
              accent="violet"
              title={t('statistics.emptyTitle')}
              message={t('statistics.emptyMessage')}
            >
              <OpenPracticeButton />
            </EmptyState>
          ) : (
            <QueryFallback query={statisticsQuery} />
          )}
        </Card>
      </TabScreen>
    );
  }

  function loadNextPage() {
    if (sessionsQuery.hasNextPage) void sessionsQuery.fetchNextPage({ cancelRefetch: false });
  }

  const { days, mostWrongWords } = statisticsQuery.data;
  return (
    <TabScreen {...titleProps} isScrollable={false}>
      <CardList
        header={
          <>
            <SummaryTiles statistics={statisticsQuery.data} />
            <AccuracyChart days={days} />
            {mostWrongWords.length > 0 && <MostWrongWordsCard words={mostWrongWords} />}
          </>
        }
        title={t('statistics.history.title')}
        data={sessionsQuery.data}
        renderRow={(session) => <SessionRow session={session} />}
        footer={!sessionsQuery.isSuccess && <QueryFallback query={sessionsQuery} />}
        onEndReached={loadNextPage}
        paddingBottom={paddingBottom}
      />
    </TabScreen>
  );
}
