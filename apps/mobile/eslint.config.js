const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const DEV_IMPORTS = {
  regex: '\\./(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};
const FEATURE_IMPORTS = {
  regex: '\\./(features|shell)/',
  message: 'Shared code must not import a feature.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import by path: the barrel adds megabytes to the bundle.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'src/api/generatedApi.ts', 'src/db/migrations'] },
  expoConfig,
  // TypeScript checks imports, and these rules parse every dependency again.
  {
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: 'tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, BARREL_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/features/**', 'src/shell/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, BARREL_IMPORTS, FEATURE_IMPORTS] },
      ],
    },
  },
]);
