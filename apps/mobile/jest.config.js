const project = (platform) => {
  const [packages, ...others] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.native.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/src/testing/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // The hashing and notification libraries are published as ES modules only.
    transformIgnorePatterns: [packages.replace('(?!(', '(?!(@noble|@notifee|'), ...others],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000, maxWorkers: 2 };
