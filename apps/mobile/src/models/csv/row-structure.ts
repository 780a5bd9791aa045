import { isKanaText } from '@wakaba/japanese';

import { DEFAULT_COLUMNS, type ColumnMapping } from './csv-columns';
import { parsePartOfSpeech } from './pos-labels';

export interface RowLayout {
  mapping: ColumnMapping;
  delimiter: string;
  /** Null when the file has no header. */
  headerCount: number | null;
}

export type StructureError = 'mergedRows' | 'extraCells' | 'singleColumn';

/** Two stray quotes on different lines are valid CSV, and turn the rows between into one cell. */
function hasMergedRows(cells: string[], { delimiter }: RowLayout): boolean {
  if (!cells.some((cell) => cell.includes('\n'))) return false;
  const [firstLine = [], ...laterLines] = cells
    .join(delimiter)
    .split('\n')
    .map((line) => line.split(delimiter));
  const kanaIndex = firstLine.findIndex(isKanaText);
  return (
    firstLine.length > 1 &&
    laterLines.some((line) => line.length === firstLine.length && isKanaText(line[kanaIndex] ?? ''))
  );
}

/** An unquoted delimiter inside a cell pushes the later cells one column to the right. */
function hasExtraCells(cells: string[], { mapping, headerCount }: RowLayout): boolean {
  const expectedCount = headerCount ?? DEFAULT_COLUMNS.length;
  if (cells.length <= expectedCount) return false;

  const hasUnmappedText = cells.some(
    (cell, index) => index >= expectedCount && cell !== '' && !mapping[index],
  );
  if (headerCount !== null && hasUnmappedText) return true;

  const posIndex = mapping.indexOf('pos');
  if (posIndex === -1) return false;
  const [pos, nextPos] = cells.slice(posIndex, posIndex + 2).map(parsePartOfSpeech);
  return !pos && Boolean(nextPos);
}

export function findStructureError(cells: string[], layout: RowLayout): StructureError | null {
  if (layout.mapping.length === 1) return 'singleColumn';
  if (hasMergedRows(cells, layout)) return 'mergedRows';
  return hasExtraCells(cells, layout) ? 'extraCells' : null;
}
