const expoPreset = require('jest-expo/jest-preset');

const sharedSettings = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro's entries. In the CommonJS build, Babel cannot turn gesture callbacks into worklets.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist', '<rootDir>/.cache'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(d3-|lucide-|internmap|uuid|'),
  ),
};

function createPhoneProject(platform) {
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/{screens,components,adapters}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupPhone.ts'],
  };
}

module.exports = {
  // The first render of the router compiles every screen.
  testTimeout: 120_000,
  maxWorkers: process.env.CI ? '100%' : '50%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedSettings,
      displayName: 'unit',
      testEnvironment: 'node',
      transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(screens|components|adapters)/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
