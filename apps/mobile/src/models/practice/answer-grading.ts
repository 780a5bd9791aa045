import {
  convertRomajiToHiragana,
  listAcceptedAnswers,
  normalizeAnswer,
  type Headword,
} from '@wakaba/japanese';

import { MAX_FIELD_LENGTHS } from '../word/word';
import type { GradedAnswer, PracticeWord } from './practice-session';
import { listEquivalentWords } from './synonyms';

/** Romaji takes up to three letters per kana. */
export const MAX_ANSWER_LENGTH = 3 * MAX_FIELD_LENGTHS.kana;

/** Returns the kana that an IME makes of `answerText`, or null when it has no Latin letter. */
export function convertTypedRomaji(answerText: string): string | null {
  const hasLatinLetter = /[a-z]/i.test(answerText.normalize('NFKD'));
  return hasLatinLetter ? convertRomajiToHiragana(answerText.trim()) : null;
}

/** Lists what `answerText` can stand for. A spelling can itself have Latin letters: Tシャツ, CD. */
function listInterpretations(answerText: string): (string | null)[] {
  // IMEs differ on "nn" before a vowel: "tennin" gives てんにん in some and てんいん in others.
  const textWithSyllabicN = answerText.replace(/nn/gi, "n'");
  return [answerText, convertTypedRomaji(answerText), convertTypedRomaji(textWithSyllabicN)];
}

export function isAnswerCorrect(word: Headword, answerText: string): boolean {
  const acceptedAnswers = listAcceptedAnswers(word);
  return listInterpretations(answerText).some(
    (text) => text !== null && acceptedAnswers.includes(normalizeAnswer(text)),
  );
}

/** Also accepts any of the `synonyms` that the prompt cannot distinguish from `word`. */
export function gradeTypedAnswer(
  word: PracticeWord,
  synonyms: PracticeWord[],
  answerText: string,
): GradedAnswer {
  const acceptedWords = [word, ...listEquivalentWords(word, synonyms)];
  const isCorrect = acceptedWords.some((acceptedWord) => isAnswerCorrect(acceptedWord, answerText));
  return { isCorrect, answerText };
}
