import { isPlainText } from './characters';
import { normalizeWidth } from './normalization';
import { listDistinctTexts } from './strings';

/** A bracketed part of width-normalized text. */
export const BRACKETED_PART = /[([【〔〈<{][^)\]】〕〉>}]*[)\]】〕〉>}]/g;
export const CIRCLED_NUMBER = /[⓪①-⑳]/g;

const ALTERNATIVE = new RegExp(`(?:${BRACKETED_PART.source}|[^/;])+`, 'g');

export function removeBracketedParts(text: string): string {
  return text.replace(BRACKETED_PART, '').trim();
}

/** A part with ~ is a usage context: すう[たばこを~] becomes たばこをすう. */
function includeBracketedParts(text: string): string {
  const context = text.match(BRACKETED_PART)?.find((part) => part.includes('~'));
  return context
    ? context.slice(1, -1).replace('~', () => removeBracketedParts(text))
    : text.replace(BRACKETED_PART, (part) => part.slice(1, -1)).trim();
}

function splitAlternatives(text: string): string[] {
  return normalizeWidth(text.replace(CIRCLED_NUMBER, '')).match(ALTERNATIVE) ?? [];
}

/** Lists each alternative without its optional parts: なん／なに gives なん and なに. */
export function listBaseVariants(text: string): string[] {
  if (isPlainText(text)) return [text];
  return listDistinctTexts(
    splitAlternatives(text).map(
      (alternative) => removeBracketedParts(alternative) || includeBracketedParts(alternative),
    ),
  );
}

export function getPrimaryVariant(text: string): string {
  return listBaseVariants(text)[0] ?? '';
}

/**
 * Expands textbook notation into width-normalized spellings: きれい［な］ gives きれい and きれいな.
 * Pitch accent numbers (あめ①) are removed, and ～ is kept as "~".
 */
export function listVariants(text: string): string[] {
  if (isPlainText(text)) return [text];
  return listDistinctTexts([
    ...listBaseVariants(text),
    ...splitAlternatives(text).map(includeBracketedParts),
  ]);
}
