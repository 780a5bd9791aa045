import type { Database } from '../database/tables';
import type { Clock } from '../platform/clock';

/** The learner's local data, and what a service needs in order to change it. */
export interface Library {
  database: Database;
  clock: Clock;
  generateId: () => string;
}

/** Runs `operation` in a transaction, or in the one that `library` is already in. */
export function runInTransaction<Result>(
  library: Library,
  operation: (transaction: Library) => Promise<Result>,
): Promise<Result> {
  if (library.database.isTransaction) return operation(library);
  return library.database.transaction().execute((database) => operation({ ...library, database }));
}
