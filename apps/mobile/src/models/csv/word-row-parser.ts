import {
  DEFAULT_STARS,
  wordErrorSchema,
  wordInputSchema,
  type WordError,
  type WordInput,
} from '../word/word';
import { readVerbatimKana, unescapeCell } from './cell-escape';
import type { CsvField } from './csv-columns';
import type { CsvRecord } from './csv-records';
import { hasLostCharacters } from './lost-characters';
import { parsePartOfSpeech } from './pos-labels';
import { findStructureError, type RowLayout, type StructureError } from './row-structure';
import { parseStars } from './star-labels';
import { resolveWordText, type WordText } from './word-text';

export type RowErrorCode =
  WordError | StructureError | 'unclosedQuote' | 'lostCharacters' | 'formulaError';

interface ValidRow {
  rowNumber: number;
  code: null;
  word: WordInput;
  /** The cell's text, when it names no known part of speech. */
  unknownPosLabel: string | null;
  hasInvalidStars: boolean;
}

export interface InvalidRow {
  rowNumber: number;
  code: RowErrorCode;
  /** What was read, for the preview. */
  word: WordText;
}

export type WordRow = ValidRow | InvalidRow;

/** What a spreadsheet saves for a failed formula, which includes a typed -さん. */
const FORMULA_ERROR = /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)$/;
/** A zero-width space, or a control character other than tab and line feed. */
const INVISIBLE_CHARACTER = /\u200b|[^\t\n -\uffff]/g;

function findTextError(text: WordText): RowErrorCode | null {
  const { kana, kanji, meaning } = text;
  if ([kana, kanji, meaning].some((cell) => FORMULA_ERROR.test(cell))) return 'formulaError';
  return hasLostCharacters(text) ? 'lostCharacters' : null;
}

export function parseWordRow(record: CsvRecord, layout: RowLayout): WordRow {
  const { rowNumber, cells } = record;
  const getRawCell = (field: CsvField) => cells[layout.mapping.indexOf(field)] ?? '';
  const verbatimKana = readVerbatimKana(getRawCell('kana'));
  const getCell = (field: CsvField) =>
    verbatimKana === null ? getRawCell(field).replace(INVISIBLE_CHARACTER, '') : getRawCell(field);

  let text = {
    kana: verbatimKana ?? getCell('kana'),
    kanji: unescapeCell(getCell('kanji')),
    meaning: unescapeCell(getCell('meaning')),
    note: unescapeCell(getCell('note')),
  };
  if (record.hasUnclosedQuote) return { rowNumber, code: 'unclosedQuote', word: text };
  if (verbatimKana === null) {
    text = resolveWordText(text, unescapeCell(getCell('word')));
    const code = findStructureError(cells, layout) ?? findTextError(text);
    if (code) return { rowNumber, code, word: text };
  }

  const pos = getCell('pos') === '' ? 'other' : parsePartOfSpeech(getCell('pos'));
  const stars = getCell('stars') === '' ? DEFAULT_STARS : parseStars(getCell('stars'));
  const { data: word, error } = wordInputSchema.safeParse({
    ...text,
    pos: pos ?? 'other',
    stars: stars ?? DEFAULT_STARS,
  });
  if (error) {
    return { rowNumber, code: wordErrorSchema.parse(error.issues[0]?.message), word: text };
  }
  const unknownPosLabel = pos ? null : getCell('pos');
  return { rowNumber, code: null, word, unknownPosLabel, hasInvalidStars: !stars };
}
