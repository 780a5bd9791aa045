import { resolve } from 'node:path';
import { databaseEnvironmentSchema, parseEnvironment } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { loadBuiltInEntries, readBuiltInEntries } from './dictionary/built-in';
import { importWiktionaryFiles } from './dictionary/wiktionary/import-files';

// npm runs a script in its workspace, and passes the caller's directory as INIT_CWD.
const filePaths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '.', path));
if (filePaths.length === 0) {
  console.error('Usage: npm run import-wiktionary -w apps/server -- FILE.jsonl...');
  process.exit(2);
}

const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
const { database } = connectDatabase(DATABASE_URL);
try {
  await migrateDatabase(database);
  await loadBuiltInEntries(database, readBuiltInEntries());
  const report = await importWiktionaryFiles(database, filePaths, (filePath, lineCount) =>
    console.log(`${filePath}: ${lineCount} lines read`),
  );
  console.log(`Imported ${report.importedCount} entries. Skipped:`);
  console.table(report.skippedCounts);
} finally {
  await database.destroy();
}
