import type { SqlConnection, SqlValue } from '@wakaba/mobile/src/platform/sql';
import Sqlite from 'better-sqlite3';

/** Real SQLite for tests and benchmarks. */
export function createNodeSqlConnection(filePath = ':memory:'): SqlConnection {
  const database = new Sqlite(filePath);
  // better-sqlite3 enables foreign keys by default and expo-sqlite does not.
  database.pragma('foreign_keys = off');
  return {
    readRows: async <Row>(statement: string, parameters: SqlValue[]) => {
      const prepared = database.prepare<[SqlValue[]], Row>(statement);
      if (prepared.reader) return prepared.all(parameters);
      prepared.run(parameters);
      return [];
    },
    runStatement: async (statement, parameters) =>
      database.prepare(statement).run(parameters).changes,
    closeConnection: async () => void database.close(),
  };
}
