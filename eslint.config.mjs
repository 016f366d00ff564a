import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEV_IMPORTS = ['**/dev/**', '@daycomb/dev', '@daycomb/dev/**'];
const MOBILE_LAYERS = ['app', 'components', 'stores', 'services'];

// Browsers and Node have these, but in Hermes they are missing or incomplete.
const GLOBALS_MISSING_ON_PHONES = [
  'Buffer',
  'crypto',
  'document',
  'DOMParser',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'WebAssembly',
  'window',
];
const STATIC_MEMBERS_MISSING_ON_PHONES = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
};
const METHODS_MISSING_ON_PHONES = [
  'difference',
  'formatToParts',
  'intersection',
  'isSubsetOf',
  'toSorted',
  'union',
];

function restrictImports({ files, ignores = [], group }) {
  const patterns = [{ group: [...group, ...DEV_IMPORTS], message: 'See docs/architecture.md.' }];
  return { files, ignores, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function listDirectoryImports(directories) {
  return directories.flatMap((directory) => [`@/${directory}/**`, `../**/${directory}/**`]);
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.data/', 'test-results/']),
  expoConfig,
  typescriptEslint.configs.strict.map(({ rules }) => ({
    files: ['**/*.{ts,tsx}'],
    rules: rules ?? {},
  })),
  {
    rules: {
      // The compiler already checks these, and they parse every imported module.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'func-style': ['error', 'declaration', { allowTypeAnnotation: true }],
      'no-nested-ternary': 'error',
    },
  },
  restrictImports({
    files: ['core/src/**'],
    group: ['node:*', 'react', 'react-native', '@daycomb/**'],
  }),
  restrictImports({
    files: ['server/src/**'],
    ignores: ['server/src/main.ts', 'server/src/adapters/**'],
    group: ['**/adapters', '**/adapters/**'],
  }),
  MOBILE_LAYERS.map((layer, index) =>
    restrictImports({
      files: [`mobile/${layer}/**`],
      group: listDirectoryImports(['platform', ...MOBILE_LAYERS.slice(0, index)]),
    }),
  ),
  restrictImports({ files: ['mobile/platform/**'], group: listDirectoryImports(['app']) }),
  {
    files: ['core/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/test/**'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': [
        'error',
        ...Object.entries(STATIC_MEMBERS_MISSING_ON_PHONES).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property })),
        ),
        ...METHODS_MISSING_ON_PHONES.map((property) => ({ property })),
      ],
    },
  },
);
