const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_PROPERTIES = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'openURL',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
];
const OFFLINE_MESSAGE = 'The app makes no network requests.';
const HERMES_MESSAGE = 'Hermes does not implement this.';

/** Each directory of src/ with the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  logic: ['components', 'db', 'i18n', 'platform', 'root', 'screens', 'state', 'theme'],
  db: ['components', 'i18n', 'platform', 'root', 'screens', 'state', 'theme'],
  theme: ['components', 'db', 'i18n', 'platform', 'root', 'screens', 'state'],
  i18n: ['components', 'db', 'platform', 'root', 'screens', 'state', 'theme'],
  components: ['db', 'platform', 'root', 'screens', 'state'],
  platform: ['root', 'screens', 'state'],
  state: ['components', 'root', 'screens'],
  screens: ['root', 'db/sqlite', 'db/schema', 'platform/native'],
};

const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)',
  message: 'src/logic is free of React and Expo.',
};

function restrictImports(extraPatterns) {
  const paths = [
    { name: 'zod', message: 'Import zod/v3, which is a fifth of the size.' },
    { name: '@expo/vector-icons', message: 'Import one icon set; the root bundles every font.' },
    { name: 'expo/fetch', message: OFFLINE_MESSAGE },
  ];
  const toolingImports = {
    regex: '(^|/)(dev|test|e2e|bench|scripts)/|^sql\\.js',
    message: 'The app must not import development code.',
  };
  return {
    'no-restricted-imports': ['error', { paths, patterns: [toolingImports, ...extraPatterns] }],
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'drizzle/', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([]),
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE_MESSAGE })),
        { name: 'Iterator', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_PROPERTIES.map((property) => ({ property, message: OFFLINE_MESSAGE })),
        ...['toSorted', 'fromAsync'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object'][callee.object.callee.property.name!='insert']",
          message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: restrictImports([
      {
        regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})`,
        message: `See the layers in docs/architecture.md.`,
      },
      ...(layer === 'logic' ? [FRAMEWORK_IMPORTS] : []),
    ]),
  })),
]);
