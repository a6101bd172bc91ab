const { availableParallelism } = require('node:os');

// Calendar dates must not shift in a zone west of UTC.
process.env.TZ = 'America/Sao_Paulo';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@noble',
  '@sentry',
  '@shopify/flash-list',
  'gifted-charts-core',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/mockNativeModules.js'],
    setupFilesAfterEnv: ['./test/resetState.js'],
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '2GB',
  testTimeout: 60_000,
};
