import type { WordInput } from '../word/word';
import { DEFAULT_COLUMNS, mapHeaders, type ColumnMapping, type CsvField } from './csv-columns';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, type CsvFileError } from './csv-file';
import { readCsvTable, type CsvTable } from './csv-table';
import { parseWordRow, type InvalidRow, type WordRow } from './word-row-parser';

export interface CsvColumn {
  /** Empty when the column has no header. */
  header: string;
  /** The first text in the column, or empty when it has none. */
  sampleText: string;
  field: CsvField | null;
}

export interface WordCsvResult {
  /** When set, there are no rows. */
  fileError: CsvFileError | null;
  columns: CsvColumn[];
  /** Every data row, valid or not, in file order. */
  rows: WordRow[];
  /** The words of the valid rows, duplicates included. */
  words: WordInput[];
  errors: InvalidRow[];
  /** One for each valid row whose part of speech became `other` because it is unknown. */
  unknownPosLabels: string[];
  invalidStarsCount: number;
}

const EXCERPT_LENGTH = 40;

/** Shortens a cell to one line. A cell can hold megabytes, which a text view would lay out. */
export function formatExcerpt(cell: string | null | undefined): string {
  return cell?.slice(0, EXCERPT_LENGTH).replace(/\n/g, ' ') ?? '';
}

function countColumns({ headers, records }: CsvTable): number {
  return records.reduce((count, { cells }) => Math.max(count, cells.length), headers?.length ?? 0);
}

function findFileError(table: CsvTable): CsvFileError | null {
  if (table.isTruncated || table.records.length > MAX_ROW_COUNT) return 'tooManyRows';
  if (table.records.length === 0) return 'empty';
  const isTooWide = table.records.some(({ cells }) => cells.slice(MAX_COLUMN_COUNT).some(Boolean));
  return isTooWide ? 'tooManyColumns' : null;
}

function listColumns(table: CsvTable, columnMapping?: ColumnMapping): CsvColumn[] {
  const { headers, records } = table;
  const mapping = columnMapping ?? (headers ? mapHeaders(headers) : DEFAULT_COLUMNS);
  return Array.from({ length: Math.min(countColumns(table), MAX_COLUMN_COUNT) }, (_, index) => ({
    header: formatExcerpt(headers?.[index]),
    sampleText: formatExcerpt(records.find(({ cells }) => cells[index])?.cells[index]),
    field: mapping[index] ?? null,
  }));
}

/** Reads a word list. `columnMapping` replaces the mapping that the header or its absence gives. */
export function parseWordCsv(text: string, columnMapping?: ColumnMapping): WordCsvResult {
  const table = readCsvTable(text);
  const fileError = findFileError(table);
  const columns = listColumns(table, columnMapping);
  const layout = {
    mapping: columns.map((column) => column.field),
    delimiter: table.delimiter,
    headerCount: table.headers?.length ?? null,
  };
  const rows = fileError ? [] : table.records.map((record) => parseWordRow(record, layout));
  const validRows = rows.filter((row) => row.code === null);
  return {
    fileError,
    columns,
    rows,
    words: validRows.map((row) => row.word),
    errors: rows.filter((row) => row.code !== null),
    unknownPosLabels: validRows.flatMap((row) => row.unknownPosLabel ?? []),
    invalidStarsCount: validRows.filter((row) => row.hasInvalidStars).length,
  };
}
