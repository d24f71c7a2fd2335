import { createWriteStream } from 'node:fs';
import { link, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { countOf } from '@flexshift/rules/format';
import { sql } from 'kysely';
import { appliedMigrations } from '../database/migrate';
import type { Db } from '../database/schema';
import { TASK_QUEUE } from '../jobs';
import { VERSION } from '../package';
import { FORMAT, type Batch, type EndMark, type Header, type Progress } from './format';

// Whatever would let the holder of a backup sign in stays out of it.
const LEFT_OUT = ['migration', 'session', 'throttle'];
const SIGNING_KEY = sql`where name <> 'signingKey'`;

async function readHeader(db: Db): Promise<Header> {
  const tables = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public' and tablename <> all(${LEFT_OUT}) order by 1`.execute(
    db,
  );
  const tasks = await sql<{
    data: object;
  }>`select data from pgboss.job where name = ${TASK_QUEUE} and state < 'completed'`.execute(db);
  return {
    format: FORMAT,
    version: VERSION,
    migrations: await appliedMigrations(db),
    tables: tables.rows.map((table) => table.name),
    tasks: tasks.rows.map((task) => task.data),
  };
}

async function* linesOf(db: Db, progress: Progress): AsyncGenerator<string> {
  const lineOf = (value: Header | Batch | EndMark): string => `${JSON.stringify(value)}\n`;
  const header = await readHeader(db);
  yield lineOf(header);
  let totalRows = 0;
  for (const table of header.tables) {
    await sql`declare backup no scroll cursor for
      select row_to_json(whole_row)::text as json from ${sql.table(table)} whole_row ${table === 'instance' ? SIGNING_KEY : sql``}`.execute(
      db,
    );
    for (;;) {
      const { rows } = await sql<{ json: string }>`fetch 2000 from backup`.execute(db);
      if (rows.length === 0) break;
      totalRows += rows.length;
      progress(`Backed up ${countOf(totalRows, 'row')} so far`);
      yield lineOf({ table, rows: `[${rows.map((row) => row.json).join()}]` });
    }
    await sql`close backup`.execute(db);
  }
  yield lineOf({ totalRows });
}

/** Writes one consistent snapshot. The file appears only when it is whole, and never replaces another. */
export async function writeBackup(db: Db, file: string, progress: Progress): Promise<void> {
  const draft = `${file}.partial`;
  try {
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((snapshot) =>
        pipeline(
          linesOf(snapshot.withoutPlugins(), progress),
          createGzip(),
          createWriteStream(draft, { mode: 0o600, flush: true }),
        ),
      );
    await link(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
