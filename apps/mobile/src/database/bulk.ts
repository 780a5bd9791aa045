import { sql, type Insertable, type RawBuilder } from 'kysely';

import type { Database, Tables } from './tables';

const ROWS_PER_STATEMENT = 1000;

/** A subquery for `in` that binds all `values` as one JSON parameter, whatever their number. */
export function selectValues(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts `rows` in order. Every row has the keys of the first. Each batch is bound as one JSON
 * parameter, because each statement and each bound value is a separate call into native code.
 */
export async function insertRows<Name extends keyof Tables>(
  database: Database,
  tableName: Name,
  rows: readonly Insertable<Tables[Name]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const columnNames = sql.join(columns.map((column) => sql.id(column)));
  const columnValues = sql.join(columns.map((_, index) => sql`value ->> ${sql.lit(index)}`));

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows
      .slice(offset, offset + ROWS_PER_STATEMENT)
      .map((row: Record<string, unknown>) => columns.map((column) => row[column]));
    // Materializing each row as JSONB parses it once for all of its columns.
    await sql`
      insert into ${sql.table(tableName)} (${columnNames})
      with batch as materialized (
        select jsonb(value) as value from json_each(${JSON.stringify(batch)})
      )
      select ${columnValues} from batch
    `.execute(database);
  }
}
