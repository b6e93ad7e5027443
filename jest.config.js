// Pure modules (*.test.ts) run in plain Node; components (*.test.tsx) run under jest-expo.
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@exodus',
  '@gluestack-ui',
  '@shopify',
  'd3-',
  'internmap',
  'hexy',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/interop/'],
  modulePathIgnorePatterns: ['<rootDir>/test/interop/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/seedPropertyTests.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'components',
      preset: 'jest-expo',
      // d3 resolves to .mjs files, which the preset does not transform.
      transform: { '\\.mjs$': 'babel-jest' },
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/seedPropertyTests.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/mockNativeModules.ts'],
    },
  ],
};
