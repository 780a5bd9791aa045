import { PARTS_OF_SPEECH } from '@wakaba/japanese';
import { z } from 'zod';
import { MAX_EXAMPLE_COUNT, MAX_QUERY_LENGTH, MAX_SEARCH_HIT_COUNT } from './limits';

const MAX_ENTRY_KEY_LENGTH = 500;

/** PostgreSQL text cannot hold a NUL. */
const queryTextSchema = z
  .string()
  .trim()
  .min(1)
  .refine((text) => !text.includes('\0'), 'Expected no NUL character');

/** `GET /dict/search`. */
export const searchQuerySchema = z.object({ q: queryTextSchema.max(MAX_QUERY_LENGTH) });

const dictionaryHitSchema = z.object({
  kana: z.string(),
  kanji: z.string().nullable(),
  meaning: z.string(),
  pos: z.enum(PARTS_OF_SPEECH),
});

export const searchResponseSchema = z.array(dictionaryHitSchema).max(MAX_SEARCH_HIT_COUNT);

/** `GET /dict/examples`. `wordId` is the result of `buildEntryKey`, not the id of a local word. */
export const examplesQuerySchema = z.object({ wordId: queryTextSchema.max(MAX_ENTRY_KEY_LENGTH) });

const exampleSentenceSchema = z.object({ ja: z.string(), zh: z.string() });

export const examplesResponseSchema = z.array(exampleSentenceSchema).max(MAX_EXAMPLE_COUNT);

export type DictionaryHit = z.infer<typeof dictionaryHitSchema>;
export type ExampleSentence = z.infer<typeof exampleSentenceSchema>;
