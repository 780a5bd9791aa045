import { containsKanji, isKanaText } from '@wakaba/japanese';

import {
  COLUMNS_DIRECTIVE,
  findAnkiSeparator,
  HTML_DIRECTIVE,
  isAnkiDirective,
  removeAnkiMarkup,
} from './anki-export';
import { isHeaderRow } from './csv-columns';
import { MAX_ROW_COUNT } from './csv-file';
import { readCsvRecords, type CsvRecord } from './csv-records';

export interface CsvTable {
  delimiter: string;
  /** Null when the file has no header. */
  headers: string[] | null;
  /** The data rows. */
  records: CsvRecord[];
  /** True when reading stopped at `MAX_RECORD_COUNT`. */
  isTruncated: boolean;
}

const DELIMITERS = [',', '\t', ';'];
/** The number of leading records in which the delimiter and the header are looked for. */
const SAMPLE_RECORD_COUNT = 20;
const SAMPLE_TEXT_LENGTH = 50_000;
/** Leaves room for titles, and for a header repeated before every data row. */
const MAX_RECORD_COUNT = 2 * (MAX_ROW_COUNT + SAMPLE_RECORD_COUNT);

/** Returns the leading rows that `delimiter` splits into several cells. */
function readSampleRows(text: string, delimiter: string): string[][] {
  return readCsvRecords(text.slice(0, SAMPLE_TEXT_LENGTH), delimiter, SAMPLE_RECORD_COUNT)
    .map((record) => record.cells)
    .filter((cells) => cells.length > 1);
}

/**
 * Picks the delimiter that yields a header, then the one that splits the most rows, then the one
 * that comes first in them. papaparse's own guess fails on a title row and on ragged rows.
 */
function findDelimiter(text: string): string {
  // A spreadsheet that saves an Anki export again keeps the directive and changes the delimiter.
  const ankiSeparator = findAnkiSeparator(text);
  if (ankiSeparator && readSampleRows(text, ankiSeparator).length > 0) return ankiSeparator;

  const candidates = DELIMITERS.map((delimiter) => {
    const rows = readSampleRows(text, delimiter);
    return {
      delimiter,
      score: rows.some(isHeaderRow) ? SAMPLE_RECORD_COUNT + 1 : rows.length,
      firstColumnLength: rows.map((cells) => cells[0]).join('').length,
    };
  });
  candidates.sort(
    (first, second) =>
      second.score - first.score || first.firstColumnLength - second.firstColumnLength,
  );
  return candidates[0]?.delimiter ?? ',';
}

/** Sorting a sheet can move its header below some words, which must not be taken for titles. */
function isTitleRow(cells: string[]): boolean {
  return cells.filter(Boolean).length < 2 || !cells.some(isKanaText) || !cells.some(containsKanji);
}

/** Removes the header, its repetitions in lists that were pasted together, and titles above it. */
function selectDataRecords(records: CsvRecord[], header: CsvRecord): CsvRecord[] {
  return records.filter(({ rowNumber, cells }) =>
    rowNumber < header.rowNumber
      ? !isTitleRow(cells)
      : header.cells.some((name, index) => name !== (cells[index] ?? '')),
  );
}

function removeMarkup(record: CsvRecord): CsvRecord {
  return { ...record, cells: record.cells.map((cell) => removeAnkiMarkup(cell).trim()) };
}

/** Anki appends its tags column without naming it, so the headers are padded to `columnCount`. */
function listAnkiHeaders({ cells }: CsvRecord, columnCount: number): string[] {
  return Array.from({ length: Math.max(cells.length, columnCount) }, (_, index) =>
    (cells[index] ?? '').replace(COLUMNS_DIRECTIVE, ''),
  );
}

export function readCsvTable(fileText: string): CsvTable {
  const text = fileText.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text);
  const allRecords = readCsvRecords(text, delimiter, MAX_RECORD_COUNT);
  const isTruncated = allRecords.length === MAX_RECORD_COUNT;
  const sampleRecords = allRecords.slice(0, SAMPLE_RECORD_COUNT);
  const findDirective = (directive: RegExp) =>
    sampleRecords.find(({ cells }) => directive.test(cells[0] ?? ''));

  let records = allRecords.filter(({ cells }) => !isAnkiDirective(cells[0] ?? ''));
  if (findDirective(HTML_DIRECTIVE)) records = records.map(removeMarkup);

  const ankiHeader = findDirective(COLUMNS_DIRECTIVE);
  if (ankiHeader) {
    const headers = listAnkiHeaders(ankiHeader, records[0]?.cells.length ?? 0);
    return { delimiter, isTruncated, headers, records };
  }

  const header = sampleRecords.find(({ cells }) => isHeaderRow(cells));
  return header
    ? { delimiter, isTruncated, headers: header.cells, records: selectDataRecords(records, header) }
    : { delimiter, isTruncated, headers: null, records };
}
