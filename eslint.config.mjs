import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEV_IMPORTS = ['**/dev/**', '@daycomb/dev', '@daycomb/dev/**'];
const MOBILE_LAYERS = ['app', 'components', 'stores', 'services'];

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
);
