import { PARTS_OF_SPEECH } from '@wakaba/japanese';
import { z } from 'zod';

import { LOCALES } from '../settings/settings';
import { STAR_LEVELS } from '../word/word';
import { WORDBOOK_COLORS } from '../wordbook/wordbook';

/** Increase it, here and in Snapshot.swift, when the watch can no longer read the format. */
const SNAPSHOT_VERSION = 1;

/** The file that the phone sends. targets/watch/Snapshot.swift decodes the same fields. */
export const watchSnapshotSchema = z.strictObject({
  version: z.literal(SNAPSHOT_VERSION),
  /** The watch ignores a snapshot whose `sequence` is not above that of the one it has. */
  sequence: z.int(),
  locale: z.enum(LOCALES),
  labels: z.strictObject({
    allWords: z.string(),
    wordbooks: z.string(),
    noWords: z.string(),
    noWordsHint: z.string(),
    stars: z.string(),
    partsOfSpeech: z.record(z.enum(PARTS_OF_SPEECH), z.string()),
  }),
  wordbooks: z.array(
    z.strictObject({
      id: z.string(),
      name: z.string(),
      color: z.enum(WORDBOOK_COLORS),
      wordIds: z.array(z.int()),
    }),
  ),
  words: z.array(
    z.strictObject({
      /** The word's row id, which is far shorter than its UUID. */
      id: z.int(),
      kana: z.string(),
      kanji: z.string().nullable(),
      meaning: z.string(),
      pos: z.enum(PARTS_OF_SPEECH),
      stars: z.literal(STAR_LEVELS),
    }),
  ),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;

export interface SnapshotContent extends Pick<WatchSnapshot, 'locale' | 'labels' | 'wordbooks'> {
  /** The `words` field as SQLite serialized it, so that JavaScript never parses 10,000 rows. */
  wordsJson: string;
  wordCount: number;
}

export function serializeSnapshot(content: SnapshotContent, sequence: number): string {
  const jsonByField: Record<keyof WatchSnapshot, string> = {
    version: JSON.stringify(SNAPSHOT_VERSION),
    sequence: JSON.stringify(sequence),
    locale: JSON.stringify(content.locale),
    labels: JSON.stringify(content.labels),
    wordbooks: JSON.stringify(content.wordbooks),
    words: content.wordsJson,
  };
  const members = Object.entries(jsonByField).map(([field, json]) => `"${field}":${json}`);
  return `{${members.join(',')}}`;
}
