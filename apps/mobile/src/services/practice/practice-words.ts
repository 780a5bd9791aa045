import { normalizeSearchText, splitMeaning } from '@wakaba/japanese';
import { sql, type Expression, type SqlBool } from 'kysely';

import { selectValues } from '../../database/bulk';
import type { Database } from '../../database/tables';
import type { PracticeWord } from '../../models/practice/practice-session';
import type { AccuracyBand, PracticeFilters } from '../../models/practice/practice-setup';
import { areSynonyms, getWrittenStem, listSenseKeys } from '../../models/practice/word-overlap';
import type { Library } from '../library';
import { listLessonDuplicateKeys } from '../textbook/lesson-keys';
import { buildSearchCondition, selectMatchingWords } from '../word/word-filter';

export const PRACTICE_WORD_COLUMNS = ['id', 'kana', 'kanji', 'meaning', 'pos', 'stars'] as const;

const MAX_DISTRACTORS_PER_POS = 100;

const ACCURACY_CONDITIONS: Record<AccuracyBand, Expression<SqlBool>> = {
  low: sql`accuracy < 0.5`,
  middle: sql`accuracy between 0.5 and 0.8`,
  high: sql`accuracy > 0.8`,
  neverPracticed: sql`accuracy is null`,
};

/** Starts a query on the words that match `filters`. */
export function selectPool(database: Database, filters: PracticeFilters) {
  const { wordbookIds, lessonIds, stars, accuracyBands, partsOfSpeech } = filters;

  let query = selectMatchingWords(database, { stars, partsOfSpeech });
  if (wordbookIds.length > 0) {
    const linkedWordIds = database
      .selectFrom('wordbookWords')
      .select('wordId')
      .where('wordbookId', 'in', selectValues(wordbookIds));
    query = query.where('id', 'in', linkedWordIds);
  }
  if (lessonIds.length > 0) {
    query = query.where('duplicateKey', 'in', selectValues(listLessonDuplicateKeys(lessonIds)));
  }
  if (accuracyBands.length > 0) {
    query = query.where(({ or }) => or(accuracyBands.map((band) => ACCURACY_CONDITIONS[band])));
  }
  return query;
}

/** Samples each part of speech separately, so that a rare one keeps all of its words. */
export function sampleDistractors(
  { database }: Library,
  filters: PracticeFilters,
): Promise<PracticeWord[]> {
  const shuffledPool = selectPool(database, filters).select([
    'sequence',
    sql<number>`row_number() over (partition by posRank order by random())`.as('drawNumber'),
  ]);
  return database
    .selectFrom(shuffledPool.as('pool'))
    .innerJoin('words', 'words.sequence', 'pool.sequence')
    .select(PRACTICE_WORD_COLUMNS)
    .where('drawNumber', '<=', MAX_DISTRACTORS_PER_POS)
    .execute();
}

/** Returns the words in the order of `wordIds`, without those that have been deleted. */
export async function listWordsByIds(
  { database }: Library,
  wordIds: string[],
): Promise<PracticeWord[]> {
  const words = await database
    .selectFrom('words')
    .select(PRACTICE_WORD_COLUMNS)
    .where('id', 'in', selectValues(wordIds))
    .execute();
  const wordsById = new Map(words.map((word) => [word.id, word]));
  return wordIds.flatMap((wordId) => wordsById.get(wordId) ?? []);
}

/** Lists the synonyms of `word` in the whole library. */
export async function listSynonyms(
  { database }: Library,
  word: PracticeWord,
): Promise<PracticeWord[]> {
  const stem = normalizeSearchText(getWrittenStem(word));
  const patterns = [...new Set([stem, ...splitMeaning(word.meaning), ...listSenseKeys(word)])];
  const matches = await database
    .selectFrom('words')
    .select(PRACTICE_WORD_COLUMNS)
    .where(buildSearchCondition(patterns))
    .where('id', '!=', word.id)
    .execute();
  // The query matches substrings of any field: 票 also finds 邮票.
  return matches.filter((match) => areSynonyms(word, match));
}
