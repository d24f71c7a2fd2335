import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'rules',
          include: ['packages/*/src/**/*.test.ts'],
          setupFiles: ['test/seed-properties.ts'],
          testTimeout: 60_000,
          isolate: false,
        },
      },
    ],
  },
});
