import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const INFRASTRUCTURE_IMPORTS = {
  group: ['express', 'pg', 'drizzle-orm', '**/db/**', '**/http/**', '**/features/**'],
  message: 'The generation pipeline must not depend on Express or PostgreSQL.',
};

export default defineConfig([
  globalIgnores(['dist', 'artifacts', 'media']),
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/{content,extraction,speech}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, INFRASTRUCTURE_IMPORTS] }] },
  },
]);
