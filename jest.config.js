const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/timeZoneEnvironment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/e2e/', '<rootDir>/build/'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
};
