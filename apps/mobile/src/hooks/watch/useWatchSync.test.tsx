import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { insertWord } from '../../../testing/factories';
import { createTestDevice } from '../../../testing/render';
import { resetStores } from '../../../testing/zustand-mock';
import { createQueryClient } from '../../configs/query-client';
import { incrementLibraryRevision } from '../../stores/library-revision-store';
import { useSettingsStore } from '../../stores/settings-store';
import { LibraryContext } from '../useLibrary';
import { ServicesContext } from '../useServices';
import { useWatchSync } from './useWatchSync';

const SYNC_DELAY_MS = 3000;

beforeEach(() => {
  resetStores();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});
afterEach(() => jest.useRealTimers());

/** Mounts the hook and waits for the sync that follows the launch. */
async function launchSync(scenarios = []) {
  const { services, library } = await createTestDevice({ scenarios });
  const queryClient = createQueryClient(() => {});
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <ServicesContext value={services}>
        <LibraryContext value={library}>{children}</LibraryContext>
      </ServicesContext>
    </QueryClientProvider>
  );
  renderHook(useWatchSync, { wrapper });
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  return { ...services, library };
}

async function addWord(library) {
  await insertWord(library);
  incrementLibraryRevision();
}

function listWordCounts(watch) {
  return watch.snapshots.map((snapshot) => snapshot.words.length);
}

it('sends the library after the first launch', async () => {
  const { watch } = await launchSync();

  expect(listWordCounts(watch)).toEqual([0]);
});

it('sends one snapshot for a series of changes', async () => {
  const { watch, library } = await launchSync();

  for (let index = 0; index < 3; index += 1) {
    await addWord(library);
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS - 1);
  }
  await jest.advanceTimersByTimeAsync(1);

  expect(listWordCounts(watch)).toEqual([0, 3]);
});

it('sends a pending change as soon as the app leaves the foreground', async () => {
  const { watch, library, system } = await launchSync();
  await addWord(library);

  system.enterBackground();
  await jest.advanceTimersByTimeAsync(0);

  expect(listWordCounts(watch)).toEqual([0, 1]);
});

it('sends the library when the watch app is installed', async () => {
  const { watch } = await launchSync(['watchAppNotInstalled']);
  expect(watch.snapshots).toHaveLength(0);

  watch.setAvailability('ready');
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  expect(watch.snapshots).toHaveLength(1);
});

it('sends the library when the interface language changes', async () => {
  const { watch } = await launchSync();

  useSettingsStore.setState({ locale: 'zh-Hant' });
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  expect(watch.snapshots.map(({ locale }) => locale)).toEqual(['zh-Hans', 'zh-Hant']);
});

it('sends an unchanged library when the watch requests it', async () => {
  const { watch } = await launchSync();

  watch.requestSnapshot();
  await jest.advanceTimersByTimeAsync(0);

  expect(watch.snapshots).toHaveLength(2);
});

it('gives simultaneous syncs different sequences', async () => {
  const { watch } = await launchSync();

  watch.requestSnapshot();
  watch.requestSnapshot();
  await jest.advanceTimersByTimeAsync(0);

  expect(new Set(watch.snapshots.map(({ sequence }) => sequence)).size).toBe(3);
});

it('retries a failed transfer when the app returns to the foreground, and not before', async () => {
  const { watch, system } = await launchSync(['watchTransferFailure']);
  watch.isTransferFailing = false;
  await jest.advanceTimersByTimeAsync(10 * SYNC_DELAY_MS);
  expect(watch.snapshots).toHaveLength(0);

  system.enterForeground();
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  expect(watch.snapshots).toHaveLength(1);
});
