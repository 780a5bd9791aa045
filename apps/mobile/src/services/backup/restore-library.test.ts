import { seedSampleLibrary } from '@wakaba/dev/library/sample-library';
import { createNodeSqlConnection } from '@wakaba/dev/node/sql-connection';

import { APP_VERSION, buildBackupDocument, dumpLibrary } from '../../../testing/backup-documents';
import { createTestLibrary, TEST_TIME } from '../../../testing/factories';
import { openDatabase } from '../../database/open-database';
import { findSnapshot, readSnapshot } from './library-snapshot';
import { restoreLibrary } from './restore-library';

const OPTIONS = { appVersion: APP_VERSION };

/** A library of 20 words. `beforeStatement` runs before each of its SQL statements. */
async function createSampleLibrary(beforeStatement = () => {}) {
  const connection = createNodeSqlConnection();
  for (const methodName of ['readRows', 'runStatement']) {
    const method = connection[methodName];
    connection[methodName] = async (...parameters) => {
      beforeStatement();
      return method(...parameters);
    };
  }
  const library = { ...(await createTestLibrary()), database: await openDatabase(connection) };
  await seedSampleLibrary(library);
  return library;
}

it('keeps the replaced library as the snapshot', async () => {
  const library = await createSampleLibrary();

  await restoreLibrary(library, await buildBackupDocument(), OPTIONS);

  expect(await findSnapshot(library)).toEqual({ createdAt: TEST_TIME, wordCount: 20 });
});

it('undoes a restore by restoring the snapshot', async () => {
  const library = await createSampleLibrary();
  const expected = await dumpLibrary(library);
  await restoreLibrary(library, await buildBackupDocument(), OPTIONS);

  await restoreLibrary(library, await readSnapshot(library), OPTIONS);

  expect(await dumpLibrary(library)).toEqual(expected);
});

it('keeps the library that an undo replaces as the next snapshot', async () => {
  const library = await createSampleLibrary();
  const backup = await buildBackupDocument();
  await restoreLibrary(library, backup, OPTIONS);

  await restoreLibrary(library, await readSnapshot(library), OPTIONS);

  expect(await readSnapshot(library)).toEqual(backup);
});

it.each([
  ['a repeated id', (backup) => backup.practiceAnswers.push(backup.practiceAnswers[0])],
  ['an empty meaning', (backup) => Object.assign(backup.words[0], { meaning: '' })],
])(
  'rejects a document with %s as corrupt and changes nothing',
  async (_description, corruptDocument) => {
    const library = await createSampleLibrary();
    const expected = await dumpLibrary(library);
    const backup = await buildBackupDocument();
    corruptDocument(backup);

    await expect(restoreLibrary(library, backup, OPTIONS)).rejects.toMatchObject({
      failure: 'corrupt',
    });
    expect(await dumpLibrary(library)).toEqual(expected);
  },
);

it('changes nothing when any one of its statements fails', async () => {
  const backup = await buildBackupDocument();
  const beforeStatement = jest.fn();
  const referenceLibrary = await createSampleLibrary(beforeStatement);
  beforeStatement.mockClear();
  await restoreLibrary(referenceLibrary, backup, OPTIONS);
  const statementCount = beforeStatement.mock.calls.length;
  const library = await createSampleLibrary(beforeStatement);
  const expected = await dumpLibrary(library);

  expect.hasAssertions();
  for (let statementNumber = 1; statementNumber <= statementCount; statementNumber += 1) {
    beforeStatement.mockClear().mockImplementation(() => {
      if (beforeStatement.mock.calls.length === statementNumber) throw new Error('disk I/O error');
    });

    await expect(restoreLibrary(library, backup, OPTIONS)).rejects.toThrow('disk I/O error');

    expect(await dumpLibrary(library)).toEqual(expected);
    expect(await findSnapshot(library)).toBeNull();
  }
});
