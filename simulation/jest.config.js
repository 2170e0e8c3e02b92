module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/simulation'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  globalSetup: '<rootDir>/simulation/support/global-setup.ts',
  globalTeardown: '<rootDir>/simulation/support/global-teardown.ts',
};
