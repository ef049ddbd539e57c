import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    setupFiles: ['test/support/seed.ts', 'test/support/clean-up.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{src,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules', 'test/{samples,phone}/**'],
        },
      },
      { extends: true, test: { name: 'samples', include: ['test/samples/**/*.test.ts'] } },
    ],
  },
});
