import { romanizeHiragana } from './hepburn';
import { normalizeKana } from './normalization';
import { convertRomajiToHiragana, isRomaji } from './romaji-input';

/** Keys use one initial letter per kana row, so that an unfinished syllable is a key's prefix. */
const KEY_SPELLINGS: Record<string, string> = {
  shi: 'si',
  sh: 'sy',
  chi: 'ti',
  ch: 'ty',
  tsu: 'tu',
  ji: 'zi',
  j: 'zy',
  di: 'zi',
  du: 'zu',
  fu: 'hu',
  f: 'hw',
  wo: 'o',
};
const UNFINISHED_SPELLINGS: Record<string, string> = {
  sh: 's',
  ch: 't',
  c: 't',
  ts: 't',
  j: 'z',
  f: 'h',
};
const HEPBURN_SPELLING = new RegExp(Object.keys(KEY_SPELLINGS).join('|'), 'g');
const UNFINISHED_SPELLING = new RegExp(`(?:${Object.keys(UNFINISHED_SPELLINGS).join('|')})$`);

/**
 * Returns romaji without the distinctions on which spellings disagree, such as vowel length and
 * "n" against "nn": アパート gives "apato" and しんぶん gives "sinbun".
 */
export function buildRomajiKey(kana: string): string {
  return romanizeHiragana(normalizeKana(kana))
    .replace(/[^a-z0-9]+/g, '')
    .replace(HEPBURN_SPELLING, (spelling) => KEY_SPELLINGS[spelling] ?? spelling)
    .replace(/([aiuen])\1+|(o)[ou]+/g, '$1$2');
}

/**
 * Returns the `buildRomajiKey` of the kana that `query` spells, or a prefix of it when the last
 * syllable is unfinished ("tosh"). Returns null when `query` is not romaji.
 */
export function buildQueryRomajiKey(query: string): string | null {
  if (!isRomaji(query)) return null;
  const kana = convertRomajiToHiragana(query.trim()).replace(
    UNFINISHED_SPELLING,
    (spelling) => UNFINISHED_SPELLINGS[spelling] ?? spelling,
  );
  return buildRomajiKey(kana) || null;
}
