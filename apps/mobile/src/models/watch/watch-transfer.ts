import { z } from 'zod';

export type WatchAvailability = 'notPaired' | 'appNotInstalled' | 'ready';

export type WatchEvent =
  | { kind: 'availabilityChanged' }
  /** The watch app was opened and has no snapshot. */
  | { kind: 'snapshotRequested' }
  | { kind: 'transferFailed'; sequence: number };

/** The last snapshot that was handed to the system for delivery. */
export const watchTransferSchema = z.object({
  sequence: z.int(),
  sentAt: z.int(),
  wordCount: z.int(),
  digest: z.string(),
  /** `removed` means that the watch app, and the snapshot with it, has since been removed. */
  state: z.enum(['sent', 'failed', 'removed']),
});
export type WatchTransfer = z.infer<typeof watchTransferSchema>;

type SetupStatus = { kind: Exclude<WatchAvailability, 'ready'> };

export type WatchStatus =
  | SetupStatus
  | { kind: 'notSent' | 'failed' }
  | { kind: 'sent'; sentAt: number; wordCount: number };

/**
 * Follows `time`, so that it still increases when `lastTransfer` is lost, and exceeds the last
 * sequence, so that it still increases when the clock is set back.
 */
export function calculateNextSequence(lastTransfer: WatchTransfer | null, time: number): number {
  return Math.max(time, (lastTransfer?.sequence ?? 0) + 1);
}

export function buildWatchStatus(
  availability: WatchAvailability,
  lastTransfer: WatchTransfer | null,
): WatchStatus {
  if (availability !== 'ready') return { kind: availability };
  if (!lastTransfer || lastTransfer.state === 'removed') return { kind: 'notSent' };
  if (lastTransfer.state === 'failed') return { kind: 'failed' };
  return { kind: 'sent', sentAt: lastTransfer.sentAt, wordCount: lastTransfer.wordCount };
}

export function isSetupRequired(status: WatchStatus): status is SetupStatus {
  return status.kind === 'notPaired' || status.kind === 'appNotInstalled';
}
