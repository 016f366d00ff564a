import { build } from 'esbuild';
import packageJson from './package.json';

// Core exports TypeScript source, so it is the one dependency that is bundled.
const external = Object.keys(packageJson.dependencies).filter((name) => name !== '@daycomb/core');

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
