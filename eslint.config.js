const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', '*/test/**'];

const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-location',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'react-native-maps',
];

// A server directory may import its own layer and the layers after it.
const SERVER_LAYERS = [
  ['jobs'],
  ['auth', 'organizations', 'links', 'records', 'riderImport', 'exports', 'schedules', 'guardians'],
  ['tripEvents', 'positions'],
  ['manifests'],
  ['notifications'],
  ['realtime'],
  ['access'],
  ['http'],
  ['db'],
];

const WORKSPACE_ZONES = [
  { target: './domain', from: ['./server', './mobile', './dev'] },
  { target: './server', from: ['./mobile', './dev'] },
  { target: './mobile', from: ['./server', './dev'] },
];

const SERVER_LAYER_ZONES = SERVER_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getServerDirectory),
  from: SERVER_LAYERS.slice(0, index + 1)
    .flat()
    .map(getServerDirectory),
}));

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

function getServerDirectory(name) {
  return `./server/src/${name}`;
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/named': 'error',
      // The strongly connected components are calculated again per file, which is slower than the search.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{server,dev,e2e,bench}/**', 'mobile/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/phone/**', 'mobile/**/*.test.js', 'bench/render/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['{domain,server,mobile}/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...WORKSPACE_ZONES, ...SERVER_LAYER_ZONES] },
      ],
    },
  },
  {
    files: ['{domain,mobile}/**'],
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES] },
  },
  {
    files: ['mobile/**'],
    ignores: ['mobile/src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...DEVICE_MODULES.map((name) => ({
          name,
          message: 'Only mobile/src/adapters may import a device module.',
        })),
      ],
    },
  },
]);
