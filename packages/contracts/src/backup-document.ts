import { z } from 'zod';
import { backupVersionsSchema } from './backups';

export const BACKUP_FORMAT_VERSION = 1;

// These schemas share no enum or length limit with the app's forms: a backup must still restore
// after a later release has made a form stricter.

const wordSchema = z.object({
  id: z.string(),
  kana: z.string(),
  kanji: z.string().nullable(),
  meaning: z.string(),
  pos: z.enum([
    'noun',
    'verb1',
    'verb2',
    'verb3',
    'i-adj',
    'na-adj',
    'adverb',
    'particle',
    'expression',
    'other',
  ]),
  stars: z.literal([1, 2, 3, 4, 5]),
  note: z.string().nullable(),
  source: z.enum(['manual', 'search', 'textbook', 'csv']),
  sourceRef: z.string().nullable(),
  createdAt: z.int(),
  updatedAt: z.int(),
  correctCount: z.int(),
  attemptCount: z.int(),
  lastPracticedAt: z.int().nullable(),
  dueAt: z.int().nullable(),
  intervalDays: z.int(),
  stability: z.number().nullable(),
  difficulty: z.number().nullable(),
});

const wordbookSchema = z.object({
  id: z.string(),
  name: z.string(),
  color: z.enum(['blue', 'amber', 'rose', 'violet', 'green', 'teal']),
  isTextbook: z.boolean(),
  createdAt: z.int(),
});

const wordbookWordSchema = z.object({ wordbookId: z.string(), wordId: z.string() });

const practiceSessionSchema = z.object({
  id: z.string(),
  mode: z.enum(['A', 'B_zhToKana', 'B_kanaToZh', 'C']),
  /** Opaque JSON text. */
  filters: z.string(),
  plannedCount: z.int(),
  answeredCount: z.int(),
  correctCount: z.int(),
  startedAt: z.int(),
  endedAt: z.int().nullable(),
});

const practiceAnswerSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  wordId: z.string().nullable(),
  correct: z.boolean(),
  answerText: z.string().nullable(),
  at: z.int(),
});

/** Described in docs/backup-format.md. */
export const backupDocumentSchema = backupVersionsSchema.extend({
  words: z.array(wordSchema),
  wordbooks: z.array(wordbookSchema),
  wordbookWords: z.array(wordbookWordSchema),
  practiceSessions: z.array(practiceSessionSchema),
  practiceAnswers: z.array(practiceAnswerSchema),
});

export type BackupDocument = z.infer<typeof backupDocumentSchema>;
