import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** A feature may import only from the rows above its own. */
const FEATURE_STACK = [
  ['accounts'],
  ['notices'],
  ['approvals', 'packages', 'rules', 'files'],
  ['leads'],
  ['tasks', 'routing', 'calls', 'intake'],
  ['selling', 'library'],
  ['coupons'],
  ['reports', 'home', 'checklist', 'upkeep'],
];

const forbidImports = (files, regex, message) => ({
  files,
  ignores: ['**/*.test.js', '**/testing/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const featureDirections = FEATURE_STACK.flatMap((row, level) =>
  row.map((feature) => {
    const notBelow = FEATURE_STACK.slice(level)
      .flat()
      .filter((other) => other !== feature);
    const regex = `^(\\.\\./)+(${notBelow.join('|')}|app|cli|demo)/`;
    return forbidImports([`server/features/${feature}/**`], regex, 'Import only from lower features.');
  }),
);

export default [
  { ignores: ['web', 'data', 'app/{dist*,android,ios,.expo}'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  { ignores: ['app/src/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, require: false, process: false, __DEV__: false },
    },
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-literals': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/**/*.test.js', 'app/src/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  forbidImports(['domain/**'], '^node:|/(server|app)/', 'The domain runs on both sides, and imports neither.'),
  forbidImports(['server/platform/**'], '/(features|app|cli|demo)/', 'The platform imports no feature.'),
  forbidImports(['app/**'], '/server/', 'The app reaches the server only over HTTP.'),
  ...featureDirections,
];
