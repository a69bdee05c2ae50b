const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each directory in `target` must not import from any directory in `from`. */
const IMPORT_ZONES = [
  { target: ['domain', 'backend', 'frontend'], from: ['dev', 'test', 'bench'] },
  { target: ['domain', 'backend'], from: ['frontend'] },
  { target: ['domain', 'frontend'], from: ['backend'] },
  {
    target: ['frontend/src/hooks', 'frontend/src/components', 'frontend/src/adapters'],
    from: ['frontend/src/screens'],
  },
  {
    target: ['frontend/src/store', 'frontend/src/services', 'frontend/src/constants'],
    from: [
      'frontend/src/navigation',
      'frontend/src/screens',
      'frontend/src/components',
      'frontend/src/hooks',
    ],
  },
  { target: ['frontend/src/hooks'], from: ['frontend/src/components'] },
  { target: ['frontend/src/services', 'frontend/src/constants'], from: ['frontend/src/store'] },
  { target: ['backend/src/services'], from: ['backend/src/functions'] },
  {
    target: ['backend/src/repositories', 'backend/src/gateways'],
    from: ['backend/src/functions', 'backend/src/services'],
  },
];

const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only frontend/src/services and the entry import firebase.',
};

const BARREL_IMPORTS = {
  regex: '^(@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import the font or icon family by its own path; the barrel bundles every font file.',
};

const IO_IMPORTS = {
  regex: '^(node:|react|expo|@?firebase)',
  message: 'domain/ is pure TypeScript: no I/O, React or Firebase.',
};

const GENERAL_SYNTAX = [
  {
    selector: 'TSAsExpression > TSAsExpression > TSUnknownKeyword',
    message: 'Parse or narrow the value instead of casting through unknown.',
  },
  {
    selector:
      'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo)$/]',
    message: 'Every committed test runs.',
  },
];

const ENVIRONMENT_SYNTAX = [
  'Identifier[name=/^(__DEV__|FUNCTIONS_EMULATOR|JEST_WORKER_ID|NODE_ENV)$/]',
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
].map((selector) => ({
  selector,
  message: 'Product code does not detect its environment; a dev entry hands stand-ins in.',
}));

// Node and Chromium implement these, so no test would catch their use.
const HERMES_SYNTAX = [
  'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat|DisplayNames|DurationFormat|Segmenter|Locale)$/]',
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
  'MemberExpression[property.name=/^(formatToParts|formatRange)$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this Intl API on iOS or Android.' }));

const COLOR_PATTERN = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(/i';
const COLOR_SYNTAX = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
].map((selector) => ({ selector, message: 'Take colours from the theme in src/constants.' }));

const restrictSyntax = (...groups) => ({
  'no-restricted-syntax': ['error', ...GENERAL_SYNTAX, ...groups.flat()],
});
const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo,android,ios}/',
    '{artifacts,.dev-data}/',
    'backend/data/generated/',
  ]),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // tsc reports the same faults, and these rules parse every imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
      ...restrictSyntax(),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The strongly-connected-components pass is recomputed for each file, and is slower here.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|json)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Declaration merging, as React Navigation's global types use it.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{domain,backend,frontend}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      ...restrictSyntax(ENVIRONMENT_SYNTAX),
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: { ...restrictImports(IO_IMPORTS), ...restrictSyntax(ENVIRONMENT_SYNTAX, HERMES_SYNTAX) },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(BARREL_IMPORTS, FIREBASE_IMPORTS),
      ...restrictSyntax(ENVIRONMENT_SYNTAX, HERMES_SYNTAX, COLOR_SYNTAX),
    },
  },
  {
    files: ['frontend/index.{ts,tsx}', 'frontend/src/services/**/*.ts', 'frontend/**/*.d.ts'],
    rules: restrictImports(BARREL_IMPORTS),
  },
  {
    files: [
      'frontend/app.config.ts',
      'frontend/src/constants/**/*.ts',
      'frontend/src/**/illustrations/**/*.{ts,tsx}',
    ],
    rules: restrictSyntax(ENVIRONMENT_SYNTAX, HERMES_SYNTAX),
  },
  {
    files: ['**/*.{web,native}.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler swaps no module; hand an adapter in.' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
