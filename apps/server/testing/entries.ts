import { parseEntryKey } from '@wakaba/contracts';
import type { PartOfSpeech } from '@wakaba/japanese';
import type { Entry } from '../src/dictionary/entry';

export function buildEntry(
  entryKey: string,
  pos: PartOfSpeech = 'noun',
  meaning = '释义',
  exampleJa?: string,
  exampleZh = exampleJa && '译文',
): Entry {
  const spelling = parseEntryKey(entryKey);
  if (!spelling) throw new Error(`entryKey must be kana|kanji, received ${entryKey}`);
  return { ...spelling, pos, meaning, exampleJa, exampleZh };
}

/** Returns one line of wiktextract JSONL. */
export function buildWiktionaryLine(word: string, gloss: string, overrides: object = {}): string {
  const record = { word, lang_code: 'ja', pos: 'noun', senses: [{ glosses: [gloss] }] };
  return JSON.stringify({ ...record, ...overrides });
}
