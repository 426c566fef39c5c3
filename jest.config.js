// The app shows Stockholm time on every device, so all tests run in a zone that differs from it
// in date, offset and daylight-saving rules.
process.env.TZ = 'Pacific/Auckland';

// Name prefixes of the packages that ship ES modules or JSX, which Jest must transform.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rneui',
  'toastify-react-native',
  'supercluster',
  'kdbush',
  'tinyqueue',
  'p-queue',
  'p-timeout',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // p-queue starts its tasks in a microtask.
  fakeTimers: { doNotFake: ['queueMicrotask', 'nextTick'] },
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setupNativeModules.js'],
  setupFilesAfterEnv: ['./test/failOnConsoleOutput.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first whole-app test of a run also pays for transforming the modules that it loads.
  testTimeout: 60_000,
  // A worker keeps the modules of finished test files, and with a large heap it exits too slowly.
  workerIdleMemoryLimit: '600MB',
};
