import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps}/*/src/**/*.test.ts', 'scripts/**/*.test.ts'],
    exclude: ['**/*.phone.test.*'],
    setupFiles: ['packages/core/src/testing/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
