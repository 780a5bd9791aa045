import { toRomaji } from 'wanakana';
import { memoizeByKey } from './cache';
import type { PartOfSpeech } from './headword';
import { foldKanaScript, normalizeWidth, replaceDashes } from './normalization';

/** Excludes っ and ん, whose spelling depends on the next mora. */
const MORA = /[ぁ-ぢつ-をゔ][ぁぃぅぇぉゃゅょ]?|[、。]/g;
/** The particle は, read "wa", in the fixed phrases that word lists contain. */
const PARTICLE_HA =
  /(こんにち|こんばん|じつ|また|あるい|もしく|[てで])は(?=$|[^ぁ-ゖー]|あり|ない|いけ|なら|また)/g;
const GLIDE_CONSONANTS: Record<string, string> = { い: 'y', う: 'w', く: 'kw', ぐ: 'gw' };
const MACRON_VOWELS: Record<string, string> = { a: 'ā', i: 'ī', u: 'ū', e: 'ē', o: 'ō' };

/** wanakana spells the morae of loanwords kana by kana (ふぉ as "fuo"), so they are joined here. */
const romanizeMora = memoizeByKey((mora: string) => {
  if (!/^.[ぁぃぅぇぉ]|^[てでゔ]./.test(mora)) return toRomaji(mora);
  const [base = '', small = ''] = mora;
  const baseRomaji = toRomaji(base);
  const smallRomaji = toRomaji(small);
  if (baseRomaji.endsWith(smallRomaji)) return `${baseRomaji}ー`;
  return (GLIDE_CONSONANTS[base] ?? baseRomaji.slice(0, -1)) + smallRomaji;
});

/** Spells `hiragana` in Hepburn, leaving long vowels as written: げーむ gives "geーmu". */
export function romanizeHiragana(hiragana: string): string {
  return hiragana
    .replace(PARTICLE_HA, '$1わ')
    .replace(MORA, romanizeMora)
    .replace(/[っん]/g, (kana, index: number, text: string) => {
      const next = text.charAt(index + 1);
      if (kana === 'ん') return /[aiueoy]/.test(next) ? "n'" : 'n';
      if (next === 'c') return 't';
      return /[b-df-hj-np-tv-z]/.test(next) ? next : '';
    });
}

/**
 * Returns Hepburn with macrons: パーティー gives "pātī". With `pos` verb1, a final う is the verb's
 * ending and not a long vowel: おもう gives "omou".
 */
export function formatRomaji(kana: string, pos?: PartOfSpeech): string {
  if (pos === 'verb1' && kana.endsWith('う')) return `${formatRomaji(kana.slice(0, -1))}u`;
  const hiragana = replaceDashes(foldKanaScript(normalizeWidth(kana)));
  return romanizeHiragana(hiragana.replace(/を/g, ' お ').replace(/、/g, '、 '))
    .replace(/[aiueo]ー+|aa|uu|ee|o[ou]/g, (vowels) => MACRON_VOWELS[vowels.charAt(0)] ?? vowels)
    .replace(/ー/g, '')
    .replace(/[\s・]+/g, ' ')
    .trim();
}
