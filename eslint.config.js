const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test?(.ios|.android).ts?(x)', 'test/**', 'e2e/**'];

/** Forbids imports from the given top-level directories and from dev/, test/ and e2e/. Types may be imported from the store. */
function forbidImports(files, directories) {
  const patterns = [...directories, 'dev', 'test', 'e2e'].map((directory) => ({
    regex: `^(@|\\.|(\\.\\./)*\\.\\.)/${directory}(/|$)`,
    allowTypeImports: directory === 'store',
    message: 'Imports run one way: see docs/architecture.md.',
  }));
  return {
    files,
    ignores: [...TEST_FILES, 'dev/**', 'playwright.config.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', '**/*generated.ts', 'expo-env.d.ts'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts?(x)'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.ttf$'] }],
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate: a double tap would push twice.',
        },
      ],
      // Redux's listener API is made to be destructured.
      '@typescript-eslint/unbound-method': 'off',
      // TypeScript checks imports, and these rules would parse every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  forbidImports(['**/*.ts?(x)'], []),
  forbidImports(['components/ui/**'], ['app', 'components', 'store']),
  forbidImports(['hooks/**', 'context/**'], ['app', 'components']),
  forbidImports(['store/**'], ['app', 'components', 'hooks', 'context']),
  forbidImports(['services/**'], ['app', 'components', 'hooks', 'context', 'store']),
  forbidImports(['utils/**', 'constants/**'], ['app', 'components', 'hooks', 'context', 'store', 'services']),
  prettierConfig,
]);
