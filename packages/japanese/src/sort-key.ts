import { memoizeByKey } from './cache';
import { removePunctuation } from './characters';
import { normalizeKana } from './normalization';
import { getPrimaryVariant } from './notation';

type Weights = { base: string; voicing: string; size: string };

const SMALL_KANA = 'ぁぃぅぇぉゕゖっゃゅょゎ';
const LARGE_KANA = 'あいうえおかけつやゆよわ';
const VOWEL_ROWS = [
  'あかさたなはまやらわ',
  'いきしちにひみりゐ',
  'うくすつぬふむゆる',
  'えけせてねへめれゑ',
  'おこそとのほもよろを',
];
const VOICING_WEIGHTS: Record<string, string> = { '\u3099': '1', '\u309a': '2' };
const SIZE_WEIGHTS = { longVowelMark: '0', small: '1', iterationMark: '2', large: '3' };
/** Sorts below every base weight, so that かき precedes かきかた. */
const LEVEL_SEPARATOR = ' ';

const getCharacterWeights = memoizeByKey((character: string): Weights => {
  const [unvoiced = character, voicingMark = ''] = character.normalize('NFD');
  const enlarged = LARGE_KANA[SMALL_KANA.indexOf(unvoiced)];
  return {
    base: enlarged ?? unvoiced,
    voicing: VOICING_WEIGHTS[voicingMark] ?? '0',
    size: enlarged ? SIZE_WEIGHTS.small : SIZE_WEIGHTS.large,
  };
});

function getWeights(character: string, previousBase: string): Weights {
  const weights = getCharacterWeights(character);
  if (weights.base === 'ー') {
    const vowel = VOWEL_ROWS.find((row) => row.includes(previousBase))?.[0];
    return { ...weights, base: vowel ?? '-', size: SIZE_WEIGHTS.longVowelMark };
  }
  if (weights.base === 'ゝ') {
    return { ...weights, base: previousBase, size: SIZE_WEIGHTS.iterationMark };
  }
  return weights;
}

/**
 * Returns a key whose binary order is gojūon order. As in a dictionary, the plain syllables decide
 * first (コーヒー as こおひい), then voicing (はは, ばば, パパ), then size (びょういん, びよういん).
 */
export function buildSortKey(kana: string): string {
  let bases = '';
  let voicings = '';
  let sizes = '';
  let previousBase = '-';
  for (const character of removePunctuation(normalizeKana(getPrimaryVariant(kana)))) {
    const { base, voicing, size } = getWeights(character, previousBase);
    bases += base;
    voicings += voicing;
    sizes += size;
    previousBase = base;
  }
  return bases + LEVEL_SEPARATOR + voicings + sizes;
}
