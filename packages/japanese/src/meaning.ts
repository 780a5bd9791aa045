import { isPlainText, KANJI_CLASS } from './characters';
import { normalizeSearchText } from './normalization';
import { BRACKETED_PART, CIRCLED_NUMBER } from './notation';
import { listDistinctTexts } from './strings';

const SENSE = new RegExp(`(?:${BRACKETED_PART.source}|[^,;/|、。!?])+`, 'g');
const SPACE_BETWEEN_HANZI = new RegExp(`([${KANJI_CLASS}]) (?=[${KANJI_CLASS}])`, 'g');

/**
 * Returns the senses of `meaning` as comparison keys, not for display. 很，非常 has two senses,
 * and 穿（鞋、裤子） has one.
 */
export function splitMeaning(meaning: string): string[] {
  if (isPlainText(meaning)) return [normalizeSearchText(meaning)];
  const separated = meaning.replace(CIRCLED_NUMBER, ';').replace(/\n/g, ';');
  const senses = normalizeSearchText(separated).replace(SPACE_BETWEEN_HANZI, '$1;').match(SENSE);
  return listDistinctTexts((senses ?? []).map((sense) => sense.trim()));
}
