const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;
const PACKAGES_TO_TRANSFORM = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
  'p-queue',
  'p-timeout',
  'pretty-bytes',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The default leaves one core idle, which is half of a two-core CI machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
  // React Native loads its components lazily, so with an empty cache the first test of a file also compiles them.
  testTimeout: 60_000,
};
