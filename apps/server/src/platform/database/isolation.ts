import { sql } from 'kysely';
import type { Db } from './schema';
import { inTransaction } from './transaction';

const WORKSPACE_ROLE = 'flexshift_workspace';

/** Runs under row-level security, so a query that forgets its tenant still sees no other's rows. */
export function asWorkspace<Ctx extends { db: Db; tenantId: string }, Result>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (inner) => {
    await sql`select set_config('role', ${WORKSPACE_ROLE}, true), set_config('flexshift.tenant', ${ctx.tenantId}, true)`.execute(
      inner.db,
    );
    return work(inner);
  });
}

/** Gives every table with a `tenant_id` its policy, so that a new table cannot be left out. */
export async function applyIsolation(db: Db): Promise<void> {
  await sql
    .raw(
      `
    do $$
    declare owned record;
    begin
      if not exists (select from pg_roles where rolname = '${WORKSPACE_ROLE}') then
        begin
          create role ${WORKSPACE_ROLE} nologin;
        exception when duplicate_object or unique_violation then null;
        end;
      end if;
      if not (select rolsuper from pg_roles where rolname = current_user) then
        begin
          grant ${WORKSPACE_ROLE} to current_user;
        exception when insufficient_privilege then null;
        end;
      end if;
      grant usage on schema public, pgboss to ${WORKSPACE_ROLE};
      grant select, insert, update, delete on all tables in schema public to ${WORKSPACE_ROLE};
      grant usage on all sequences in schema public to ${WORKSPACE_ROLE};
      grant select, insert on all tables in schema pgboss to ${WORKSPACE_ROLE};
      revoke all on instance from ${WORKSPACE_ROLE};
      for owned in
        select c.relname, a.attname from pg_class c join pg_attribute a on a.attrelid = c.oid
        where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and not c.relrowsecurity
          and a.attname = case c.relname when 'tenant' then 'id' else 'tenant_id' end
      loop
        execute format('alter table %I enable row level security', owned.relname);
        execute format(
          'create policy own_tenant on %I using (%I = current_setting(''flexshift.tenant'')::uuid)',
          owned.relname, owned.attname);
      end loop;
    end $$`,
    )
    .execute(db);
}
