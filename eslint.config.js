const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const SHARED_DIRECTORIES = ['dataset', 'components', 'services', 'theme', 'i18n'].map(
  (name) => `./src/${name}`,
);

module.exports = defineConfig([
  globalIgnores(['build', 'server', 'android', 'ios', '**/.expo', 'src/services/api/schema.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './test', './scripts'] },
            { target: ['./src/features', ...SHARED_DIRECTORIES], from: './src/app' },
            { target: SHARED_DIRECTORIES, from: './src/features' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/dataset/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
