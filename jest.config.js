/** Packages that ship ES modules, Flow or TypeScript to React Native, by name prefix. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'react-error-boundary',
  'uuid',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/native'],
  testMatch: ['**/*.jest.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  // Metro bundles this source too; the worklets of the CommonJS build capture whole modules.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/native/support/mockNativeModules.js'],
  clearMocks: true,
});

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
