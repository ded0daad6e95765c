const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const NON_PRODUCT_FILES = [...TEST_FILES, 'dev/**', 'benchmarks/**', 'playwright.config.ts'];

/** The app's layers from the top. A layer does not import from the layers above it. */
const APP_LAYERS = [
  ['components'],
  ['hooks'],
  ['stores', 'recording'],
  ['api/service'],
  ['database'],
  ['platform'],
];
const APP_DIRECTORIES = [...APP_LAYERS.flat(), 'navigation', 'locales'];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: `Imports run one way: ${APP_LAYERS.map((names) => names.join(' and ')).join(' → ')}.`,
  })),
  {
    target: ['api/model', 'lib', 'functions'],
    from: APP_DIRECTORIES,
    message: 'Code that runs on the server does not import the app.',
  },
  {
    target: [...APP_DIRECTORIES, 'api/model', 'lib'],
    from: 'functions',
    message: 'The app and the server share only api/model and lib.',
  },
  {
    target: '.',
    from: ['dev', 'tests', 'benchmarks'],
    message: 'Product code does not import development code.',
  },
];

const FIREBASE_PACKAGE_PATTERN = '^@?firebase';
const REACT_PACKAGE_PATTERN = '^@?(react|expo)';

const FUNCTION_STYLE_RESTRICTION = {
  selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
  message: 'NativeWind drops a function-valued style on the phone. Use an active: class.',
};

/** TypeScript, Jest and the browser accept these, so only a phone would show the failure. */
const HERMES_MESSAGE = 'Hermes and the polyfills of Expo do not reliably provide it.';
const HERMES_RESTRICTED_GLOBALS = ['Buffer', 'crypto', 'document', 'localStorage', 'window'];
const HERMES_RESTRICTED_PROPERTIES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'intersection', allowObjects: ['z'] },
  { property: 'union', allowObjects: ['z'] },
  { property: 'difference' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
];

const DEV_GLOBAL_RESTRICTION = {
  name: '__DEV__',
  message: 'Pass a stand-in from the dev entry instead.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores(['out', '**/dist', '**/.expo', '{,dev/}{android,ios}']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-restricted-syntax': ['error', FUNCTION_STYLE_RESTRICTION],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['sibling', 'index']],
          // Parent imports precede sibling imports, in the same block.
          pathGroups: [
            { pattern: '{..,../..,../../..,../../../..}/**', group: 'sibling', position: 'before' },
          ],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],

      // These parse every imported module to find what TypeScript already reports.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: {
      'import/internal-regex': '^~/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // These run in Node, where process.env is an ordinary object.
    files: ['functions/**', ...NON_PRODUCT_FILES],
    ignores: ['dev/app/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    ignores: NON_PRODUCT_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', DEV_GLOBAL_RESTRICTION],
    },
  },
  {
    ignores: [...NON_PRODUCT_FILES, 'functions/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        DEV_GLOBAL_RESTRICTION,
        ...HERMES_RESTRICTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTED_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(
    ['components/**'],
    [
      { regex: FIREBASE_PACKAGE_PATTERN, message: 'Components reach Firebase through hooks.' },
      { regex: '^@shopify/flash-list$', importNames: ['FlashList'], message: 'Use RecyclingList.' },
    ]
  ),
  restrictImports(
    ['api/model/**', 'lib/**'],
    [FIREBASE_PACKAGE_PATTERN, REACT_PACKAGE_PATTERN].map((regex) => ({
      regex,
      message: 'api/model and lib run both in the app and on the server.',
    }))
  ),
  {
    files: TEST_FILES,
    rules: {
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|fixme)$/]',
          message: 'Every test runs.',
        },
        {
          selector: 'MemberExpression[property.name="waitForTimeout"]',
          message: 'Wait for a condition, not for a duration.',
        },
      ],
    },
  }
);
