import { buildOptions, canBuildOptions } from './choice-options';
import {
  isChoiceMode,
  type PracticeAnswer,
  type PracticeMode,
  type PracticeSession,
  type PracticeWord,
} from './practice-session';
import { shuffleItems, type RandomSource } from './shuffle';

interface PracticePlan {
  /** In the order of the first pass. They repeat when `roundCount` exceeds their number. */
  words: PracticeWord[];
  /** Empty outside mode B. */
  distractorPool: PracticeWord[];
  roundCount: number;
}

export interface Round {
  /** Starts at 1. A skipped round keeps its number. */
  number: number;
  word: PracticeWord;
  /** Empty outside mode B. */
  options: PracticeWord[];
  answer: PracticeAnswer | null;
}

/** The in-memory state of a practice session. */
export interface PracticeRun extends PracticePlan {
  session: PracticeSession;
  status: 'running' | 'completed' | 'outOfWords';
  isRepeating: boolean;
  /** The current round, or the last one once the run has ended. */
  round: Round;
  /** The words that remain in the current pass. */
  queue: PracticeWord[];
  answers: PracticeAnswer[];
}

export function canBuildRound(word: PracticeWord, pool: PracticeWord[], mode: PracticeMode) {
  return !isChoiceMode(mode) || canBuildOptions(word, pool, mode);
}

/** Takes the round's word from `run.queue`. Returns null when that is empty. */
function startRound(
  run: Omit<PracticeRun, 'round'>,
  number: number,
  random: RandomSource,
): PracticeRun | null {
  const [word, ...queue] = run.queue;
  if (!word) return null;
  const { mode } = run.session;
  const options = isChoiceMode(mode) ? buildOptions(word, run.distractorPool, mode, random) : [];
  return { ...run, queue, round: { number, word, options, answer: null } };
}

/** Returns null when `plan` has no words. */
export function createRun(
  session: Omit<PracticeSession, 'plannedCount'>,
  plan: PracticePlan,
  random: RandomSource = Math.random,
): PracticeRun | null {
  const initialState: Omit<PracticeRun, 'round'> = {
    ...plan,
    session: { ...session, plannedCount: plan.roundCount },
    status: 'running',
    isRepeating: plan.roundCount > plan.words.length,
    queue: plan.words,
    answers: [],
  };
  return startRound(initialState, 1, random);
}

export function applyAnswer(run: PracticeRun, answer: PracticeAnswer): PracticeRun {
  return { ...run, round: { ...run.round, answer }, answers: [...run.answers, answer] };
}

/** The last answered word does not come first, unless it is the only one. */
function reshuffleWords({ words, answers }: PracticeRun, random: RandomSource): PracticeWord[] {
  const firstWord = shuffleItems(words, random).find(({ id }) => id !== answers.at(-1)?.wordId);
  if (!firstWord) return words;
  const otherWords = words.filter((word) => word !== firstWord);
  return [firstWord, ...shuffleItems(otherWords, random)];
}

export function advanceRound(run: PracticeRun, random: RandomSource = Math.random): PracticeRun {
  if (run.round.number === run.roundCount) return { ...run, status: 'completed' };
  const queue = run.queue.length === 0 && run.isRepeating ? reshuffleWords(run, random) : run.queue;
  const nextRun = startRound({ ...run, queue }, run.round.number + 1, random);
  return nextRun ?? { ...run, status: 'outOfWords' };
}

/** Skips the round. Words that have too few distractors without the current word leave with it. */
export function removeCurrentWord(
  run: PracticeRun,
  random: RandomSource = Math.random,
): PracticeRun {
  const removedId = run.round.word.id;
  const distractorPool = run.distractorPool.filter(({ id }) => id !== removedId);
  const words = run.words.filter(
    (word) => word.id !== removedId && canBuildRound(word, distractorPool, run.session.mode),
  );
  const queue = run.queue.filter((word) => words.includes(word));
  const nextRun = advanceRound({ ...run, distractorPool, words, queue }, random);

  const roundCount = run.isRepeating ? run.roundCount : run.round.number + queue.length;
  const remainingCount = nextRun.status === 'running' ? roundCount - run.round.number : 0;
  const plannedCount = run.answers.length + remainingCount;
  return { ...nextRun, roundCount, session: { ...run.session, plannedCount } };
}
