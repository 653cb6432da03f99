const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@@/(.*)$': '<rootDir>/$1',
};
const clockSetupFile = '<rootDir>/tests/support/setup-clock.ts';

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper,
    setupFilesAfterEnv: [clockSetupFile, '<rootDir>/tests/support/setup-native-mocks.ts'],
  };
}

module.exports = {
  // The first render of the whole app includes compiling it when the cache is cold.
  testTimeout: 120_000,
  // A worker retains memory from each suite that renders the app.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/lib/device/'],
      moduleNameMapper,
      setupFilesAfterEnv: [clockSetupFile],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'jest', platform: 'ios', engine: 'hermes' } }] },
    },
    ...['ios', 'android'].map(platform => createPlatformProject(platform, [
      '<rootDir>/{src,tests}/**/*.test.tsx',
      '<rootDir>/src/lib/device/**/*.test.ts',
    ])),
  ],
};
