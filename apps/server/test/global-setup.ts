import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { TestProject } from 'vitest/node';
import { realClock } from '#platform/clock';
import type { Database } from '#platform/database/database';
import { startPglite } from '#platform/database/embedded';
import { openPostgres } from '#platform/database/postgres';
import { createLog } from '#platform/log';
import { openServices } from '#server';
import { startPostgres } from './postgres';
import { testSettings } from './settings';

const settings = testSettings();
const log = createLog(settings);

async function migrate(database: Database) {
  const { jobs } = await openServices({
    database,
    settings,
    log,
    clock: realClock,
    isDemo: false,
    working: false,
  });
  await jobs.stop({ graceful: false });
}

/** Migrates once, so that each test starts from a copy. */
export default async function setUp(project: TestProject) {
  if (project.name === 'postgres') {
    const postgres = await startPostgres([
      'fsync=off',
      'max_connections=300',
      'timezone=Asia/Tokyo',
    ]);
    const client = new pg.Client(postgres.urlOf());
    await client.connect();
    await client.query('create database migrated').finally(() => client.end());
    const database = await openPostgres(postgres.urlOf('migrated'), settings, log);
    await migrate(database)
      .finally(database.close)
      .catch((error) => {
        postgres.stop();
        throw error;
      });
    project.provide('postgresUrl', postgres.urlOf());
    return postgres.stop;
  }
  const folder = mkdtempSync(join(tmpdir(), 'flexshift-snapshot-'));
  const database = await startPglite({});
  await migrate(database);
  await database.pglite.exec('checkpoint');
  writeFileSync(
    join(folder, 'data.tar'),
    Buffer.from(await (await database.pglite.dumpDataDir('none')).arrayBuffer()),
  );
  await database.close();
  project.provide('snapshot', join(folder, 'data.tar'));
  return () => rmSync(folder, { recursive: true });
}
