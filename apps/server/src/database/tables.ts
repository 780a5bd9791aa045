import type { PartOfSpeech } from '@wakaba/japanese';
import type { Generated } from 'kysely';

/** Names are snake_case in SQL. `rate_limits` is absent because only its library queries it. */
export type Tables = {
  users: { id: Generated<string>; email: string; createdAt: Generated<Date> };
  signInCodes: {
    email: string;
    codeHash: Buffer;
    salt: Buffer;
    attemptCount: number;
    expiresAt: Date;
  };
  tokens: { tokenHash: string; userId: string; expiresAt: Date };
  /** One row per file in the backup directory, inserted before the file is written. */
  backupFiles: { id: Generated<string>; createdAt: Generated<Date> };
  backups: {
    id: Generated<string>;
    userId: string;
    fileId: string;
    idempotencyKey: string | null;
    wordCount: number;
    appVersion: string;
    createdAt: Generated<Date>;
  };
  dictionaryEntries: {
    id: Generated<number>;
    entryKey: string;
    source: 'built-in' | 'imported';
    /** Lower is more common. */
    rank: number;
    kana: string;
    kanji: string | null;
    alternativeSpellings: Generated<string[]>;
    pos: PartOfSpeech;
    meaning: string;
    exampleJa: string | null;
    exampleZh: string | null;
  };
  /** The search index; see dictionary/fragments.ts. `rank` repeats the entry's. */
  dictionaryFragments: { fragment: string; matchClass: number; rank: number; entryId: number };
  /** At most one row, which identifies the built-in entries that are loaded. */
  dictionaryVersion: { checksum: string };
};
