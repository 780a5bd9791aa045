import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import type { z } from 'zod';
import { assertNoErrors, type Located } from './validation';

/**
 * Reads an unquoted TSV file whose header is the keys of `rowSchema`, in order. Missing cells at
 * the end of a line count as empty, since editors strip trailing tabs.
 */
export function readTsvRows<Schema extends z.ZodObject>(
  dataDirectory: string,
  filePath: string,
  rowSchema: Schema,
): Located<z.output<Schema>>[] {
  const text = readFileSync(join(dataDirectory, filePath), 'utf8');
  // fastMode reads quotation marks as ordinary characters.
  const [header = [], ...lines] = Papa.parse<string[]>(text, {
    delimiter: '\t',
    fastMode: true,
  }).data;
  const columns = Object.keys(rowSchema.shape);
  if (header.join('\t') !== columns.join('\t')) {
    throw new Error(
      `${filePath}:1: expected the columns ${columns.join(', ')}, received ${header.join(', ')}`,
    );
  }

  const rows: Located<z.output<Schema>>[] = [];
  const errors: string[] = [];
  for (const [index, cells] of lines.entries()) {
    if (cells.join('') === '') continue;
    const location = `${filePath}:${index + 2}`;
    if (cells.length > columns.length) {
      errors.push(`${location}: expected ${columns.length} cells, received ${cells.length}`);
      continue;
    }
    const record = Object.fromEntries(
      columns.map((column, columnIndex) => [column, cells[columnIndex] ?? '']),
    );
    const result = rowSchema.safeParse(record);
    if (result.success) rows.push({ ...result.data, location });
    for (const { path, message } of result.error?.issues ?? []) {
      const column = String(path[0]);
      errors.push(`${location}: ${column} "${record[column]}": ${message}`);
    }
  }
  assertNoErrors(errors);
  return rows;
}
