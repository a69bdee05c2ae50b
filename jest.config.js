const iosPreset = require('jest-expo/ios/jest-preset');

// Expo's replacement for fetch is a native module; React Native's own runs on XMLHttpRequest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Keeps Google's auth library from probing the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';

const SETUP_DIRECTORY = '<rootDir>/test/support/setup';
const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that publish only ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@firebase',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'firebase',
  'react-native',
  'standard-navigation',
];

const sharedOptions = {
  modulePathIgnorePatterns: [
    '<rootDir>/(.*/)?(artifacts|\\.dev-data)/',
    '<rootDir>/(dev/)?backend/dist/',
  ],
};

function matchTests(directories, extensions) {
  return directories.map((directory) => `<rootDir>/${directory}/**/*.test.${extensions}`);
}

function defineNodeProject(displayName, directories, options = {}) {
  const caller = { name: 'metro', bundler: 'jest', platform: 'web', isServer: true };
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    testMatch: matchTests(directories, 'ts'),
    transform: { [SOURCE_PATTERN]: ['babel-jest', { caller }] },
    ...options,
  };
}

function defineNativeProject(displayName, platform, directories, setupFiles = []) {
  const transformer = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }];
  return {
    ...sharedOptions,
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: matchTests(directories, '{ts,tsx}'),
    transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...iosPreset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [`${SETUP_DIRECTORY}/nativeModules.ts`, ...setupFiles],
  };
}

const NATIVE_DEV_DIRECTORIES = ['dev/adapters', 'dev/phone', 'dev/preview'];
const acceptanceSetupFiles = [`${SETUP_DIRECTORY}/nativeNetwork.ts`];

module.exports = {
  // A cold transform cache or a cold Functions worker can take 30 s by itself.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    defineNodeProject('unit', ['domain', 'backend', 'dev', 'test/fakes', 'test/support'], {
      testPathIgnorePatterns: [
        '/node_modules/',
        ...NATIVE_DEV_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      ],
    }),
    defineNativeProject('component', 'ios', ['frontend', ...NATIVE_DEV_DIRECTORIES]),
    defineNodeProject('rules', ['test/rules']),
    defineNodeProject('integration', ['test/integration']),
    defineNodeProject('callables', ['test/callables']),
    defineNativeProject('acceptance-ios', 'ios', ['test/acceptance'], acceptanceSetupFiles),
    defineNativeProject('acceptance-android', 'android', ['test/acceptance'], acceptanceSetupFiles),
    defineNodeProject('browser', ['test/browser']),
  ],
};
