import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'test/**'];
const SOURCE = ['{app,core,server}/src/**/*.{ts,tsx}', 'app/index.ts'];

const inApp = (...folders) => folders.map((folder) => `./app/src/${folder}`);
const REACT_LAYERS = inApp('screens', 'components', 'navigation', 'hooks', 'context');

// Imports point one way: screens → services → storage, backend, device → core.
const BOUNDARIES = [
  { target: './core', from: ['./app', './server', './dev'] },
  { target: './server', from: ['./app', './dev'] },
  { target: './app', from: ['./server', './dev'] },
  { target: inApp('services', 'theme'), from: REACT_LAYERS },
  { target: inApp('storage', 'backend', 'device'), from: [...REACT_LAYERS, ...inApp('services')] },
  { target: inApp('components'), from: inApp('screens', 'services', 'storage', 'backend') },
  { target: inApp('hooks', 'context'), from: inApp('screens') },
];

const notInHermes = (rule) => ({ ...rule, message: 'Hermes, which phones run, lacks this.' });

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'app/android', 'app/ios', 'data']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,dev/app}/**/*.{ts,tsx}'],
    ignores: TESTS,
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: SOURCE,
    ignores: TESTS,
    plugins: { 'import-x': importX },
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'app/tsconfig.json'] },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: BOUNDARIES }],
    },
  },
  {
    files: ['{app,core}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter']
          .map((property) => ({ object: 'Intl', property }))
          .concat([{ property: 'formatToParts' }, { property: 'formatRange' }])
          .map(notInHermes),
      ],
      'no-restricted-syntax': ['error', notInHermes({ selector: 'Property[key.name="notation"]' })],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import one file at a time, or the whole package is bundled.',
        })),
      ],
    },
  },
  {
    files: [...TESTS, 'app/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
