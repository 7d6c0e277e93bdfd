const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'lib/store', 'workflows', 'services'];
const PURE_LIB = ['./src/lib/*.ts', './src/lib/!(store)/**'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
  })),
  { target: PURE_LIB, from: toSourcePaths(LAYERS) },
  {
    target: toSourcePaths(['protocol', 'page', 'design']),
    from: toSourcePaths([...LAYERS, 'lib']),
  },
  {
    target: toSourcePaths(['lib', 'workflows', 'services', 'protocol', 'page']),
    from: './src/design',
  },
  {
    target: toSourcePaths([...LAYERS, 'lib', 'protocol', 'design']),
    from: './src/page',
    message: 'Page code reaches the app only as a string, through src/generated.',
  },
  {
    target: ['./src/!(services)/**', './src/*.{ts,tsx}'],
    from: './src/services/device',
    message: 'Only an entry point imports device services.',
  },
  { target: ['./src', './index.tsx'], from: ['./dev', './test', './bench', './scripts'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'src/generated',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // fast-check and dayjs document their default exports, which also have named twins.
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/{lib,protocol,workflows,page}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@react-native|@?expo)([-/]|$)' }] },
      ],
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, even when it needs nothing.
    files: ['test/{flows,page}/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
