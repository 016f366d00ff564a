import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    include: ['{core,server,dev}/test/**/*.test.ts'],
    setupFiles: ['core/test/seedProperties.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
