import { build } from 'esbuild';
import packageJson from './package.json';

// Node cannot import these as they are: core exports TypeScript, and cldr-core exports JSON.
const BUNDLED_DEPENDENCIES = ['@daycomb/core', 'cldr-core'];
const external = Object.keys(packageJson.dependencies).filter(
  (name) => !BUNDLED_DEPENDENCIES.includes(name),
);

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external,
  // Core's CommonJS dependencies call require() for Node's built-in modules.
  banner: {
    js: "const require = (await import('node:module')).createRequire(import.meta.url);",
  },
});
