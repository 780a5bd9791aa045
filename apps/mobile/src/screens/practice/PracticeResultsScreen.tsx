import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TopBar } from '../../components/layouts/TopBar';
import { DoubleTapGuard } from '../../components/practice/DoubleTapGuard';
import { PracticeBody, PracticeLayout } from '../../components/practice/PracticeLayout';
import { ScoreSummary } from '../../components/practice/ScoreSummary';
import { WrongWordsCard } from '../../components/practice/WrongWordsCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { RowLabel } from '../../components/ui/ListRow';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useWordsByIds } from '../../hooks/practice/usePracticeQueries';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import type { StackScreenProps } from '../../models/navigation';
import { summarizeAnswers } from '../../models/practice/practice-results';
import { getPracticeRun } from '../../stores/practice-store';

export function PracticeResultsScreen({ navigation }: StackScreenProps<'PracticeResults'>) {
  const { t } = useTranslation();
  // A snapshot, because a retry replaces the stored run while this screen is still fading out.
  const [run] = useState(getPracticeRun);
  const summary = summarizeAnswers(run.answers, run.session.startedAt);
  const isPerfect = summary.attemptCount > 0 && summary.wrongCount === 0;
  const wrongWordsQuery = useWordsByIds(summary.wrongWordIds);
  const wrongWords = wrongWordsQuery.data ?? [];
  const hasWrongWords = wrongWords.length > 0;
  const retryMutation = useStartPractice(
    () => ({
      source: 'words',
      mode: run.session.mode,
      wordIds: summary.wrongWordIds,
      distractorIds: run.distractorPool.map(({ id }) => id),
    }),
    'replace',
  );

  const footer = (
    <>
      {hasWrongWords && (
        <Button
          label={t('practice.results.retry')}
          isLoading={retryMutation.isPending}
          onPress={retryMutation.mutate}
        />
      )}
      <Button
        variant={hasWrongWords ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <PracticeLayout
      header={
        <TopBar variant="practice" leadingAction="close" title={t('practice.results.title')} />
      }
    >
      <PracticeBody footer={footer}>
        {run.status === 'outOfWords' && <Banner message={t('practice.results.outOfWords')} />}
        <ScoreSummary summary={summary} />
        {isPerfect && (
          <Card>
            <RowLabel
              icon="trophy"
              accent="amber"
              label={t('practice.results.perfectTitle')}
              description={t('practice.results.perfectMessage')}
            />
          </Card>
        )}
        {hasWrongWords && <WrongWordsCard words={wrongWords} />}
        {wrongWordsQuery.isError && (
          <Card>
            <QueryFallback query={wrongWordsQuery} />
          </Card>
        )}
      </PracticeBody>
      <DoubleTapGuard />
    </PracticeLayout>
  );
}
