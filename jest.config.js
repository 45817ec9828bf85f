const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, in addition to those that jest-expo transforms. */
const ES_MODULE_PACKAGES = [
  'standard-navigation',
  'gifted-charts-core',
  '@noble',
  '@shopify/flash-list',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Metro reads this entry's source. Babel cannot mark the worklets of its CommonJS build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

const createPlatformProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.tsx', '**/src/services/native/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setup-screens.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/native/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
