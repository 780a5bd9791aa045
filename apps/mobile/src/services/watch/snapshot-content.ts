import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';

import { i18n } from '../../i18n';
import type { Locale } from '../../models/settings/settings';
import type { SnapshotContent, WatchSnapshot } from '../../models/watch/watch-snapshot';
import { runInTransaction, type Library } from '../library';
import { countWords } from '../word/word-list';

function translateLabels(locale: Locale): WatchSnapshot['labels'] {
  const t = i18n.getFixedT(locale);
  return {
    allWords: t('wordbook.allWords'),
    wordbooks: t('wordbook.title'),
    noWords: t('word.list.emptyTitle'),
    noWordsHint: t('watch.noWordsHint'),
    stars: t('word.sortKeys.stars'),
    partsOfSpeech: t('word.pos', { returnObjects: true }),
  };
}

/** Newest first. The order of the phone's list could be by accuracy, which every answer changes. */
async function readWordsJson({ database }: Library): Promise<string> {
  const words = database
    .selectFrom('words')
    .select(['sequence as id', 'kana', 'kanji', 'meaning', 'pos', 'stars'])
    .orderBy('createdAt', 'desc')
    .orderBy('sequence');
  const { json } = await database
    .selectNoFrom(jsonArrayFrom(words).$castTo<string>().as('json'))
    .executeTakeFirstOrThrow();
  return json;
}

async function readWordbooks({ database }: Library): Promise<WatchSnapshot['wordbooks']> {
  const wordIds = sql<string>`(
    select json_group_array(sequence) from wordbookWords join words on words.id = wordId
    where wordbookId = wordbooks.id
  )`.as('wordIds');
  const rows = await database
    .selectFrom('wordbooks')
    .select(['id', 'name', 'color', wordIds])
    .orderBy('createdAt')
    .orderBy('nameKey')
    .execute();
  return rows.map((row) => ({ ...row, wordIds: JSON.parse(row.wordIds) }));
}

/** Reads what the watch shows. Notes and practice results are not part of it. */
export function readSnapshotContent(library: Library, locale: Locale): Promise<SnapshotContent> {
  return runInTransaction(library, async (transaction) => ({
    locale,
    labels: translateLabels(locale),
    wordbooks: await readWordbooks(transaction),
    wordsJson: await readWordsJson(transaction),
    wordCount: await countWords(transaction),
  }));
}
