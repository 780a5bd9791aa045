import { defineConfig } from 'vitest/config';

export default defineConfig({
  // A worker can hold 30 of PostgreSQL's default 100 connections.
  test: {
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
