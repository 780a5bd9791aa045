import { test as baseTest } from '@playwright/test';
import type { ReceivedMail } from '@wakaba/dev/server/mail-server';

/** Gives a test the real API on a temporary database, and the mail that it has sent. */
export const test = baseTest.extend<{ server: { url: string; mails: ReceivedMail[] } }>({
  async server({ page }, runTest) {
    // The server is an ES module, which this CommonJS package cannot import statically.
    const { startTemporaryServer } = await import('@wakaba/dev/server/dev-server.ts');
    const mails: ReceivedMail[] = [];
    const server = await startTemporaryServer({ onMail: (mail) => mails.push(mail) });
    await runTest({ url: server.url, mails });
    await page.close();
    await server.close();
  },
});
