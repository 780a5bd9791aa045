import { screen, within } from '@testing-library/react-native';
import { TEST_LOGIN } from '@wakaba/dev/fakes/test-login';
import type { Scenario } from '@wakaba/dev/scenarios';

import { saveAccount } from '../src/services/backup/account-storage';
import { compressText } from '../src/services/backup/gzip';
import { buildBackupDocument } from './backup-documents';
import { insertWords } from './factories';
import {
  createTestDevice,
  findDialog,
  flushUpdates,
  pressButton,
  renderWithProviders,
} from './render';

export const BACKUP_NAME = '「昨天 21:10」的备份';

/** A phone with five words and the full version, signed in to an account without backups. */
export async function createSignedInDevice(...scenarios: Scenario[]) {
  const device = await createTestDevice({ scenarios: ['fullVersion', ...scenarios] });
  await saveAccount(device.services.secureStorage, TEST_LOGIN);
  await insertWords(device.library);
  return device;
}

/** Adds the backup `BACKUP_NAME` of three words. `serializeDocument` can make it invalid. */
export async function seedBackup({ services }, serializeDocument = JSON.stringify) {
  const file = await compressText([serializeDocument(await buildBackupDocument())]);
  services.backupClient.backups.push({
    id: 'seeded',
    createdAt: new Date(2027, 0, 7, 21, 10).getTime(),
    wordCount: 3,
    readFile: async () => file,
  });
}

/** Opens the Backup screen of a signed-in phone whose account has the backup `BACKUP_NAME`. */
export async function openBackups(...scenarios: Scenario[]) {
  const device = await createSignedInDevice(...scenarios);
  await seedBackup(device);
  await renderWithProviders(device, 'Backup');
  return device;
}

export async function confirmDialog(buttonName) {
  await pressButton(buttonName, await findDialog());
}

/** Waits inside `act`, because the navigator updates once more after an operation has ended. */
export async function waitForOperation() {
  do {
    await flushUpdates();
  } while (screen.queryByText(/^正在.+…$/));
  await flushUpdates();
}

export async function restoreSeededBackup() {
  await pressButton(`下载并恢复${BACKUP_NAME}`);
  await confirmDialog('替换');
  await waitForOperation();
}

/** Returns the date and the word count of each row. */
export function listBackupRows() {
  return screen.queryAllByTestId('backup-row').map((row) =>
    within(row)
      .getAllByText(/\d/)
      .map((text) => text.props.children),
  );
}
