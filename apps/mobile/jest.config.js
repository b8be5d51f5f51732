const UNBUILT = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rnmapbox',
  '@gorhom',
  '@shopify',
  '@sentry/react-native',
  'uuid',
  'markdown-it-cjk-friendly',
  'get-east-asian-width',
  'standard-navigation',
];

process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 120_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/setup/mapbox.ts',
    './test/setup/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['./test/setup/eachTest.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, which Metro uses too. The CommonJS build's worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNBUILT.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
};
