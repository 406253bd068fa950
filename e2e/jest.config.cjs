const { availableParallelism } = require('node:os');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '..');
const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that are published as ES modules, JSX or Flow.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'color',
  'expo',
  'react-native',
  'standard-navigation',
];

// Keeps Node's `fetch`. Expo otherwise replaces it with one that needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform, testMatch) {
  // `watchPlugins` is not a valid option of a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const configFile = path.join(REPOSITORY_ROOT, 'mobile/babel.config.js');

  return {
    ...preset,
    displayName: platform,
    rootDir: REPOSITORY_ROOT,
    roots: ['<rootDir>/e2e/phone', '<rootDir>/mobile'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/e2e/phone/support/jestSetup.js'],
    // Jest has no XMLHttpRequest, so axios uses its Node build and sends real requests.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: [transformer, { ...babelOptions, configFile }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.js', '!**/android/*']),
    createProject('android', ['**/{acceptance,adapters,android}/*.test.js']),
  ],
  // React Native loads its modules lazily, so with a cold cache Babel runs inside the first test.
  testTimeout: 180_000,
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '2GB',
};
