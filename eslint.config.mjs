import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '**/test-*/**', 'e2e/**'];

const otherApps = {
  regex: '^@city-guide/(mobile|server|backoffice)|^(\\.\\./)+(apps/)?(mobile|server|backoffice)/',
  message: 'Apps do not import each other, and core imports no app. Move what they share into core.',
};
const coreByPath = { regex: 'packages/core', message: 'Import core as @city-guide/core/<area>.' };
const impure = {
  regex: '^(node:|react|expo|@react|axios|fastify)',
  message: 'core has no React, Node or I/O.',
};
const http = { regex: '^axios$', message: 'Only api/ speaks HTTP.' };
const allOfDateFns = {
  regex: '^date-fns(/locale)?$',
  message: 'Import date-fns/<function>: Metro keeps all of it.',
};
const upward = (folders) => ({
  regex: `^(@|\\.\\.)/(${folders.join('|')})(/|$)`,
  message: 'Imports run one way: app, components, hooks, stores, api.',
});
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [otherApps, coreByPath, ...patterns] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.data/', '**/.expo/', 'apps/mobile/{android,ios,.city}/', 'test-results/']),
  { files: ['apps/mobile/**'], extends: [expo], settings: { 'import/ignore': ['node_modules'] } },
  { ignores: ['apps/mobile/**'], extends: [js.configs.recommended, typescript.configs.recommended] },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    // The compiler checks these four, and far faster.
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  forbid(['packages/core/**'], impure, allOfDateFns),
  forbid(['apps/{server,backoffice}/**']),
  forbid(['apps/mobile/**'], http, allOfDateFns),
  forbid(['apps/mobile/components/**'], http, allOfDateFns, upward(['app'])),
  forbid(['apps/mobile/hooks/**'], http, allOfDateFns, upward(['app', 'components'])),
  forbid(['apps/mobile/stores/**'], http, allOfDateFns, upward(['app', 'components', 'hooks'])),
  forbid(['apps/mobile/api/**'], allOfDateFns, upward(['app', 'components', 'hooks', 'stores'])),
  forbid(
    ['apps/mobile/{utils,constants}/**'],
    http,
    allOfDateFns,
    upward(['app', 'components', 'hooks', 'stores', 'api']),
  ),
]);
