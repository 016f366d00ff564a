// Packages that publish untranspiled source or only ES modules.
const TRANSPILED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify',
  'expo',
  'jest-expo',
  'react-error-boundary',
  'react-native',
  'reanimated-color-picker',
  'rrule-temporal',
  'standard-navigation',
  'temporal-',
  'uuid',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Jest matches the wrong one of this package's wildcard exports.
      '^chrono-node/en$': require.resolve('chrono-node/en'),
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
  })),
};
