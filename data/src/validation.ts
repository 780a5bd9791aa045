/** `location` is `file:line`, with the file relative to the data directory. */
export type Located<Row> = Row & { location: string };

/** Reports all `errors` at once, so that one run shows every row to correct. */
export function assertNoErrors(errors: string[]): void {
  if (errors.length > 0) throw new Error(`Invalid data:\n${errors.join('\n')}`);
}

export function listDuplicateErrors<Row>(
  rows: Located<Row>[],
  buildKey: (row: Row) => string,
): string[] {
  const firstLocations = new Map<string, string>();
  const errors: string[] = [];
  for (const row of rows) {
    const key = buildKey(row);
    const firstLocation = firstLocations.get(key);
    if (firstLocation) errors.push(`${row.location}: ${key} duplicates ${firstLocation}`);
    else firstLocations.set(key, row.location);
  }
  return errors;
}
