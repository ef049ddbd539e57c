const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each folder of `src`, with the folders that it may import besides itself. */
const LAYERS = {
  domain: [],
  device: ['domain'],
  native: ['device', 'domain'],
  journal: ['device', 'domain'],
  i18n: ['device', 'domain'],
  ui: ['i18n', 'domain'],
  state: ['journal', 'i18n', 'device', 'domain'],
  features: ['state', 'ui', 'journal', 'i18n', 'device', 'domain'],
  app: ['features'],
};

const NOT_IN_HERMES = 'Hermes lacks this, though Node and Chromium have it.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'dev/phone/{ios,android}']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // The type checker does this, and these parse every dependency to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
            { target: './src/root.tsx', from: './src/native' },
            ...Object.entries(LAYERS).map(([layer, below]) => ({
              target: `./src/${layer}`,
              from: './src',
              except: [layer, ...below].map((folder) => `./${folder}`),
            })),
          ],
        },
      ],
    },
  },
  { files: ['src/**/*.test.ts'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^es-toolkit(/[^/]+)?$',
              message: 'Import each function by its own path: Metro bundles a whole index file.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal'].map((name) => ({ name, message: NOT_IN_HERMES })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app never uses the network.',
        })),
        { name: '__DEV__', message: 'Stand-ins are handed in by an entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
            (property) => ({ object: 'Intl', property }),
          ),
        ].map((banned) => ({ ...banned, message: NOT_IN_HERMES })),
      ],
    },
  },
]);
