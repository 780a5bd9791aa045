import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqlConnection, SqlValue } from '../platform/sql';

function hasResultRows({ query }: CompiledQuery): boolean {
  switch (query.kind) {
    case 'InsertQueryNode':
    case 'UpdateQueryNode':
    case 'DeleteQueryNode':
      return query.returning !== undefined;
    default:
      return true;
  }
}

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const parameters = query.parameters as SqlValue[];
      if (hasResultRows(query)) {
        return { rows: await sqlConnection.readRows<Row>(query.sql, parameters) };
      }
      const changedRowCount = await sqlConnection.runStatement(query.sql, parameters);
      return { rows: [], numAffectedRows: BigInt(changedRowCount) };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by SqlConnection');
    },
  };

  async function runCommand(command: string): Promise<void> {
    await sqlConnection.runStatement(command, []);
  }

  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => runCommand('begin'),
    commitTransaction: () => runCommand('commit'),
    rollbackTransaction: () => runCommand('rollback'),
    destroy: () => sqlConnection.closeConnection(),
  };
}

/** Runs Kysely on one asynchronous connection. Kysely queues overlapping transactions. */
export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
