import { Converter } from 'opencc-js/cn2t';
import { TRADITIONAL_OVERRIDES } from './traditional-overrides';

type TextConverter = (text: string) => string;

const SENSE_DELIMITER = '；';
const SYNONYM_DELIMITER = '，';

/**
 * The overrides bypass OpenCC. As a custom dictionary in its conversion chain, their output would
 * still pass through its Taiwan phrases, which turn 菜單 into 選單.
 */
function createConverter(): TextConverter {
  const convertWithOpenCc = Converter({ from: 'cn', to: 'twp' });
  const overrides = new Map(TRADITIONAL_OVERRIDES);
  const keysLongestFirst = [...overrides.keys()].sort((left, right) => right.length - left.length);
  // The capture group makes `split` return each matched key as a segment.
  const keyPattern = new RegExp(`(${keysLongestFirst.join('|')})`);
  return (text) =>
    text
      .split(keyPattern)
      .map((segment) => overrides.get(segment) ?? convertWithOpenCc(segment))
      .join('');
}

/** Merges synonyms that convert to one word, such as 西红柿，番茄. */
function mergeDuplicateSynonyms(text: string): string {
  return text
    .split(SENSE_DELIMITER)
    .map((sense) => [...new Set(sense.split(SYNONYM_DELIMITER))].join(SYNONYM_DELIMITER))
    .join(SENSE_DELIMITER);
}

let converter: TextConverter | undefined;

/** Converts Simplified Chinese to Traditional in Taiwan's wording: 出租车 becomes 計程車. */
export function convertToTraditional(text: string): string {
  converter ??= createConverter();
  const convertedText = converter(text);
  // A repetition in the source, as in 不，不，不是我, is intentional.
  const hasRepetition = mergeDuplicateSynonyms(text) !== text;
  return hasRepetition ? convertedText : mergeDuplicateSynonyms(convertedText);
}
