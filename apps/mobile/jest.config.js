// These packages ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@noble',
  '@scure',
  '@stellar',
  '@shopify',
  '@lodev09',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['./test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    clearMocks: true,
  })),
};
