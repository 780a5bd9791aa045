import type { Generated, GeneratedAlways, Kysely } from 'kysely';

import type { PracticeMode } from '../models/practice/practice-session';
import type { Word } from '../models/word/word';
import type { Wordbook } from '../models/wordbook/wordbook';

type SqliteBoolean = 0 | 1;

/** Keys derived from a word's text by `buildWordKeys`. */
export interface WordKeys {
  duplicateKey: string;
  kanaSortKey: string;
  searchText: string;
}

interface WordTable extends Word, WordKeys {
  /** The insertion order, which breaks ties in every sort. */
  sequence: Generated<number>;
  accuracy: GeneratedAlways<number | null>;
  posRank: GeneratedAlways<number>;
}

interface WordbookTable extends Omit<Wordbook, 'isTextbook'> {
  nameKey: string;
  isTextbook: SqliteBoolean;
}

interface WordbookWordTable {
  wordbookId: string;
  wordId: string;
}

interface PracticeSessionTable {
  id: string;
  mode: PracticeMode;
  /** JSON text. */
  filters: string;
  plannedCount: number;
  answeredCount: number;
  correctCount: number;
  startedAt: number;
  endedAt: number | null;
}

interface PracticeAnswerTable {
  /** The insertion order, which orders answers that have the same `at`. */
  sequence: Generated<number>;
  id: string;
  sessionId: string;
  /** Null once the word is deleted, so that statistics keep the answer. */
  wordId: string | null;
  correct: SqliteBoolean;
  answerText: string | null;
  at: number;
}

/** At most one row: the library as it was before the last restore. */
interface LibrarySnapshotTable {
  id: 1;
  createdAt: number;
  wordCount: number;
  /** A backup document, so that a schema migration does not have to rewrite it. */
  documentText: string;
}

export interface Tables {
  words: WordTable;
  wordbooks: WordbookTable;
  wordbookWords: WordbookWordTable;
  practiceSessions: PracticeSessionTable;
  practiceAnswers: PracticeAnswerTable;
  librarySnapshot: LibrarySnapshotTable;
}

export type Database = Kysely<Tables>;
