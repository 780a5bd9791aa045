// Bodies of regular expression character classes.
const KANA_CLASS = 'ぁ-ゖァ-ヺｦ-ｯｱ-ﾝ';
export const KANJI_CLASS = '々\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff';
/** Spaces and punctuation after width normalization, except "/", which separates alternatives. */
export const PUNCTUATION_CLASS = '\\s!-.:-@\\[-`{-~·\\u2010-\\u2027、。〈-】〔〕・';

const KANA = new RegExp(`[${KANA_CLASS}]`);
const KANJI = new RegExp(`[${KANJI_CLASS}\\u{20000}-\\u{3ffff}]`, 'u');
const PLAIN_TEXT = /^[ぁ-ゖァ-ヺー\u4e00-\u9fff]+$/;
const PUNCTUATION = new RegExp(`[${PUNCTUATION_CLASS}]+`, 'g');

export function containsKanji(text: string): boolean {
  return KANJI.test(text);
}

/** Accepts any text with kana and no kanji, since textbooks print Tシャツ and きれい［な］. */
export function isKanaText(text: string): boolean {
  return KANA.test(text) && !containsKanji(text);
}

/** True for only full-width kana and common kanji. Most words are, and take a fast path. */
export function isPlainText(text: string): boolean {
  return PLAIN_TEXT.test(text);
}

export function removePunctuation(text: string): string {
  return text.replace(PUNCTUATION, '');
}

export function splitAtPunctuation(text: string): string[] {
  return text.split(PUNCTUATION).filter((segment) => segment !== '');
}
