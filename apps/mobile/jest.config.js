/** Dependencies that are published as ES modules, Flow or TypeScript and need Babel. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'kysely',
  'nativewind',
  'opencc-js',
  'standard-navigation',
];

function createProject(preset, displayName, testMatch) {
  return {
    preset,
    displayName,
    testMatch: [`<rootDir>/${testMatch}`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup-screens.tsx'],
    moduleNameMapper: { '\\.css$': '<rootDir>/testing/empty-module.ts' },
    transformIgnorePatterns,
  };
}

const transformIgnorePatterns = [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

module.exports = {
  // With a cold cache, the first screen test also waits for Babel to compile React Native.
  testTimeout: 180_000,
  // Each screen suite loads the whole app, so the heap of a worker keeps growing.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transformIgnorePatterns,
    },
    createProject('jest-expo/ios', 'ios', '**/*.test.tsx'),
    createProject('jest-expo/android', 'android', '**/*.acceptance.test.tsx'),
  ],
};
