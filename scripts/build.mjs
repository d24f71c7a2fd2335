// Builds the server and the web app, each only if its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { BUILT_COMMAND, ensureInstalled, EXPO, EXPO_ENV, root, run } from './support.mjs';

const SHARED_SOURCES = [
  'package-lock.json',
  'scripts/build.mjs',
  'packages/rules/src',
  'packages/contract/src',
];

/** @param {string} path @returns {string[]} */
function filesIn(path) {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** @param {string} output @param {string[]} sources @param {() => Promise<void> | void} build @returns {Promise<void>} */
async function buildIfStale(output, sources, build) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_SOURCES, ...sources].flatMap((source) =>
    filesIn(join(root, source)),
  )) {
    if (!/\.test\./.test(file)) hash.update(file).update(readFileSync(file));
  }
  const [digest, stamp] = [hash.digest('hex'), join(root, output, '.built-from')];
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  rmSync(join(root, output), { recursive: true, force: true });
  await build();
  writeFileSync(stamp, digest);
}

/** @returns {Promise<void>} */
async function buildServer() {
  const { build } = await import('esbuild');
  await build({
    entryPoints: { flexshift: join(root, 'apps/server/src/cli/main.ts') },
    outdir: dirname(BUILT_COMMAND),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The package's own dependencies are those with binaries or data files, which cannot be bundled.
    external: [
      ...Object.keys(JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).dependencies),
      'pg-native',
    ],
    banner: {
      js: `#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);`,
    },
  });
}

/** @returns {void} */
function buildWebApp() {
  console.error('Building the web app…');
  if (
    !run(process.execPath, [EXPO, 'export', '-p', 'web'], {
      cwd: join(root, 'apps/mobile'),
      env: EXPO_ENV,
    })
  )
    process.exit(1);
  for (const file of filesIn(join(root, 'apps/mobile/dist')).filter((name) =>
    /\.(js|css|ttf)$/.test(name),
  )) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

ensureInstalled();
await buildIfStale('apps/server/dist', ['apps/server/src'], buildServer);
await buildIfStale(
  'apps/mobile/dist',
  ['src', 'assets', 'public', 'app.json', 'index.ts', 'metro.config.js'].map(
    (name) => `apps/mobile/${name}`,
  ),
  buildWebApp,
);
