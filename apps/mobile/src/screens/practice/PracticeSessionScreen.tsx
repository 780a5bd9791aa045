import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRound } from '../../components/practice/ChoiceRound';
import { DoubleTapGuard } from '../../components/practice/DoubleTapGuard';
import { PracticeLayout } from '../../components/practice/PracticeLayout';
import { RecallRound } from '../../components/practice/RecallRound';
import { SessionHeader } from '../../components/practice/SessionHeader';
import { WriteRound } from '../../components/practice/WriteRound';
import { useBackButton } from '../../hooks/useBackButton';
import type { StackScreenProps } from '../../models/navigation';
import type { Round } from '../../models/practice/practice-run';
import type { PracticeMode } from '../../models/practice/practice-session';
import { requestConfirmation } from '../../stores/dialog-store';
import { getPracticeRun, usePracticeStore } from '../../stores/practice-store';

function RoundView({ round, mode }: { round: Round; mode: PracticeMode }) {
  if (mode === 'A') return <RecallRound round={round} />;
  if (mode === 'C') return <WriteRound round={round} />;
  return <ChoiceRound round={round} mode={mode} />;
}

export function PracticeSessionScreen({ navigation }: StackScreenProps<'PracticeSession'>) {
  const { t } = useTranslation();
  const run = usePracticeStore(getPracticeRun);
  const { round, status, answers } = run;

  useEffect(() => {
    if (status !== 'running') navigation.replace('PracticeResults');
  }, [status, navigation]);

  async function confirmExit() {
    if (answers.length === 0) return navigation.goBack();
    const isConfirmed = await requestConfirmation({
      title: t('practice.exit.title'),
      message: t('practice.exit.message', { count: answers.length }),
      confirmLabel: t('practice.exit.confirm'),
      cancelLabel: t('practice.exit.cancel'),
    });
    if (isConfirmed) navigation.replace('PracticeResults');
  }

  useBackButton(useIsFocused(), confirmExit);

  return (
    <PracticeLayout header={<SessionHeader run={run} onExit={confirmExit} />}>
      <RoundView key={round.number} round={round} mode={run.session.mode} />
      <DoubleTapGuard key={`${round.number}:${answers.length}`} />
    </PracticeLayout>
  );
}
