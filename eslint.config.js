import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

import { importZones } from './eslint.zones.js';

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/dist-*/',
    '**/.expo/',
    '**/.data/',
    'test-results/',
    'playwright-report/',
  ]),

  {
    files: ['**/*.js'],
    ignores: ['mobile/**'],
    extends: [js.configs.recommended],
    plugins: { import: importPlugin },
    rules: {
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  // The domain does no I/O, so it gets none of Node's globals.
  {
    files: ['**/*.js'],
    ignores: ['mobile/**', 'domain/src/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    files: ['domain/src/**'],
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: ['domain/src/**', 'server/src/modules/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the time from the clock that is passed in.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },

  // Browser tests and benchmarks pass functions that run in the page.
  {
    files: ['test/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },

  {
    files: ['mobile/**/*.{js,jsx}'],
    extends: [expo],
    rules: {
      // Exporting the bundles proves these for each platform, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['mobile/test/**', 'mobile/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },

  {
    files: ['{domain,server,mobile}/**/*.{js,jsx}'],
    ignores: ['*/test/**'],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-console': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'no-restricted-imports': [
        'error',
        { patterns: ['@curbloop/*', '!@curbloop/domain'] },
      ],
    },
  },
]);
