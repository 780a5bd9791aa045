import { createFakeClock } from '@wakaba/dev/fakes/clock';
import { createNodeSqlConnection } from '@wakaba/dev/node/sql-connection';
import { randomUUID } from 'node:crypto';

import { openDatabase } from '../src/database/open-database';
import type { NewWord, Word } from '../src/models/word/word';
import type { Library } from '../src/services/library';
import { buildNewWordRow } from '../src/services/word/word-rows';
import { setWordbooksOfWord } from '../src/services/wordbook/wordbook-links';

/** Friday 8 January 2027, 10:00 local time. */
export const TEST_TIME = new Date(2027, 0, 8, 10).getTime();

export const TEST_WORDS: Partial<Word>[] = [
  { kana: 'たべる', kanji: '食べる', meaning: '吃', pos: 'verb2' },
  { kana: 'としょかん', kanji: '図書館', meaning: '图书馆', pos: 'noun' },
  { kana: 'しずか', kanji: '静か', meaning: '安静', pos: 'na-adj' },
  { kana: 'コンビニ', kanji: null, meaning: '便利店', pos: 'noun' },
  { kana: 'およぐ', kanji: '泳ぐ', meaning: '游泳', pos: 'verb1' },
];

/** An empty library on real SQL. Move its time with `library.clock.setTime`. */
export async function createTestLibrary() {
  const database = await openDatabase(createNodeSqlConnection());
  return { database, clock: createFakeClock(TEST_TIME), generateId: randomUUID };
}

export function buildNewWord(overrides: Partial<NewWord> = {}): NewWord {
  return {
    kana: 'たべる',
    kanji: '食べる',
    meaning: '吃',
    pos: 'verb2',
    stars: 3,
    note: null,
    source: 'manual',
    sourceRef: null,
    ...overrides,
  };
}

/** Stores 食べる with any column replaced by `overrides`. */
export async function insertWord(
  library: Library,
  { wordbookIds = [], ...overrides }: Partial<Word> & { wordbookIds?: string[] } = {},
) {
  const row = {
    ...buildNewWordRow(buildNewWord(overrides), randomUUID(), library.clock.getTime()),
    ...overrides,
  };
  await library.database.insertInto('words').values(row).execute();
  await setWordbooksOfWord(library, row.id, wordbookIds);
  return row;
}

export async function insertWords(
  library: Library,
  words: Parameters<typeof insertWord>[1][] = TEST_WORDS,
) {
  const rows = [];
  for (const word of words) rows.push(await insertWord(library, word));
  return rows;
}
