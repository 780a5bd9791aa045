import {
  watchSnapshotSchema,
  type WatchSnapshot,
} from '@wakaba/mobile/src/models/watch/watch-snapshot';
import type { WatchAvailability, WatchEvent } from '@wakaba/mobile/src/models/watch/watch-transfer';

import type { Scenarios } from '../scenarios';
import { createEmitter } from './emitter';

function getInitialAvailability(scenarios: Scenarios): WatchAvailability {
  if (scenarios.has('watchNotPaired')) return 'notPaired';
  return scenarios.has('watchAppNotInstalled') ? 'appNotInstalled' : 'ready';
}

/** A 32-bit hash, because Hermes, browsers and Node share no hashing API. */
async function calculateDigest(json: string): Promise<string> {
  let hash = 0;
  for (let index = 0; index < json.length; index += 1) {
    hash = (hash * 31 + json.charCodeAt(index)) | 0;
  }
  return String(hash);
}

export function createFakeWatch(scenarios: Scenarios) {
  const emitter = createEmitter<WatchEvent>();
  let availability = getInitialAvailability(scenarios);
  const watch = {
    /** The snapshots that have arrived, oldest first. */
    snapshots: [] as WatchSnapshot[],
    isTransferFailing: scenarios.has('watchTransferFailure'),
    getAvailability: async () => availability,
    calculateDigest,
    async sendSnapshot(json: string, sequence: number) {
      if (watch.isTransferFailing) emitter.emitEvent({ kind: 'transferFailed', sequence });
      else watch.snapshots.push(watchSnapshotSchema.parse(JSON.parse(json)));
    },
    subscribeToEvents: emitter.addListener,
    setAvailability(value: WatchAvailability) {
      availability = value;
      emitter.emitEvent({ kind: 'availabilityChanged' });
    },
    requestSnapshot: () => emitter.emitEvent({ kind: 'snapshotRequested' }),
  };
  return watch;
}
