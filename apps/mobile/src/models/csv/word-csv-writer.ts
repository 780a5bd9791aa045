import Papa from 'papaparse';

import type { WordInput } from '../word/word';
import { escapeCell, markVerbatim } from './cell-escape';
import { DEFAULT_COLUMNS } from './csv-columns';
import { parseWordRow } from './word-row-parser';

const BYTE_ORDER_MARK = '\ufeff';
const LAYOUT = { mapping: DEFAULT_COLUMNS, delimiter: ',', headerCount: DEFAULT_COLUMNS.length };

function isImportedUnchanged(cells: string[], word: WordInput): boolean {
  const isCommentLine = word.kana.startsWith('#');
  const row = parseWordRow({ rowNumber: 1, cells, hasUnclosedQuote: false }, LAYOUT);
  if (isCommentLine || row.code !== null) return false;
  return DEFAULT_COLUMNS.every((field) => row.word[field] === word[field]);
}

/** A word that import would correct, such as one with the kana あめ①, is marked as verbatim. */
function formatRow(word: WordInput): string[] {
  const cells = DEFAULT_COLUMNS.map((field) => escapeCell(String(word[field] ?? '')));
  return isImportedUnchanged(cells, word) ? cells : [markVerbatim(word.kana), ...cells.slice(1)];
}

/** `headers` name `DEFAULT_COLUMNS`. Without the byte order mark Excel does not assume UTF-8. */
export function formatWordCsv(
  words: readonly WordInput[],
  headers: readonly string[] = DEFAULT_COLUMNS,
): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([headers, ...words.map(formatRow)])}\r\n`;
}

/** Replaces the characters that a path or URI reserves: "N3/N2" gives "N3_N2.csv". */
export function buildCsvFileName(title: string): string {
  return `${title.replace(/^\.|[\\/:*?"<>|%#^`[\]{}]|[^\S ]/g, '_')}.csv`;
}
