import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform, TurboModuleRegistry } from 'react-native';
import type * as WatchConnectivity from 'react-native-watch-connectivity';

import type { WatchAvailability, WatchEvent } from '../models/watch/watch-transfer';

/** The paired Apple Watch. */
export interface Watch {
  getAvailability(): Promise<WatchAvailability>;
  /** Hashes a snapshot off the JavaScript thread. */
  calculateDigest(json: string): Promise<string>;
  /** Resolves once the transfer is queued. The system delivers it when the watch is in range. */
  sendSnapshot(json: string, sequence: number): Promise<void>;
  /** Returns the unsubscriber. */
  subscribeToEvents(listener: (event: WatchEvent) => void): () => void;
}

/**
 * Each snapshot has its own file, because a file must not change during its transfer. Earlier
 * files are deleted, since the new snapshot supersedes them.
 */
function writeSnapshotFile(json: string, sequence: number): string {
  const directory = new Directory(Paths.document, 'watch');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, `snapshot-${sequence}.json`);
  file.write(json);
  return file.uri;
}

/** Returns null on Android and in Expo Go, which lack the native module. */
export function createDeviceWatch(): Watch | null {
  if (Platform.OS !== 'ios' || !TurboModuleRegistry.get('WatchConnectivity')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import throws without the native module.
  const connectivity: typeof WatchConnectivity = require('react-native-watch-connectivity');
  const { watchEvents } = connectivity;

  return {
    async getAvailability() {
      if (!(await connectivity.getIsPaired())) return 'notPaired';
      return (await connectivity.getIsWatchAppInstalled()) ? 'ready' : 'appNotInstalled';
    },
    calculateDigest: (json) => digestStringAsync(CryptoDigestAlgorithm.SHA256, json),
    async sendSnapshot(json, sequence) {
      await connectivity.startFileTransfer(writeSnapshotFile(json, sequence), { sequence });
    },
    subscribeToEvents(listener) {
      const unsubscribers = [
        watchEvents.on('paired', () => listener({ kind: 'availabilityChanged' })),
        watchEvents.on('installed', () => listener({ kind: 'availabilityChanged' })),
        // The request for a snapshot is the only user info that the watch sends.
        watchEvents.on('user-info', () => listener({ kind: 'snapshotRequested' })),
        watchEvents.on('file', ({ type, metadata }) => {
          if (type !== 'error') return;
          listener({ kind: 'transferFailed', sequence: Number(metadata.sequence) });
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
