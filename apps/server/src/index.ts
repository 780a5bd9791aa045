export { registerApi } from './api';
export { connectDatabase } from './database/connection';
export { readBuiltInEntries } from './dictionary/built-in';
export { importEntries } from './dictionary/import';
export type { Entry } from './dictionary/entry';
export { createApp, type App } from './http/app';
