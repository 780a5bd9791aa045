import {
  listAcceptedAnswers,
  listRomajiReadings,
  normalizeAnswer,
  splitMeaning,
  type Headword,
} from '@wakaba/japanese';

import { MAX_FIELD_LENGTHS } from '../word/word';
import { buildKanaHint, matchesHint } from './kana-hint';
import type { GradedAnswer, PracticeWord } from './practice-session';
import { hasCommonReading, listReadings } from './word-overlap';

/** Romaji takes up to three letters per kana. */
export const MAX_ANSWER_LENGTH = 3 * MAX_FIELD_LENGTHS.kana;

function matchesWord(word: Headword, text: string): boolean {
  return listAcceptedAnswers(word).includes(normalizeAnswer(text));
}

/**
 * Returns the kana that is graded for `answerText`, or null when it has no Latin letter. Of the
 * readings of ambiguous romaji, that of `word` is preferred: "tennin" is てんいん for 店員.
 */
export function convertTypedRomaji(word: Headword | null, answerText: string): string | null {
  const readings = listRomajiReadings(answerText.trim());
  return readings.find((reading) => word && matchesWord(word, reading)) ?? readings[0] ?? null;
}

/** `answerText` is also compared unconverted, because a spelling can be Latin: Tシャツ, CD. */
export function isAnswerCorrect(word: Headword, answerText: string): boolean {
  const typedKana = convertTypedRomaji(word, answerText);
  return matchesWord(word, answerText) || (typedKana !== null && matchesWord(word, typedKana));
}

/** Notes count, so それ (那个（离听话人近的）) does not have the sense of あれ (那个（离双方都远的）). */
function hasEverySense(synonym: PracticeWord, word: PracticeWord): boolean {
  const senses = splitMeaning(synonym.meaning);
  return splitMeaning(word.meaning).every((sense) => senses.includes(sense));
}

/** Lists the `synonyms` that neither the meaning nor the hint excludes: 暑い for 熱い, both 热. */
function listEquivalentWords(word: PracticeWord, synonyms: PracticeWord[]): PracticeWord[] {
  const hint = buildKanaHint(word, synonyms);
  return synonyms.filter((synonym) => {
    // 付ける is a spelling of a つける that is stored without kanji.
    if (word.kanji === null && hasCommonReading(word, synonym)) return true;
    const fitsHint = listReadings(synonym).some((reading) => matchesHint(reading, hint));
    return fitsHint && hasEverySense(synonym, word);
  });
}

export function gradeTypedAnswer(
  word: PracticeWord,
  synonyms: PracticeWord[],
  answerText: string,
): GradedAnswer {
  const acceptedWords = [word, ...listEquivalentWords(word, synonyms)];
  const isCorrect = acceptedWords.some((acceptedWord) => isAnswerCorrect(acceptedWord, answerText));
  return { isCorrect, answerText };
}
