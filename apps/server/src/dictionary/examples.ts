import { MAX_EXAMPLE_COUNT, type ExampleSentence } from '@wakaba/contracts';
import { PARTS_OF_SPEECH, type Headword, type Spelling } from '@wakaba/japanese';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../database/connection';
import { hasKanji, hasSameReading, listReadingTerms, selectEntry } from './entry-match';
import { MATCH_CLASS } from './fragments';
import { containsWord, getInvariantText } from './word-usage';

/** Bounds the matching work for a character as frequent as 日. */
const MAX_CANDIDATE_SENTENCE_COUNT = 200;

function selectEntriesWithExample(database: Database) {
  return database
    .selectFrom('dictionaryEntries')
    .select(['kana', 'kanji', 'pos', 'meaning', 'exampleJa as ja', 'exampleZh as zh'])
    .where('exampleJa', 'is not', null)
    .$narrowType<{ ja: NotNull; zh: NotNull }>()
    .orderBy('rank');
}

async function listHomophones(database: Database, spelling: Spelling) {
  const terms = new Set(PARTS_OF_SPEECH.flatMap((pos) => listReadingTerms(spelling.kana, pos)));
  if (terms.size === 0) return [];
  const entryIds = database
    .selectFrom('dictionaryFragments')
    .select('entryId')
    .where('fragment', 'in', [...terms])
    .where('matchClass', '=', MATCH_CLASS.exact);
  const candidates = await selectEntriesWithExample(database)
    .select('alternativeSpellings')
    .where('id', 'in', entryIds)
    .execute();
  return candidates.filter((entry) => hasSameReading(entry, spelling));
}

async function* findSentences(database: Database, word: Headword): AsyncIterable<ExampleSentence> {
  const text = getInvariantText(word);
  if (text === null) return;
  const [sentences, similarWords] = await Promise.all([
    selectEntriesWithExample(database)
      .where(sql`strpos(example_ja, ${text})`, '>', 0)
      .limit(MAX_CANDIDATE_SENTENCE_COUNT)
      .execute(),
    selectEntriesWithExample(database)
      .where(sql`strpos(coalesce(kanji, kana), ${text})`, '>', 0)
      .execute(),
  ]);
  for (const sentence of sentences) {
    if (containsWord(sentence.ja, word, similarWords)) yield sentence;
  }
}

/** Returns the word's own example, then the examples of other entries that use it, easiest first. */
export async function listExamples(
  database: Database,
  spelling: Spelling,
): Promise<ExampleSentence[]> {
  const homophones = await listHomophones(database, spelling);
  const entry = selectEntry(homophones, spelling);
  // Kana that several words share is as ambiguous in a sentence as it is in the dictionary.
  if (!entry && !hasKanji(spelling) && homophones.length > 0) return [];
  const examples = entry ? [{ ja: entry.ja, zh: entry.zh }] : [];

  // A word without an entry has no known class, and an expression inflects as its ending allows.
  const word: Headword = entry ?? { ...spelling, pos: 'expression' };
  for await (const { ja, zh } of findSentences(database, word)) {
    if (!examples.some((example) => example.ja === ja)) examples.push({ ja, zh });
    if (examples.length === MAX_EXAMPLE_COUNT) break;
  }
  return examples;
}
