import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '../../components/layouts/RecordFallbackScreen';
import { SessionAnswers } from '../../components/statistics/SessionAnswers';
import { useSessionDetail } from '../../hooks/statistics/useStatisticsQueries';
import type { StackScreenProps } from '../../models/navigation';

export function PracticeAnswersScreen({ route }: StackScreenProps<'PracticeAnswers'>) {
  const { t } = useTranslation();
  const sessionQuery = useSessionDetail(route.params.sessionId);

  if (sessionQuery.data) return <SessionAnswers session={sessionQuery.data} />;
  return (
    <RecordFallbackScreen
      query={sessionQuery}
      deletedTitle={t('statistics.answers.notFoundTitle')}
    />
  );
}
