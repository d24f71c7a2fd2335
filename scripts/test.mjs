// Runs every test. A part whose program is missing is skipped, which in CI is a failure.
import './build.mjs';
import { join } from 'node:path';
import { root, run } from './support.mjs';

const { tsImport } = await import('tsx/esm/api');
const { findPostgres } = await tsImport('../apps/server/test/postgres.ts', import.meta.url);
const { browserOptions } = await tsImport('../e2e/support/browser.ts', import.meta.url);

const vitest = ['vitest/vitest.mjs', 'run', '--project'];
const parts = [
  { name: 'Rules', command: [...vitest, 'rules'] },
  { name: 'Server, on the embedded database', command: [...vitest, 'embedded'] },
  {
    name: 'Server, on PostgreSQL',
    command: [...vitest, 'postgres'],
    missing: !findPostgres() && 'PostgreSQL',
  },
  {
    name: 'App, under the iOS and Android presets',
    command: ['jest/bin/jest.js'],
    folder: 'apps/mobile',
  },
  {
    name: 'Browser',
    command: ['@playwright/test/cli.js', 'test'],
    missing: !browserOptions.executablePath && 'Chromium',
  },
];

const outcomes = parts.map(({ name, command: [program, ...args], folder = '', missing }) => {
  if (missing)
    return { name, failed: process.env.CI === 'true', note: `SKIPPED: ${missing} was not found` };
  console.log(`\n=== ${name} ===`);
  const options = { cwd: join(root, folder), env: { FLEXSHIFT_BUILT: '1' }, stdio: 'inherit' };
  const passed = run(process.execPath, [join(root, 'node_modules', program), ...args], options);
  return { name, failed: !passed, note: passed ? 'passed' : 'FAILED' };
});

console.log(`\n${outcomes.map(({ name, note }) => `${name}: ${note}`).join('\n')}`);
process.exitCode = outcomes.some(({ failed }) => failed) ? 1 : 0;
