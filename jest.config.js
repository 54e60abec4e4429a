const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'uuid',
];

const sharedOptions = {
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/ios/', '/\\.build/'],
};

module.exports = {
  // With a cold Babel cache, the first component test also compiles most of React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
    },
    {
      ...sharedOptions,
      displayName: 'components',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx'],
      // Metro bundles the sources. In the CommonJS build, Babel cannot find the gestures' worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/test/e2e/support/globalSetup.ts',
      globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.ts',
    },
  ],
};
