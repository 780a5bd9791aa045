import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './support/chromium';

const PREVIEW_PORT = 8082;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'zh-CN',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  // PREVIEW_URL points the tests at a running `npm run dev` and skips the production build.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run preview -w dev -- --port ${PREVIEW_PORT}`,
        cwd: '..',
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
});
