import { useRef } from 'react';

import {
  advanceRound,
  applyAnswer,
  removeCurrentWord,
  type Round,
} from '../../models/practice/practice-run';
import type { GradedAnswer, PracticeAnswer } from '../../models/practice/practice-session';
import { recordAnswer, updatePlannedCount } from '../../services/practice/practice-answers';
import { getPracticeRun, setPracticeRun } from '../../stores/practice-store';
import { useHaptics } from '../useHaptics';
import { useLibraryMutation } from '../useLibrary';
import { useServices } from '../useServices';
import { useWordDeletion } from '../word/useWordMutations';

/** The calling component must be keyed by `round.number`, because it submits only one answer. */
export function useRoundActions(round: Round) {
  const { clock } = useServices();
  const playHaptic = useHaptics();
  // A ref, because both taps of a double tap can arrive before the next render.
  const isSubmittedRef = useRef(false);

  const answerMutation = useLibraryMutation(
    (library, answer: PracticeAnswer) => recordAnswer(library, getPracticeRun().session, answer),
    {
      onSuccess(_result, answer) {
        playHaptic(answer.isCorrect ? 'success' : 'error');
        const run = applyAnswer(getPracticeRun(), answer);
        // In mode A the learner has already seen the meaning, so there is no feedback to show.
        setPracticeRun(run.session.mode === 'A' ? advanceRound(run) : run);
      },
      onError() {
        isSubmittedRef.current = false;
      },
    },
  );

  function submitAnswer(answer: GradedAnswer) {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    answerMutation.mutate({ ...answer, wordId: round.word.id, at: clock.getTime() });
  }

  function showNextRound() {
    const run = getPracticeRun();
    if (run.round.number === round.number) setPracticeRun(advanceRound(run));
  }

  return { submitAnswer, showNextRound };
}

/** Returns a function that asks, deletes the current round's word and skips the round. */
export function useDeleteCurrentWord(): () => void {
  const { deleteWord } = useWordDeletion();
  const { mutate: storePlannedCount } = useLibraryMutation(updatePlannedCount);

  function skipRound() {
    const run = removeCurrentWord(getPracticeRun());
    storePlannedCount(run.session);
    setPracticeRun(run);
  }

  return () => void deleteWord(getPracticeRun().round.word, skipRound);
}
