import { expect, it, vi } from 'vitest';
import { createApp } from './app';

it('finishes an open request and then closes', async () => {
  const app = createApp();
  let closing: Promise<void> | undefined;
  app.get('/', async () => {
    closing = app.close();
    await vi.waitUntil(() => !app.server.listening);
    return 'finished';
  });

  const response = await fetch(await app.listen({ host: '127.0.0.1', port: 0 }));

  expect(await response.text()).toBe('finished');
  await expect(closing).resolves.toBeUndefined();
});
