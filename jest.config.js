// West of UTC, a calendar date that is parsed as an instant falls on the previous day.
process.env.TZ = 'America/St_Vincent';

/** Packages that publish untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@mapbox',
  '@react-native',
  '@shopify/flash-list',
  'any-ascii',
  'expo',
  'kdbush',
  'pbf',
  'react-native',
  'standard-navigation',
  'suncalc',
  'supercluster',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests', '<rootDir>/src'],
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/resetBetweenTests.ts'],
    moduleNameMapper: {
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      // expo-router's testing library installs this mock, which crashes the actions sheet.
      '^react-native-reanimated/mock$': '<rootDir>/tests/support/actualReanimated.ts',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  testTimeout: 60_000,
};
