const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** For each directory, the others that it may import. Only `dev/` and tests import anything. */
const ALLOWED_IMPORTS = {
  domain: [],
  locales: ['domain'],
  sync: ['domain'],
  lib: ['domain', 'locales'],
  redux: ['domain', 'sync'],
  services: ['domain', 'sync', 'lib', 'assets'],
  hooks: ['domain', 'sync', 'lib', 'locales', 'services', 'redux'],
  components: ['domain', 'sync', 'lib', 'services', 'redux', 'hooks', 'assets'],
  screens: ['domain', 'sync', 'lib', 'services', 'redux', 'hooks', 'components', 'assets'],
  app: ['domain', 'sync', 'lib', 'services', 'redux', 'hooks', 'components', 'screens'],
  functions: ['domain', 'locales', 'lib/format', 'lib/settings'],
  console: [
    'domain',
    'sync',
    'lib',
    'locales',
    'services',
    'hooks/(data|interface|session)',
    'components/theme',
  ],
  scripts: ['domain', 'locales', 'lib/settings', 'components/theme', 'config'],
};

/**
 * An area imports values only from the areas before it, and the files beside the areas from none. An area that is
 * not listed stands at the `*`. `entryFiles` assemble the areas.
 */
const AREA_ORDERS = {
  domain: {
    areas: `records operations notifications
      codes photos places prices tools pools search ble nfc detections custody repairs condition rentals inspections kits counts people company auth
      materials qualifications warnings certifications projects requests messages removal imports demo signatures counter *
      registry`,
    entryFiles: [],
  },
  functions: {
    areas: 'commit limits callables invites delivery auth media migrations demo sync *',
    entryFiles: ['index', 'createFunctions', 'productionServices', 'serverContext'],
  },
};

const UI_AND_FIREBASE_PACKAGES = {
  regex: '^(react|expo|@react|@expo|firebase|@firebase|node:)',
  message: 'This directory is plain TypeScript: platform services are injected.',
};
const NATIVE_PACKAGES = {
  regex: '^(react-native|@react-native|@react-navigation|expo)',
  message: 'The console runs this code.',
};
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles the whole barrel.',
}));
const UNGUARDED_PRESSABLES = ['react-native', 'react-native-gesture-handler', 'react-native-paper'].map(
  (name) => ({
    name,
    importNames: ['Button', 'Pressable', 'TouchableHighlight', 'TouchableOpacity', 'TouchableRipple'],
    message: 'Use Touchable, which makes a double tap one action.',
  }),
);

function restrictImports(directory, packagePatterns = [], files = `${directory}/**/*.{ts,tsx}`) {
  const allowedPrefixes = [directory, ...ALLOWED_IMPORTS[directory]];
  const patterns = [
    {
      regex: `^@/(?!${allowedPrefixes.join('|')})`,
      message: `${directory}/ may import only: ${allowedPrefixes.join(', ')}.`,
    },
    { regex: '^\\.\\./', message: 'Use the @/ alias outside the current directory.' },
    ...packagePatterns,
  ];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns, paths: [...BARREL_IMPORTS, ...UNGUARDED_PRESSABLES] }],
    },
  };
}

function restrictAreaImports([directory, { areas, entryFiles }]) {
  const order = areas.split(/\s+/);
  const getRank = (area) => order.indexOf(order.includes(area) ? area : '*');
  const areaNames = readdirSync(path.join(__dirname, directory), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

  function forbidValueImports(files, prefix, names) {
    const pattern = {
      regex: `^${prefix}/(${[...names, ...entryFiles].join('|')})(/|$)`,
      allowTypeImports: true,
      message: 'Only types may come from this area: see AREA_ORDERS in eslint.config.js.',
    };
    return {
      files: [files],
      ignores: [...TEST_FILES, ...entryFiles.map((name) => `${directory}/${name}.ts`)],
      rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }] },
    };
  }

  return [
    forbidValueImports(`${directory}/*.ts`, `(\\.|@/${directory})`, areaNames),
    ...areaNames.map((area) =>
      forbidValueImports(
        `${directory}/${area}/**/*.ts`,
        `@/${directory}`,
        areaNames.filter((name) => name !== area && getRank(name) >= getRank(area)),
      ),
    ),
  ];
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'DisplayNames' },
  { property: 'localeCompare' },
].map((restriction) => ({ ...restriction, message: 'Absent or slow on Hermes.' }));

const WEB_BRANCH_MESSAGE = 'The app has no code for the web. Hand the replacement in from dev/.';
const WEB_BRANCHES = [
  ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
  'CallExpression[callee.object.name="Platform"] Property[key.name=/^(web|native)$/]',
  'UnaryExpression[operator="typeof"] > Identifier[name=/^(document|navigator|window)$/]',
].map((selector) => ({ selector, message: WEB_BRANCH_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.dev-data/', 'test-results/', '**/scratch.*']),
  expoConfig,
  {
    // Metro, Vite and the type checker already resolve every import; these rules would parse all dependencies.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright requires an object pattern as a fixture's first parameter, even when it is empty.
  {
    files: ['tests/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  ...Object.keys(ALLOWED_IMPORTS).map((directory) => restrictImports(directory)),
  restrictImports('domain', [UI_AND_FIREBASE_PACKAGES]),
  restrictImports('sync', [UI_AND_FIREBASE_PACKAGES]),
  restrictImports('console', [NATIVE_PACKAGES]),
  restrictImports('hooks', [NATIVE_PACKAGES], 'hooks/{data,interface,session}/**/*.{ts,tsx}'),
  restrictImports('app', [], 'index.ts'),
  ...Object.entries(AREA_ORDERS).flatMap(restrictAreaImports),
  {
    ignores: ['console/**', 'functions/**', 'tests/**', 'scripts/**', ...TEST_FILES],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['index.ts', '{app,components,domain,hooks,lib,redux,screens,services,sync}/**'],
    rules: { 'no-restricted-syntax': ['error', ...WEB_BRANCHES] },
  },
  {
    files: ['**/*.{web,native}.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: WEB_BRANCH_MESSAGE }] },
  },
  {
    files: ['domain/**', 'sync/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Date', property: 'now', message: 'The clock is injected.' },
        { object: 'Math', property: 'random', message: 'The random source is injected.' },
      ],
    },
  },
]);
