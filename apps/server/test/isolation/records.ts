import { sql } from 'kysely';
import type { Actor } from '#platform/context';
import type { Db } from '#platform/database/schema';

export interface Row {
  table: string;
  values: Record<string, unknown>;
}

export type Caller = Pick<Actor, 'id' | 'role' | 'tenantId' | 'orgId'>;

const PARENTS = ['request_id', 'shift_id', 'booking_id', 'invoice_id'];

export async function tablesOf(db: Db) {
  const { rows } = await sql<{ name: string; hasTenant: boolean }>`
    select relname as name, relname = 'tenant' or exists (
      select from pg_attribute where attrelid = c.oid and attname = 'tenant_id') as has_tenant
    from pg_class c where relnamespace = 'public'::regnamespace and relkind = 'r' order by 1`.execute(
    db,
  );
  return rows;
}

/** Every tenant's rows, with whose each is, worked out from its columns. It also starts logging changes. */
export async function readRecords(db: Db) {
  const tables = (await tablesOf(db)).filter(({ hasTenant }) => hasTenant).map(({ name }) => name);
  await sql`
    create schema watch;
    create table watch.change (xid xid8 default pg_current_xact_id(), "table" text, before jsonb, after jsonb);
    create function watch.log() returns trigger language plpgsql security definer as $$ begin
      insert into watch.change ("table", before, after) values (tg_table_name, to_jsonb(old), to_jsonb(new));
      return null;
    end $$`.execute(db);
  const rows: Row[] = [];
  for (const table of tables) {
    await sql`create trigger watch after insert or update or delete on ${sql.table(table)}
      for each row execute function watch.log()`.execute(db);
    const all =
      await sql<Row>`select ${table} as "table", to_jsonb(t) as "values" from ${sql.table(table)} t`.execute(
        db,
      );
    rows.push(...all.rows);
  }
  const byId = new Map(rows.toReversed().map((row) => [row.values.id, row]));

  function providerOf({ table, values }: Row): unknown {
    if (table === 'provider') return values.id;
    const parent = PARENTS.map((column) => values[column] && byId.get(values[column])).find(
      Boolean,
    );
    return values.provider_id ?? values.org_id ?? (parent ? providerOf(parent as Row) : undefined);
  }

  function personOf({ table, values }: Row) {
    return table === 'worker' || table === 'account'
      ? values.id
      : (values.worker_id ?? values.account_id);
  }

  /** Which wall stands between the caller and the row, if any. Managers have their whole tenant. */
  function wallBetween(caller: Caller, row: Row) {
    const tenant = row.table === 'tenant' ? row.values.id : row.values.tenant_id;
    if (tenant !== caller.tenantId) return `tenant ${tenant}`;
    const [provider, person] = [providerOf(row), personOf(row)];
    if (row.table === 'notice') return person === caller.id ? null : 'person';
    if (caller.role === 'provider')
      return provider && provider !== caller.orgId ? 'provider' : null;
    const isWorker = caller.role === 'seeker' || caller.role === 'wsEmployee';
    return isWorker && person && person !== caller.id ? 'person' : null;
  }

  return { rows, wallBetween };
}

/** What the open transaction has changed: each row as it was and as it is, less cache and token counters. */
export async function changesIn(db: Db) {
  // A statement that failed has undone the whole transaction.
  if (!(await sql`reset role`.execute(db).catch(() => null))) return [];
  const { rows } = await sql<{
    table: string;
    before: Row['values'] | null;
    after: Row['values'] | null;
  }>`
    select "table", before, after from watch.change
    where xid = pg_current_xact_id() and before is distinct from after
      and "table" <> 'catalogue_edition' and not ("table" = 'session' and (before - 'used_generation' = after - 'used_generation') is true)`.execute(
    db,
  );
  return rows;
}
