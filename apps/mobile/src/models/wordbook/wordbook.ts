import { normalizeWidth } from '@wakaba/japanese';
import { z } from 'zod';

import type { AnswerCounts } from '../word/word';

export const WORDBOOK_COLORS = ['blue', 'amber', 'rose', 'violet', 'green', 'teal'] as const;
export type WordbookColor = (typeof WORDBOOK_COLORS)[number];

export const MAX_WORDBOOK_NAME_LENGTH = 30;

/** The names of the built-in views, in both interface languages. */
const RESERVED_NAMES = ['全部单词', '全部單字', '未分类', '未分類'];

/** Each is a translation key under `wordbook.errors`. */
export const wordbookErrorSchema = z.enum([
  'nameRequired',
  'nameTooLong',
  'nameReserved',
  'nameTaken',
]);
const errors = wordbookErrorSchema.enum;

/** Names are compared regardless of width and letter case: "Ｎ３" equals "n3". */
export function buildWordbookNameKey(name: string): string {
  return normalizeWidth(name.trim()).toLowerCase();
}

/** `takenNames` are the names of the other wordbooks. */
export function createWordbookInputSchema(takenNames: string[] = []) {
  const takenKeys = takenNames.map(buildWordbookNameKey);
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, errors.nameRequired)
      .refine((name) => Array.from(name).length <= MAX_WORDBOOK_NAME_LENGTH, errors.nameTooLong)
      .refine((name) => !RESERVED_NAMES.includes(buildWordbookNameKey(name)), errors.nameReserved)
      .refine((name) => !takenKeys.includes(buildWordbookNameKey(name)), errors.nameTaken),
    color: z.enum(WORDBOOK_COLORS),
  });
}
export type WordbookInput = z.infer<ReturnType<typeof createWordbookInputSchema>>;

/** Cycles through the colours, so that consecutive wordbooks differ. */
export function getDefaultWordbookColor(wordbookCount: number): WordbookColor {
  return WORDBOOK_COLORS[wordbookCount % WORDBOOK_COLORS.length] ?? WORDBOOK_COLORS[0];
}

export interface Wordbook extends WordbookInput {
  id: string;
  isTextbook: boolean;
  createdAt: number;
}

export interface WordbookSummary extends Wordbook {
  wordCount: number;
  masteredCount: number;
}

export interface WordbookDetail extends WordbookSummary, AnswerCounts {}

/** Everything on the Wordbooks tab. */
export interface WordbookOverview {
  wordCount: number;
  unfiledCount: number;
  wordbooks: WordbookSummary[];
}

export function calculateMasteredRatio({ masteredCount, wordCount }: WordbookSummary): number {
  return wordCount === 0 ? 0 : masteredCount / wordCount;
}
