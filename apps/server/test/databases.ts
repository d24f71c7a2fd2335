import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import pg from 'pg';
import { inject } from 'vitest';
import { startPglite } from '#platform/database/embedded';
import { openPostgres } from '#platform/database/postgres';
import { createLog } from '#platform/log';
import { testSettings } from './settings';

async function administer(statement: string) {
  const client = new pg.Client(inject('postgresUrl'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export const onPostgres = () => Boolean(inject('postgresUrl'));

/** A database of the test's own on the project's engine: migrated, unless `blank`. */
export async function openTestDatabase({ blank = false } = {}) {
  if (!onPostgres()) {
    return {
      ...(await startPglite(blank ? {} : { loadDataDir: await openAsBlob(inject('snapshot')) })),
      url: undefined,
    };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${blank ? 'template0' : 'migrated'}`);
  const url = inject('postgresUrl').replace(/postgres$/, name);
  const database = await openPostgres(url, testSettings(), createLog(testSettings()));
  return {
    ...database,
    url,
    close: () => database.close().then(() => administer(`drop database ${name} with (force)`)),
  };
}
