import { create } from 'zustand';

import type { PracticeRun } from '../models/practice/practice-run';

/** The running practice session, or the one that ended last. */
export const usePracticeStore = create<{ run: PracticeRun | null }>(() => ({ run: null }));

export function setPracticeRun(run: PracticeRun): void {
  usePracticeStore.setState({ run });
}

/** The session and results screens open only after `setPracticeRun`. */
export function getPracticeRun({ run } = usePracticeStore.getState()): PracticeRun {
  if (!run) throw new Error('run is null: call setPracticeRun before opening a practice screen');
  return run;
}
