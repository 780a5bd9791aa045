import type { Locale } from '../../models/settings/settings';
import { serializeSnapshot } from '../../models/watch/watch-snapshot';
import {
  buildWatchStatus,
  calculateNextSequence,
  watchTransferSchema,
  type WatchStatus,
  type WatchTransfer,
} from '../../models/watch/watch-transfer';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import type { Watch } from '../../platform/watch';
import type { Library } from '../library';
import { readStoredJson, writeStoredJson } from '../stored-json';
import { readSnapshotContent } from './snapshot-content';

const LAST_TRANSFER_KEY = 'watch.lastTransfer';

export interface WatchContext {
  watch: Watch;
  library: Library;
  storage: KeyValueStorage;
}

async function loadLastTransfer(storage: KeyValueStorage): Promise<WatchTransfer | null> {
  const storedValue = await readStoredJson(storage, LAST_TRANSFER_KEY);
  return watchTransferSchema.safeParse(storedValue).data ?? null;
}

function saveLastTransfer(storage: KeyValueStorage, transfer: WatchTransfer): Promise<void> {
  return writeStoredJson(storage, LAST_TRANSFER_KEY, transfer);
}

export async function getWatchStatus({ watch, storage }: WatchContext): Promise<WatchStatus> {
  return buildWatchStatus(await watch.getAvailability(), await loadLastTransfer(storage));
}

/**
 * Sends a snapshot when its content differs from the last one sent, or when `isForced`. Returns
 * whether it sent one. Calls must not overlap.
 */
export async function syncWatch(
  { watch, library, storage }: WatchContext,
  { locale, isForced = false }: { locale: Locale; isForced?: boolean },
): Promise<boolean> {
  const lastTransfer = await loadLastTransfer(storage);
  if ((await watch.getAvailability()) !== 'ready') {
    if (lastTransfer) await saveLastTransfer(storage, { ...lastTransfer, state: 'removed' });
    return false;
  }

  const content = await readSnapshotContent(library, locale);
  // A fixed `sequence` makes the digest depend on the content alone.
  const digest = await watch.calculateDigest(serializeSnapshot(content, 0));
  const isUnchanged = lastTransfer?.state === 'sent' && lastTransfer.digest === digest;
  if (isUnchanged && !isForced) return false;

  const sentAt = library.clock.getTime();
  const sequence = calculateNextSequence(lastTransfer, sentAt);
  const transfer = { sequence, sentAt, digest, wordCount: content.wordCount };
  try {
    await watch.sendSnapshot(serializeSnapshot(content, sequence), sequence);
  } catch (error) {
    await saveLastTransfer(storage, { ...transfer, state: 'failed' });
    throw error;
  }
  await saveLastTransfer(storage, { ...transfer, state: 'sent' });
  return true;
}

/** Makes the next sync send again, unless a later snapshot has replaced the failed one. */
export async function recordTransferFailure(
  { storage }: WatchContext,
  sequence: number,
): Promise<void> {
  const lastTransfer = await loadLastTransfer(storage);
  if (lastTransfer?.sequence !== sequence) return;
  await saveLastTransfer(storage, { ...lastTransfer, state: 'failed' });
}
