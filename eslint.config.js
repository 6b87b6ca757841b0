import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import ts from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'deep/**', 'bench/**'];

/** @param {{ regex: string, message: string }[]} patterns */
const restricted = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const throughIndex = 'Reach another feature through its index.ts.';

export default defineConfig(
  { ignores: ['dist', 'data', 'data-demo', 'test-results', '**/.expo', 'apps/mobile/{android,ios}'] },
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'apps/mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc checks these, and knows about .web siblings and package exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
    },
  },
  { files: ['**/*.js'], rules: { 'no-undef': 'off' } },
  {
    ignores: ['apps/mobile/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['packages/core/src/**'],
    rules: restricted(
      { regex: '^(node:|react|@crm/)', message: 'Core is pure: no Node, no React, no app.' },
      { regex: '^\\.\\./[a-z-]+/(?!index\\.ts$)', message: 'Reach another area through its index.ts.' },
    ),
  },
  {
    files: ['apps/server/src/features/*/*'],
    rules: restricted({ regex: '^\\.\\./[a-z-]+/(?!index\\.ts$)', message: throughIndex }),
  },
  {
    files: ['apps/server/src/features/*/*/*'],
    rules: restricted({ regex: '^\\.\\./\\.\\./[a-z-]+/(?!index\\.ts$)', message: throughIndex }),
  },
  {
    files: ['apps/server/src/{platform,providers}/**', 'apps/mobile/src/{components,services,theme,hooks,utils}/**'],
    rules: restricted({ regex: '/features/', message: 'Shared code does not import features.' }),
  },
  {
    files: ['apps/mobile/src/features/**'],
    rules: restricted({ regex: '^@/features/[a-z-]+/', message: throughIndex }),
  },
  {
    files: tests,
    extends: [ts.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-restricted-imports': 'off',
    },
  },
);
