import { PUNCTUATION_CLASS } from './characters';
import type { Spelling } from './headword';
import { foldKanaScript, normalizeAsciiWidth } from './normalization';

type FuriganaSegment = { text: string; reading: string | null };

/** Characters that appear in the reading as written. The ヶ of 一ヶ月 does not. */
const LITERAL_CLASS = `ぁ-ゔァ-ヴー〜～！？（）［］／/${PUNCTUATION_CLASS}`;
const LITERAL = new RegExp(`[${LITERAL_CLASS}]`);
const RUN = new RegExp(`[${LITERAL_CLASS}]+|[^${LITERAL_CLASS}]+`, 'g');
const FINAL_PUNCTUATION = /[。！？!?]*$/;

function foldText(text: string): string {
  return foldKanaScript(normalizeAsciiWidth(text));
}

function reverseText(text: string): string {
  return [...text].reverse().join('');
}

/** Returns each run's length within `reading`, giving each kanji run the shortest that fits. */
function measureRuns(runs: string[], reading: string): number[] | null {
  const lengths: number[] = [];
  let start = 0;
  for (const [index, run] of runs.entries()) {
    const nextRun = runs[index + 1] ?? '';
    let end: number;
    if (LITERAL.test(run)) end = reading.startsWith(run, start) ? start + run.length : -1;
    else if (index >= runs.length - 2) end = reading.length - nextRun.length;
    else end = reading.indexOf(nextRun, start + 1);

    if (end <= start) return null;
    lengths.push(end - start);
    start = end;
  }
  return start === reading.length ? lengths : null;
}

/** Returns null when the spellings do not align, or align in more than one way (物の怪, もののけ). */
function alignRuns(kanji: string, kana: string): FuriganaSegment[] | null {
  const runs = kanji.match(RUN) ?? [];
  const foldedRuns = runs.map(foldText);
  const foldedKana = foldText(kana);
  const lengths = measureRuns(foldedRuns, foldedKana);
  const lengthsFromEnd = measureRuns(
    foldedRuns.map(reverseText).reverse(),
    reverseText(foldedKana),
  );
  if (!lengths || lengths.join() !== lengthsFromEnd?.reverse().join()) return null;

  let start = 0;
  return runs.map((text, index) => {
    const reading = kana.slice(start, start + (lengths[index] ?? 0));
    start += reading.length;
    return { text, reading: foldText(reading) === foldText(text) ? null : reading };
  });
}

/** Splits 乗り換える into 乗(の) り 換(か) える. Where that fails, the kana covers the whole word. */
export function alignFurigana({ kana, kanji }: Spelling): FuriganaSegment[] {
  if (!kanji || kanji === kana) return [{ text: kana, reading: null }];

  // Often only one spelling of a phrase has its final punctuation: お元気ですか。 and おげんきですか.
  const punctuatedKana = kana.replace(FINAL_PUNCTUATION, FINAL_PUNCTUATION.exec(kanji)?.[0] ?? '');
  return alignRuns(kanji, punctuatedKana) ?? [{ text: kanji, reading: kana }];
}
