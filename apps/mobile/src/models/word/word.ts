import { containsKanji, isKanaText, PARTS_OF_SPEECH, type Spelling } from '@wakaba/japanese';
import { z } from 'zod';

export const STAR_LEVELS = [1, 2, 3, 4, 5] as const;
export type Stars = (typeof STAR_LEVELS)[number];
export const DEFAULT_STARS: Stars = 3;

export const MAX_FIELD_LENGTHS = { kana: 100, kanji: 100, meaning: 500, note: 2000 } as const;

type WordSource = 'manual' | 'search' | 'textbook' | 'csv';

/** The messages of `wordInputSchema`. Each is a translation key under `word.errors`. */
export const wordErrorSchema = z.enum([
  'kanaRequired',
  'kanaTooLong',
  'kanaContainsKanji',
  'kanaInvalid',
  'kanjiTooLong',
  'meaningRequired',
  'meaningTooLong',
  'noteTooLong',
]);
export type WordError = z.infer<typeof wordErrorSchema>;
const errors = wordErrorSchema.enum;

function createOptionalTextSchema(maxLength: number, error: WordError) {
  return z
    .string()
    .trim()
    .max(maxLength, error)
    .transform((text) => text || null);
}

/** Validates typed or imported text. A blank `kanji` or `note` becomes null. */
export const wordInputSchema = z.object({
  kana: z
    .string()
    .trim()
    .min(1, { error: errors.kanaRequired, abort: true })
    .max(MAX_FIELD_LENGTHS.kana, { error: errors.kanaTooLong, abort: true })
    .refine((kana) => !containsKanji(kana), { error: errors.kanaContainsKanji, abort: true })
    .refine(isKanaText, errors.kanaInvalid),
  kanji: createOptionalTextSchema(MAX_FIELD_LENGTHS.kanji, errors.kanjiTooLong),
  meaning: z
    .string()
    .trim()
    .min(1, errors.meaningRequired)
    .max(MAX_FIELD_LENGTHS.meaning, errors.meaningTooLong),
  pos: z.enum(PARTS_OF_SPEECH),
  stars: z.literal(STAR_LEVELS),
  note: createOptionalTextSchema(MAX_FIELD_LENGTHS.note, errors.noteTooLong),
});
export type WordInput = z.output<typeof wordInputSchema>;

export interface WordOrigin {
  source: WordSource;
  /** The dictionary entry key, textbook word id or CSV file name that the word came from. */
  sourceRef: string | null;
}

export type NewWord = WordInput & WordOrigin;

/** Values that prefill Add Word. */
export type WordDraft = Partial<Omit<NewWord, 'stars' | 'note'>>;

export interface AnswerCounts {
  correctCount: number;
  attemptCount: number;
}

/** FSRS state. Until the first answer `intervalDays` is 0 and the other fields are null. */
export interface ReviewState {
  dueAt: number | null;
  intervalDays: number;
  stability: number | null;
  difficulty: number | null;
  lastPracticedAt: number | null;
}

/** A word counts as mastered when `intervalDays` is at least this. */
export const MASTERED_INTERVAL_DAYS = 21;

/** Here and in every other model, a field named `…At` is in epoch milliseconds. */
export interface Word extends NewWord, AnswerCounts, ReviewState {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** Returns the word as it is normally written: 食べる, or コンビニ when it has no kanji. */
export function getWrittenForm({ kana, kanji }: Spelling): string {
  return kanji ?? kana;
}
