import { openDatabase } from '@wakaba/mobile/src/database/open-database';
import { openDeviceSqlConnection, type SqlConnection } from '@wakaba/mobile/src/platform/sql';
import type { AppServices } from '@wakaba/mobile/src/services/app-services';
import { runInTransaction, type Library } from '@wakaba/mobile/src/services/library';
import { countWords } from '@wakaba/mobile/src/services/word/word-list';

import type { Scenarios } from '../scenarios';
import { seedGeneratedLibrary } from './generated-library';
import { seedSampleLibrary } from './sample-library';

const LARGE_LIBRARY = { wordCount: 10_000, wordbookCount: 20, answerCount: 20_000 };

async function openSeededConnection(
  { clock, generateId }: AppServices,
  fileName: string,
  seedLibrary: (library: Library) => Promise<void>,
): Promise<SqlConnection> {
  const connection = await openDeviceSqlConnection(fileName);
  const library = { database: await openDatabase(connection), clock, generateId };
  if ((await countWords(library)) === 0) await runInTransaction(library, seedLibrary);
  return connection;
}

/** Each seeded library has its own file, so the developer's own words stay untouched. */
export async function openScenarioConnection(
  services: AppServices,
  scenarios: Scenarios,
): Promise<SqlConnection> {
  if (scenarios.has('databaseFailure')) throw new Error('Scenario databaseFailure is active');
  if (scenarios.has('sampleLibrary'))
    return openSeededConnection(services, 'sample.db', seedSampleLibrary);
  if (scenarios.has('largeLibrary')) {
    return openSeededConnection(services, 'large.db', (library) =>
      seedGeneratedLibrary(library, LARGE_LIBRARY),
    );
  }
  return services.openSqlConnection();
}
