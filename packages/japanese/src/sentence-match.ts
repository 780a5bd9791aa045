import { containsKanji, splitAtPunctuation } from './characters';
import type { Headword, PartOfSpeech } from './headword';
import { foldKanaScript, normalizeAsciiWidth } from './normalization';
import { listVariants } from './notation';
import { listSurfaceForms, type SurfaceForm } from './surface-forms';

/** UTF-16 indexes, as `String.prototype.slice` takes them. */
export type TextRange = { start: number; end: number };

function selectLongestRange(ranges: (TextRange | null)[]): TextRange | null {
  const sortedRanges = ranges
    .filter((range) => range !== null)
    .sort(
      (left, right) =>
        right.end - right.start - (left.end - left.start) || left.start - right.start,
    );
  return sortedRanges[0] ?? null;
}

/** Rejects a single kana (the い of いる) and a kanji inside a compound (来年, 意見). */
function isPlausibleStem(sentence: string, { start, end }: TextRange): boolean {
  if (!containsKanji(sentence.charAt(end - 1))) return end - start > 1;
  return !containsKanji(sentence.charAt(start - 1) + sentence.charAt(end));
}

function findForm(form: SurfaceForm, sentence: string, fromIndex: number): TextRange | null {
  const start = sentence.indexOf(form.text, fromIndex);
  if (start === -1) return null;
  const range = { start, end: start + form.text.length };
  return !form.isBareStem || isPlausibleStem(sentence, range)
    ? range
    : findForm(form, sentence, start + 1);
}

/** The segments of a pattern (あまり~ない) must occur in order, and only the last one inflects. */
function findVariant(variant: string, pos: PartOfSpeech, sentence: string): TextRange | null {
  const segments = splitAtPunctuation(variant);
  const lastSegment = segments.pop();
  if (lastSegment === undefined) return null;

  let start: number | undefined;
  let fromIndex = variant.startsWith('~') ? 1 : 0;
  for (const segment of segments) {
    const index = sentence.indexOf(segment, fromIndex);
    if (index === -1) return null;
    start ??= index;
    fromIndex = index + segment.length;
  }

  // Suffixes that inflect (～すぎる, ～やすい) are usually filed under "other".
  const inflectingPos = pos === 'other' && variant.includes('~') ? 'expression' : pos;
  const forms = listSurfaceForms(lastSegment, inflectingPos);
  const range = selectLongestRange(forms.map((form) => findForm(form, sentence, fromIndex)));
  return range && { start: start ?? range.start, end: range.end };
}

function findSpelling(spelling: string, pos: PartOfSpeech, sentence: string): TextRange | null {
  return selectLongestRange(
    listVariants(spelling).map((variant) => findVariant(variant, pos, sentence)),
  );
}

/**
 * Finds the longest form of the word, with its inflected ending: 食べました in
 * もう昼ご飯を食べましたか. The kanji is tried first, then the kana, then the kana in either script.
 */
export function findWordInSentence(
  { kana, kanji, pos }: Headword,
  sentence: string,
): TextRange | null {
  const text = normalizeAsciiWidth(sentence);
  return (
    findSpelling(kanji ?? '', pos, text) ??
    findSpelling(kana, pos, text) ??
    findSpelling(foldKanaScript(kana), pos, foldKanaScript(text))
  );
}
