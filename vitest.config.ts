import { defineConfig } from 'vitest/config';
import { findPostgres } from './apps/server/test/postgres.ts';

// A zone far from the UK shows up any code that leans on the machine's own.
process.env.TZ = 'Pacific/Auckland';

const shared = {
  setupFiles: ['test/seed-properties.ts'],
  testTimeout: 180_000,
  hookTimeout: 60_000,
  isolate: false,
};
const server = {
  ...shared,
  include: ['apps/server/{src,test}/**/*.test.ts'],
  globalSetup: 'apps/server/test/global-setup.ts',
};

export default defineConfig({
  test: {
    maxWorkers: 3,
    projects: [
      { test: { ...shared, name: 'rules', include: ['packages/*/src/**/*.test.ts'] } },
      { test: { ...server, name: 'embedded' } },
      ...(findPostgres() ? [{ test: { ...server, name: 'postgres' } }] : []),
    ],
  },
});
