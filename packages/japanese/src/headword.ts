export const PARTS_OF_SPEECH = [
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
] as const;

/** verb1 is godan (書く), verb2 is ichidan (食べる) and verb3 is irregular (する, 来る). */
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export type Spelling = { kana: string; kanji: string | null };

export type Headword = Spelling & { pos: PartOfSpeech };

export function listSpellings({ kana, kanji }: Spelling): string[] {
  return kanji ? [kana, kanji] : [kana];
}
