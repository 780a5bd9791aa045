import { BACKUP_FORMAT_VERSION, type BackupDocument } from '@wakaba/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../../database/tables';
import { runInTransaction, type Library } from '../library';
import { WORD_COLUMNS } from '../word/word-rows';

/** Rows are converted on the JavaScript thread, so 100,000 answers are not read at once. */
const ROWS_PER_PAGE = 1000;

const INSERTION_ORDER = sql`rowid`;

type CollectionName = keyof BackupDocument & keyof Tables;

/** Returns the JSON text `,"name":[…]`, with one chunk per page of `query`. */
async function serializeCollection<Name extends CollectionName, Row>(
  name: Name,
  query: SelectQueryBuilder<Tables, Name, Row>,
  toRecord: (row: Row) => BackupDocument[Name][number],
): Promise<string[]> {
  const chunks = [`,"${name}":[`];
  for (let offset = 0; ; offset += ROWS_PER_PAGE) {
    const rows = (await query.limit(ROWS_PER_PAGE).offset(offset).execute()) as Row[];
    if (rows.length === 0) return [...chunks, ']'];
    const elements = JSON.stringify(rows.map(toRecord)).slice(1, -1);
    chunks.push(offset === 0 ? elements : `,${elements}`);
  }
}

async function serializeCollections(database: Database): Promise<string[]> {
  const words = database.selectFrom('words').select(WORD_COLUMNS).orderBy('sequence');
  const wordbooks = database
    .selectFrom('wordbooks')
    .select(['id', 'name', 'color', 'isTextbook', 'createdAt'])
    .orderBy(INSERTION_ORDER);
  const links = database
    .selectFrom('wordbookWords')
    .select(['wordbookId', 'wordId'])
    .orderBy('wordbookId')
    .orderBy('wordId');
  const sessions = database.selectFrom('practiceSessions').selectAll().orderBy(INSERTION_ORDER);
  const answers = database
    .selectFrom('practiceAnswers')
    .select(['id', 'sessionId', 'wordId', 'correct', 'answerText', 'at'])
    .orderBy('sequence');

  return [
    await serializeCollection('words', words, (row) => row),
    await serializeCollection('wordbooks', wordbooks, (row) => ({
      ...row,
      isTextbook: row.isTextbook === 1,
    })),
    await serializeCollection('wordbookWords', links, (row) => row),
    await serializeCollection('practiceSessions', sessions, (row) => row),
    await serializeCollection('practiceAnswers', answers, (row) => ({
      ...row,
      correct: row.correct === 1,
    })),
  ].flat();
}

/** Reads the library in one transaction. Joined, the chunks are the JSON of a backup document. */
export function serializeLibrary(library: Library, appVersion: string): Promise<string[]> {
  return runInTransaction(library, async ({ database }) => [
    `{"formatVersion":${BACKUP_FORMAT_VERSION},"appVersion":${JSON.stringify(appVersion)}`,
    ...(await serializeCollections(database)),
    '}',
  ]);
}
