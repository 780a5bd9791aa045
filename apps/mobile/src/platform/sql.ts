import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  readRows<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Resolves to the number of changed rows. */
  runStatement(statement: string, parameters: SqlValue[]): Promise<number>;
  closeConnection(): Promise<void>;
}

export async function openDeviceSqlConnection(fileName = 'wakaba.db'): Promise<SqlConnection> {
  // Android mounts the app again when it recreates the activity. By default both mounts share one
  // native connection, which is destroyed when the first mount's handle is garbage-collected.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    readRows: (statement, parameters) => database.getAllAsync(statement, parameters),
    runStatement: async (statement, parameters) =>
      (await database.runAsync(statement, parameters)).changes,
    closeConnection: () => database.closeAsync(),
  };
}
