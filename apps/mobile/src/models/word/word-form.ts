import { z } from 'zod';

import { DEFAULT_STARS, wordInputSchema, type WordDraft, type WordInput } from './word';

export const wordFormSchema = wordInputSchema.extend({ wordbookIds: z.array(z.string()) });
export type WordFormValues = z.input<typeof wordFormSchema>;
export type WordFormOutput = z.output<typeof wordFormSchema>;

export function buildWordFormValues(
  word: Partial<WordInput>,
  wordbookIds: string[],
): WordFormValues {
  return {
    kana: word.kana ?? '',
    kanji: word.kanji ?? '',
    meaning: word.meaning ?? '',
    pos: word.pos ?? 'noun',
    stars: word.stars ?? DEFAULT_STARS,
    note: word.note ?? '',
    wordbookIds,
  };
}

/** Replaces the fields that `draft` has. Stars, note and wordbooks stay as they are. */
export function applyWordDraft(values: WordFormValues, draft: WordDraft): WordFormValues {
  return buildWordFormValues({ ...values, ...draft }, values.wordbookIds);
}
