import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import globals from 'globals';
import {boundaries} from './scripts/lint/boundaries.js';
import {hermesGaps} from './scripts/lint/hermesGaps.js';

const APP = ['app/**/*.js'];
const TESTS = ['**/*.test.js', 'app/src/testing/**'];

const sidedStyle = {
  selector:
    'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
  message: 'Use start and end: left and right do not mirror alike everywhere.',
};

export default [
  {ignores: ['app/dist/', 'app/android/', 'app/ios/']},
  js.configs.recommended,
  {
    plugins: {'import-x': importX},
    settings: {'import-x/ignore': ['node_modules']},
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', {ignore: ['^[^.]']}],
    },
  },
  {
    ignores: ['app/src/**', 'rules/src/**'],
    languageOptions: {globals: globals.node},
  },
  {
    // Functions passed to the page run in the browser.
    files: [
      'e2e/**',
      'bench/**',
      'scripts/**',
      'app/**/*.web.js',
      'app/web/**',
    ],
    languageOptions: {globals: globals.browser},
  },
  {files: TESTS, languageOptions: {globals: globals.node}},
  ...reactNative
    // Its Flow and TypeScript parsers are left out, so type syntax is an error.
    .filter(config => !config.languageOptions?.parser)
    .map(config => ({...config, files: APP})),
  {
    files: APP,
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    rules: {'react/react-in-jsx-scope': 'off'},
  },
  {
    files: ['app/src/**/*.js'],
    ignores: TESTS,
    plugins: {i18next},
    rules: {
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      'no-restricted-syntax': ['error', sidedStyle],
      'react/jsx-no-leaked-render': ['error', {validStrategies: ['ternary']}],
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', {skip: ['Span']}],
    },
  },
  {files: TESTS, languageOptions: {globals: globals.jest}},
  {files: ['app/src/**', 'rules/src/**'], ignores: TESTS, rules: hermesGaps},
  ...boundaries(TESTS),
];
