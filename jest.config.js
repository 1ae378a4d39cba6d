const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/output/', '<rootDir>/android/', '<rootDir>/ios/'];
const { transformIgnorePatterns: expoPatterns } = require('jest-expo/jest-preset');

// These packages publish only ES modules or uncompiled source.
const transformIgnorePatterns = expoPatterns.map((pattern) =>
  pattern.replace('.pnpm|', '.pnpm|@formatjs|@shopify/flash-list|nativewind|'),
);

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    // The random walk takes minutes, so one platform runs it.
    testPathIgnorePatterns: platform === 'ios' ? ['<rootDir>/test/walk/'] : [],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
    moduleNameMapper: { '\\.db$': '<rootDir>/test/support/assetStub.js', ...moduleNameMapper },
    modulePathIgnorePatterns,
    transformIgnorePatterns,
  };
}

module.exports = {
  // With a cold cache, the first screen test also compiles React Native.
  testTimeout: 300_000,
  // The default leaves a core idle, which halves the speed on two.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/LongestFirstSequencer.js',
  projects: [
    {
      // jest-expo mocks fetch and downloads away, so the core and the network adapters run in plain Node.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupProperties.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
      transformIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
