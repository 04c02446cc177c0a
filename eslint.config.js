import { builtinModules } from 'node:module';
import { join } from 'node:path';
import javascript from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// ESLint allows one copy of a plugin, and Expo's config brings this one.
const importPlugin = expo.find((config) => config.plugins?.import).plugins.import;

const root = import.meta.dirname;
const APP = 'apps/mobile';
const BACKEND = 'apps/backend/src';
const TESTS = ['**/*.test.{ts,tsx}', '**/{test,tests,__tests__,__mocks__}/**', '**/jest.*', 'e2e/**'];

/** Each layer of the app may import only the layers after it. */
const APP_LAYERS = [['app'], ['components'], ['hooks'], ['services', 'stores']].map((layer) =>
  layer.map((folder) => `${APP}/${folder}`),
);

const directions = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'The app imports one way: routes → components → hooks → services and stores.',
  })),
  {
    target: `${BACKEND}/common`,
    from: BACKEND,
    except: ['./common', './generated', './paths.ts'],
    message: '`common` knows no feature.',
  },
  { target: 'packages', from: 'apps', message: 'Shared code knows neither the app nor the server.' },
  { target: APP, from: 'apps/backend', message: 'The app and the server meet only in packages/shared.' },
  { target: BACKEND, from: APP, message: 'The app and the server meet only in packages/shared.' },
];

const AXIOS = { regex: '^axios(/|$)', message: 'Only services/api talks HTTP.' };
const HEAVY_ROOTS = {
  regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import the one icon or weight by its path: the package root bundles them all.',
};
const REACT = { regex: '^(react|expo|@react-|@tanstack/react)', message: 'The queue is plain TypeScript.' };
const INPUT_OUTPUT = {
  regex: `^(node:|(${builtinModules.join('|')}|axios|pg|socket\\.io.*|react.*|expo.*|@nestjs/.*)$)`,
  message: 'Shared code holds rules and shapes, and does no I/O.',
};

const forbidImports = (files, patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores([
    '**/{dist,generated,.expo,.data}/',
    `${APP}/{ios,android,public/vendor}/`,
    '**/expo-env.d.ts',
  ]),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: [`${APP}/**/*.{js,ts,tsx}`],
    extends: [expo],
    // The type checker covers these, and they parse every dependency to do it.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{js,mjs,ts}'],
    ignores: [`${APP}/**/*.{js,ts}`],
    extends: [javascript.configs.recommended, typescript.configs.recommended],
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: ['error', 'smart'] },
  },
  { files: [`${APP}/**/*.js`], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/resolver': { typescript: { project: join(root, APP, 'tsconfig.json') } },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: root, zones: directions }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  forbidImports(`${APP}/**/*.{ts,tsx}`, [AXIOS, HEAVY_ROOTS]),
  forbidImports(`${APP}/services/api/**/*.ts`, [HEAVY_ROOTS]),
  forbidImports(`${APP}/services/award-queue/**/*.ts`, [AXIOS, REACT]),
  forbidImports('packages/shared/src/**/*.ts', [INPUT_OUTPUT]),
  {
    files: ['packages/shared/src/**/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-globals': ['error', 'fetch', 'process', 'console', 'window', 'localStorage'] },
  },
  // Jest mocks are hoisted above imports and load their stand-ins with `require`.
  { files: TESTS, rules: { 'import/first': 'off', '@typescript-eslint/no-require-imports': 'off' } },
);
