const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Libraries that need a phone. Only `src/services/native/` imports them. */
const NATIVE_LIBRARIES = [
  '@infinitered/*',
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  'expo-camera',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-intent-launcher',
  'expo-linking',
  'expo-local-authentication',
  'expo-localization',
  'expo-notifications',
  'expo-print',
  'expo-screen-capture',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-text-extractor',
];
const UI_LIBRARIES = ['react', 'react-*', 'expo', 'expo-*', '@tanstack/*', 'zustand'];

const LAYERS = ['app', 'components', 'context', 'hooks', 'stores', 'operations', 'db', 'services'];

/**
 * Lets `src/<directory>/` import values only from itself, `allowedLayers`, `lib/` and `constants/`.
 * Types may come from any layer.
 */
function restrictImports(directory, allowedLayers, forbiddenLibraries) {
  const forbiddenLayers = LAYERS.filter((layer) => ![directory, ...allowedLayers].includes(layer));
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
      allowTypeImports: true,
      message: `Data moves route → component → hook → operation → repository or service.`,
    },
    { regex: '^(@|(\\.\\./)+)(dev|test|bench|e2e)/', message: 'src/ must build without tooling.' },
    {
      regex: '^@expo/vector-icons$',
      message: 'Import @expo/vector-icons/Ionicons: the root bundles every font.',
    },
    ...forbiddenLibraries.map((library) => ({
      regex: `^${library.replace('*', '.*')}(/|$)`,
      message: `src/${directory}/ may not import this library.`,
    })),
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'dev/public/vendor/',
      'ios/',
      'android/',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      // dev/public/vendor/ is filled when the preview starts.
      'import/no-unresolved': ['error', { ignore: ['^\\./vendor/'] }],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(test)?/' },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'window',
        'navigator',
        'localStorage',
        'Buffer',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports('app', ['components', 'context', 'hooks', 'stores'], NATIVE_LIBRARIES),
  restrictImports('components', ['context', 'hooks', 'stores'], NATIVE_LIBRARIES),
  restrictImports('context', ['components', 'hooks', 'stores'], NATIVE_LIBRARIES),
  restrictImports('hooks', ['context', 'stores', 'operations', 'db'], NATIVE_LIBRARIES),
  restrictImports('stores', [], NATIVE_LIBRARIES),
  restrictImports('operations', ['db'], [...NATIVE_LIBRARIES, ...UI_LIBRARIES]),
  restrictImports('db', [], [...NATIVE_LIBRARIES, ...UI_LIBRARIES]),
  restrictImports('services', [], []),
  restrictImports('lib', [], [...NATIVE_LIBRARIES, ...UI_LIBRARIES]),
  restrictImports('constants', [], NATIVE_LIBRARIES),
]);
