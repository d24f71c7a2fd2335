import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { countOf } from '@flexshift/rules/format';
import { sql } from 'kysely';
import { appliedMigrations, migrate, type Migrations } from '../database/migrate';
import type { Db } from '../database/schema';
import { inTransaction } from '../database/transaction';
import { connectionFor, TASK_QUEUE, type Jobs } from '../jobs';
import { SetupError } from '../refusal';
import { FORMAT, type Batch, type EndMark, type Header, type Progress } from './format';

async function* linesOf(file: string): AsyncGenerator<Header | Batch | EndMark> {
  try {
    for await (const line of createInterface({
      input: pipeline(createReadStream(file), createGunzip(), () => {}),
    }))
      yield JSON.parse(line);
  } catch (error) {
    throw new SetupError(
      `${file} is damaged, or is not a flexshift backup: ${(error as Error).message}`,
    );
  }
}

/** Builds the schema that the backup was taken in, with none of the rows that migrations add. */
async function prepareSchema(db: Db, header: Header, migrations: Migrations): Promise<void> {
  if (header.migrations.some((name) => !(name in migrations))) {
    throw new SetupError(
      `That backup is from a newer flexshift (${header.version}). Upgrade before restoring it.`,
    );
  }
  const applied = await appliedMigrations(db);
  const inUse =
    applied.length > 0 && (await sql`select from account limit 1`.execute(db)).rows.length > 0;
  if (inUse || applied.some((name) => !header.migrations.includes(name))) {
    throw new SetupError(
      'This database is already in use. Restore into a new FLEXSHIFT_DATA folder or an empty database.',
    );
  }
  await migrate(
    { db },
    Object.fromEntries(
      Object.entries(migrations).filter(([name]) => header.migrations.includes(name)),
    ),
  );
  await sql`truncate ${sql.join(header.tables.map(sql.table))} cascade`.execute(db);
}

/** Runs the statements that a query writes. */
async function runGenerated(db: Db, query: string): Promise<void> {
  const { rows } = await sql.raw<{ statement: string }>(query).execute(db);
  for (const { statement } of rows) await sql.raw(statement).execute(db);
}

/** Rows then load in any order, exactly as they were. Gives the step that puts the guards back. */
async function liftGuards(db: Db): Promise<() => Promise<void>> {
  const foreignKeys = `from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;
  const triggers = (change: string): string =>
    `select format('alter table %I ${change} trigger user', tablename) as statement from pg_tables where schemaname = 'public'`;
  const { rows: additions } = await sql
    .raw<{ statement: string }>(
      `select format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as statement ${foreignKeys}`,
    )
    .execute(db);
  await runGenerated(
    db,
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as statement ${foreignKeys}`,
  );
  await runGenerated(db, triggers('disable'));
  return async () => {
    for (const { statement } of additions) await sql.raw(statement).execute(db);
    await runGenerated(db, triggers('enable'));
    await runGenerated(
      db,
      `
      select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as statement
      from information_schema.columns, pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) sequence
      where table_schema = 'public' and sequence is not null`,
    );
  };
}

async function loadBatch(db: Db, { table, rows }: Batch): Promise<number> {
  const stored = await sql<{ name: string }>`select attname as name from pg_attribute
    where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`.execute(
    db,
  );
  const columns = sql.join(stored.rows.map((column) => sql.id(column.name)));
  const { numAffectedRows } =
    await sql`insert into ${sql.table(table)} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${rows})`.execute(db);
  return Number(numAffectedRows);
}

/** Fills an unused database from a backup and brings it up to date: all of it, or nothing. */
export function restoreBackup(
  target: { db: Db; jobs: Jobs },
  migrations: Migrations,
  file: string,
  progress: Progress,
): Promise<void> {
  return inTransaction({ db: target.db.withoutPlugins() }, async ({ db }) => {
    const lines = linesOf(file);
    const header = (await lines.next()).value as Header | undefined;
    if (header?.format !== FORMAT) throw new SetupError(`${file} is not a flexshift backup`);
    await prepareSchema(db, header, migrations);

    const restoreGuards = await liftGuards(db);
    let loaded = 0;
    let end: EndMark | undefined;
    for await (const line of lines) {
      if ('table' in line) loaded += await loadBatch(db, line);
      else end = line as EndMark;
      progress(`Restored ${countOf(loaded, 'row')} so far`);
    }
    if (end?.totalRows !== loaded)
      throw new SetupError(`${file} is incomplete, so nothing was restored`);
    await restoreGuards();

    for (const task of header.tasks)
      await target.jobs.send(TASK_QUEUE, task, { db: connectionFor(db) });
    await migrate({ db }, migrations);
    await sql`analyze`.execute(db);
  });
}
