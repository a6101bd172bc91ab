const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '@guidao/dev', '**/test/**'],
  message: 'Production code must not import development or test code.',
};
// The Expo packages that only draw are allowed everywhere.
const DEVICE_LIBRARIES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
    '@react-native-community/*',
    '@sentry/*',
    'react-native-maps',
    'react-native-webview',
    '**/adapters/*',
  ],
  message: 'Only mobile/adapters imports device libraries; call useAdapters().',
};
const TEST_FILES = ['**/__tests__/**', 'mobile/test/**'];

function forbidImports(targetDirectories, sourceDirectories) {
  const resolve = (directories) => directories.map((name) => `./mobile/src/${name}`);
  return { target: resolve(targetDirectories), from: resolve(sourceDirectories) };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'e2e/output', 'server', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[right.value="web"]',
          message: 'Browser behaviour belongs in an adapter under dev/browser.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, DEVICE_LIBRARIES] }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            forbidImports(
              ['api', 'components', 'hooks', 'offline', 'stores'],
              ['navigation', 'screens'],
            ),
            forbidImports(
              ['theme', 'utils'],
              ['api', 'components', 'hooks', 'navigation', 'screens'],
            ),
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'dev/scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  // A Playwright fixture destructures its first parameter and calls a callback named `use`.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
]);
