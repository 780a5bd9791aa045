import type { Headword } from '@wakaba/japanese';

/** `meaning` and `exampleZh` are in Simplified Chinese. Imported entries have no example. */
export type Entry = Headword & {
  meaning: string;
  exampleJa?: string;
  exampleZh?: string;
  /** Spellings that match the entry but are never returned: 綺麗 for きれい. */
  alternativeSpellings?: string[];
};
