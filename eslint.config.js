import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/*.integration.js'];
const WORKSPACES = ['core', 'catalog', 'ai', 'backend', 'client', 'dev', 'tests', 'bench'];

/** The other workspaces that each production workspace may import. */
const WORKSPACE_DEPENDENCIES = {
  core: [],
  catalog: ['core'],
  ai: ['catalog', 'core'],
  backend: ['ai', 'catalog', 'core'],
  client: ['catalog', 'core'],
};

const REACT_IMPORTS = {
  regex: '^(react|expo|@react-|@expo)',
  message: 'This layer runs in plain Node.',
};

const forbidLayers = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join('|')})/`,
  message: 'Client imports run one way: screens → components → hooks → store → sync.',
});

function restrictImports(workspace, directory = '', ...patterns) {
  const forbiddenWorkspaces = WORKSPACES.filter(
    (name) => name !== workspace && !WORKSPACE_DEPENDENCIES[workspace].includes(name),
  ).join('|');
  const workspacePattern = {
    regex: `^(@tsugimeshi/(${forbiddenWorkspaces})(/|$)|(\\.\\./)+((dev|tests|bench)/|(${forbiddenWorkspaces})/src/))`,
    message: 'Imports run one way: dev → client, backend; backend → ai; all → catalog → core.',
  };
  return {
    files: [`${workspace}/${directory}**/*.js`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...patterns] }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement it.';
const HERMES_RULES = {
  'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['client/**/*.js', 'dev/**/*.js', 'tests/native/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['dev/**/*.js', 'tests/**/*.js', 'bench/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['tests/native/**/*.js'], languageOptions: { globals: globals.jest } },
  ...Object.keys(WORKSPACE_DEPENDENCIES).map((workspace) => restrictImports(workspace)),
  restrictImports('core', 'src/', REACT_IMPORTS, { regex: '^node:', message: 'core has no I/O.' }),
  restrictImports('client', 'src/components/', forbidLayers('screens')),
  restrictImports('client', 'src/hooks/', forbidLayers('screens', 'components')),
  restrictImports('client', 'src/store/', forbidLayers('screens', 'components', 'hooks')),
  restrictImports(
    'client',
    'src/sync/',
    forbidLayers('screens', 'components', 'hooks', 'store'),
    REACT_IMPORTS,
  ),
  {
    files: ['client/src/**/*.js', 'core/src/**/*.js', 'catalog/src/**/*.js'],
    ignores: TEST_FILES,
    rules: HERMES_RULES,
  },
  {
    files: ['client/src/**/*.js'],
    ignores: [...TEST_FILES, 'client/src/constants/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in constants/theme.js.',
        },
        {
          selector: 'Identifier[name="__DEV__"]',
          message: 'The entry point hands services in; the app does not branch on the build.',
        },
      ],
    },
  },
];
