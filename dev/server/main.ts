import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { startDevServer } from './dev-server';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const server = await startDevServer();
if (server) console.log(`API: ${server.url}. Sign-in codes appear here.`);

// Expo owns the terminal, for its QR code and key commands. Quitting it stops the API too.
const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

await once(expo, 'exit');
await server?.close();
process.exitCode = expo.exitCode ?? 0;
