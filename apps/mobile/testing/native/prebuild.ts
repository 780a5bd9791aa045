import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../../..');
const APP_PATH = 'apps/mobile';
const UNCOPIED_PATHS = [
  'node_modules',
  'ios',
  'android',
  'dist',
  '.expo',
  'targets/watch/Assets.xcassets',
];

const ENVIRONMENT = {
  ...process.env,
  APPLE_TEAM_ID: 'ABCDE12345',
  BUILD_NUMBER: '42',
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

function copyWorkspace(outputDirectory: string): void {
  const appDirectory = path.join(ROOT_DIRECTORY, APP_PATH);
  cpSync(appDirectory, path.join(outputDirectory, APP_PATH), {
    recursive: true,
    filter: (source) => !UNCOPIED_PATHS.includes(path.relative(appDirectory, source)),
  });
  for (const linkedPath of ['node_modules', `${APP_PATH}/node_modules`]) {
    const target = path.join(ROOT_DIRECTORY, linkedPath);
    if (existsSync(target)) symlinkSync(target, path.join(outputDirectory, linkedPath), 'junction');
  }
}

/**
 * Generates the native project of `platform` before the tests of the calling file. Prebuild also
 * writes to package.json and targets/, so it runs on a temporary copy of the app.
 */
export function setUpNativeProject(platform: 'ios' | 'android') {
  const workspaceDirectory = mkdtempSync(path.join(tmpdir(), 'wakaba-prebuild-'));
  const resolvePath = (relativePath: string) =>
    path.join(workspaceDirectory, APP_PATH, relativePath);

  function runCommand(command: string, commandArguments: string[]): string {
    const executablePath = path.join(ROOT_DIRECTORY, 'node_modules/.bin', command);
    return execFileSync(executablePath, [...commandArguments, '--platform', platform], {
      cwd: resolvePath('.'),
      env: ENVIRONMENT,
      encoding: 'utf8',
    });
  }

  beforeAll(() => {
    copyWorkspace(workspaceDirectory);
    runCommand('expo', ['prebuild', '--no-install']);
  });
  afterAll(() => rmSync(workspaceDirectory, { recursive: true }));

  return {
    resolvePath,
    hasFile: (relativePath: string) => existsSync(resolvePath(relativePath)),
    readText: (relativePath: string) => readFileSync(resolvePath(relativePath), 'utf8'),
    runAutolinking: (command: 'resolve' | 'react-native-config') =>
      JSON.parse(runCommand('expo-modules-autolinking', [command, '--json'])),
  };
}
