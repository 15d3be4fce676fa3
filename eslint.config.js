import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];

const NO_DEV_OR_TEST = {
  regex: '^[./]+/(dev|test|bench)/',
  message: 'Product code must not import dev/, test/ or bench/.',
};
const NO_SERVICES = {
  regex: '^[./]+/(src/)?services/',
  message: 'Only index.js imports src/services/. Use the injected service.',
};
const NO_USER_INTERFACE = {
  regex: '^[./]+/(screens|components|routes|hooks|theme)/|^react(-native)?$',
  message: 'Imports run one way: screens, store, domain.',
};
const DOMAIN_ONLY = {
  regex: '^(?!\\./|moment-timezone$)',
  message: 'src/domain/ imports only its own files and moment-timezone.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NO_DEV_OR_TEST, ...patterns] },
      ],
    },
  };
}

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const NO_ENVIRONMENT_SWITCH = 'Inject a stand-in from dev/ instead.';

export default defineConfig([
  globalIgnores(['build', 'android', 'ios', 'vendor', 'test-results']),
  {
    files: ['**/*.{js,jsx,cjs}'],
    extends: [js.configs.recommended],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{js,jsx,cjs}'],
    ignores: APP_FILES,
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,bench,scripts,test/browser}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/{unit,phone,contracts,support}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: [...APP_FILES, 'dev/**/*.jsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: APP_FILES,
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: MISSING_IN_HERMES },
        { name: 'TextDecoder', message: MISSING_IN_HERMES },
        { name: 'Buffer', message: MISSING_IN_HERMES },
        { name: '__DEV__', message: NO_ENVIRONMENT_SWITCH },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        { property: 'NODE_ENV', message: NO_ENVIRONMENT_SWITCH },
      ],
    },
  },
  restrictImports(['index.js', 'server/src/**/*.js']),
  restrictImports(['App.jsx', 'src/**/*.{js,jsx}'], NO_SERVICES),
  restrictImports(
    ['src/{store,api,i18n}/**/*.js'],
    NO_SERVICES,
    NO_USER_INTERFACE,
  ),
  restrictImports(['src/domain/**/*.js'], DOMAIN_ONLY),
]);
