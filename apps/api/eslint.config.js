import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEV_IMPORTS = { regex: '/dev/', message: 'Production code must not import from dev/.' };
const INFRASTRUCTURE_IMPORTS = {
  regex: '^(express|drizzle-orm|pg)$|\\./(modules|db|http|jobs)/',
  message: 'documents/ and engines/ must not depend on HTTP or SQL.',
};
const DRIZZLE_TRANSACTIONS = {
  selector: 'CallExpression[callee.property.name="transaction"]',
  message: 'Use runTransaction, which releases its client even if BEGIN fails.',
};

export default defineConfig(
  eslint.configs.recommended,
  typescriptEslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { project: 'tsconfig.source.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // Both report correct code: Express's Request is an IncomingMessage, and Omit of a type parameter is not empty.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-generated-empty-object-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/modules/**'],
    rules: { 'no-restricted-syntax': ['error', DRIZZLE_TRANSACTIONS] },
  },
  {
    files: ['src/documents/**', 'src/engines/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, INFRASTRUCTURE_IMPORTS] }],
    },
  },
  {
    files: ['**/*.test.ts', 'test/**', '**/*.js'],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
