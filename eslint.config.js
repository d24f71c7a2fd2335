import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.*', '**/test/**', 'e2e/**'];

const ban = (files, group, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', 'flexshift-*/', 'test-results/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  importX.flatConfigs.typescript,
  {
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: 'apps/*/tsconfig.json',
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-undef': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['apps/*/src/**', 'packages/**'], rules: { 'no-console': 'error' } },
  { files: ['apps/server/src/cli/**'], rules: { 'no-console': 'off' } },
  {
    files: ['**/*.cjs', 'apps/mobile/*.js', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  ban(
    ['apps/mobile/**'],
    ['@flexshift/server*', '**/server/**'],
    'The app knows only the contract.',
  ),
  ban(
    ['apps/server/**'],
    ['@flexshift/mobile*', '**/mobile/**'],
    'The server never imports the app.',
  ),
  ban(
    ['packages/contract/**'],
    ['**/apps/**', 'node:*'],
    'The contract runs in the app and the server.',
  ),
  ban(['packages/rules/**'], ['**/apps/**', 'node:*', '@flexshift/contract*'], 'Rules are pure.'),
  {
    files: ['packages/rules/src/**', 'apps/server/src/modules/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time from the injected clock.',
        },
      ],
    },
  },
);
