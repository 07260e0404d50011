const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const SOURCE_DIRECTORIES = ['platform', 'client', 'domain', 'server'];

// A client layer imports only from the layers after it.
const CLIENT_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'lib',
  'types',
  'constants',
].map((layer) => `client/${layer}`);

const restrictedZones = [
  { target: SOURCE_DIRECTORIES, from: ['dev', 'test', 'bench'] },
  { target: 'domain', from: ['platform', 'client', 'server'] },
  { target: 'server', from: ['platform', 'client'] },
  { target: 'client', from: ['platform', 'server'] },
  ...CLIENT_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: CLIENT_LAYERS.slice(0, index + 1),
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(JSXExpressionContainer > Literal, JSXText)[value=/^ +$/]',
          message:
            'A space between elements is a text node, which React Native rejects outside Text.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...SOURCE_DIRECTORIES, 'dev', 'bench'].map((directory) => `${directory}/**/*.{ts,tsx}`),
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
]);
