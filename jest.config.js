const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/dev/package.json'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // The entry that Metro resolves. The package's `main` was compiled for Reanimated 2.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
    },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{scripts,plugins}/**/*.test.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};
