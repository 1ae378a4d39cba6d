const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PHONE_SOURCE = [
  '*.ts',
  '*.tsx',
  '{app,components,constants,hooks,locales,modules,providers,src,widgets}/**/*.{ts,tsx}',
];

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'src/core/application', 'src/core/domain'];
const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((outerLayer) => `./${outerLayer}`),
}));

const RESTRICTED_PATHS = [
  {
    name: 'react-native',
    importNames: ['I18nManager'],
    message: 'Mirror with the direction style and useLocale.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use requestConfirmation or showToast.' },
  { name: '@expo/vector-icons', message: 'Import one icon set directly.' },
  {
    name: 'expo-audio',
    importNames: ['useAudioRecorder', 'RecordingPresets'],
    message: 'The app never records audio.',
  },
];
const DEV_PATTERN = {
  group: ['@/dev/*', '@/test/*', '@/scripts/*'],
  message: 'This must not reach the production bundle.',
};
const INFRASTRUCTURE_PATTERN = {
  group: ['**/infrastructure/**'],
  allowTypeImports: true,
  message: 'Only the entry points wire infrastructure. Use useServices.',
};
const PLATFORM_PATTERN = {
  regex: '^(react|expo|@expo|@react|@shopify|@tanstack|nativewind|whisper|three|node:)',
  message: 'The domain and application layers are pure.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_PATHS, patterns }] },
  };
}

const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'Temporal'];

const MISSING_IN_HERMES = [
  ...[
    'PluralRules',
    'DisplayNames',
    'RelativeTimeFormat',
    'Locale',
    'ListFormat',
    'Segmenter',
    'DurationFormat',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...[
    'toSorted',
    'formatToParts',
    'formatRange',
    'toLocaleString',
    'toLocaleDateString',
    'toLocaleTimeString',
  ].map((property) => ({ property })),
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((entry) => ({ ...entry, message: 'Missing or defective on the phone.' }));

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'output', 'assets/generated', '**/.expo', '**/expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript already checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['{test,dev}/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: PHONE_SOURCE,
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|db|wav|mp3|png)$'] }],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { property: 'startFileRecordingAsync', message: 'The app never records audio.' },
      ],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/(^|\\s)(rtl|ltr|dark):/]',
          message: 'Use logical classes and colour tokens.',
        },
        {
          selector: 'TemplateElement[value.raw=/(^|\\s)(rtl|ltr|dark):/]',
          message: 'Use logical classes and colour tokens.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser code belongs in dev/.',
        },
      ],
    },
  },
  {
    // Only the media host and Google Drive are reached over the network.
    files: PHONE_SOURCE,
    ignores: ['src/core/infrastructure/{media,backup}/**'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS, 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
  restrictImports(PHONE_SOURCE, [DEV_PATTERN]),
  restrictImports(
    ['{app,components,hooks,providers,widgets}/**/*.{ts,tsx}'],
    [DEV_PATTERN, INFRASTRUCTURE_PATTERN],
  ),
  restrictImports(
    ['src/core/{domain,application}/**/*.ts'],
    [DEV_PATTERN, INFRASTRUCTURE_PATTERN, PLATFORM_PATTERN],
  ),
  // Fiber's elements take three's properties, which the DOM rule does not know.
  { files: ['components/misbaha/**/*.tsx'], rules: { 'react/no-unknown-property': 'off' } },
]);
