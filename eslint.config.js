const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The app's layers, outermost first. A layer imports only from the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/api', 'src/database', 'src/services', 'src/store'],
  ['src/domain'],
  ['contract'],
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: routes, components, hooks, data, domain, contract.',
}));

const boundaryZones = [
  {
    target: 'src/design-system',
    from: APP_LAYERS.slice(0, -1).flat(),
    message: 'The design system imports no feature.',
  },
  {
    target: ['app', 'src', 'contract'],
    from: 'server',
    message: 'App and server share only contract/.',
  },
  { target: ['server', 'contract'], from: 'src', message: 'App and server share only contract/.' },
  {
    target: ['index.tsx', 'app', 'src', 'server', 'contract', 'modules', 'config'],
    from: ['dev', 'bench', 'e2e'],
    message: 'Production code must build without dev/, bench/ and e2e/.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'android', 'ios', 'dev/phone/{android,ios}']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          pathGroups: [{ pattern: '@{,contract}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(zod|@contract/(?!distance|limits|openState|protocol|zonedDate))',
              allowTypeImports: true,
              message: 'Import only types: a schema would put all of zod in the app bundle.',
            },
          ],
        },
      ],
    },
  },
]);
