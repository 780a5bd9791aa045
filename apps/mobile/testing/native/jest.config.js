module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/testing/native/*.check.ts'],
  testTimeout: 300_000,
};
