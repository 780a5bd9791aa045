import type { Headword } from '@wakaba/japanese';

/** `meaning` and `exampleZh` are in Simplified Chinese. Imported entries have no example. */
export type Entry = Headword & { meaning: string; exampleJa?: string; exampleZh?: string };
