import type { App } from '../http/app';
import { deleteAbandonedFiles, type BackupStorage } from './files';

const CLEANUP_INTERVAL_MS = 60 * 60_000;

/** Deletes abandoned backup files when `app` starts, and periodically until it closes. */
export function scheduleFileCleanup(app: App, storage: BackupStorage): void {
  async function runCleanup(): Promise<void> {
    try {
      await deleteAbandonedFiles(storage);
    } catch (error) {
      app.log.error({ err: error }, 'Cannot delete abandoned backup files');
    }
  }

  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  app.addHook('onReady', runCleanup);
  app.addHook('onClose', async () => clearInterval(timer));
}
