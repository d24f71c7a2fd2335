import type { Route } from '@flexshift/contract/core/route';
import { sql } from 'kysely';
import { clientFor } from './client';
import type { Demo } from './open-demo';
import { sampleInput } from './sample-input';

const LOGINS = [
  'seeker1',
  'seeker2',
  'seeker3',
  'carer1',
  'provider',
  'provider-care',
  'coordinator',
  'admin-a',
  'employee-a',
];
const ROWS_A_TABLE = 12;

type Account = Awaited<ReturnType<Demo['signIn']>>;

export interface Call {
  route: Route;
  account: Account;
  input: Record<string, unknown>;
  status: number;
  message?: string;
  changedRows?: boolean;
}

/** Whether some work writes a row, other than a session's counter. Call it inside `rolledBack`. */
export async function watchingWrites<Result>(demo: Demo, work: () => Promise<Result>) {
  const count = () =>
    sql<{
      rows: number;
    }>`select sum(n_tup_ins + n_tup_del + case relname when 'session' then 0 else n_tup_upd end) as rows
      from pg_stat_xact_user_tables`
      .execute(demo.services.pool)
      // A statement that failed has undone the whole transaction.
      .then(
        ({ rows }) => rows[0]!.rows,
        () => 0,
      );
  const before = await count();
  const result = await work();
  return { result, changedRows: (await count()) > before };
}

/** The ids that an account might own, by table. */
async function idsOf(demo: Demo, account: Account) {
  const { rows: tables } = await sql<{ name: string; columns: string[] }>`
    select table_name as name, array_agg(column_name::text) as columns from information_schema.columns where table_schema = 'public'
    group by table_name having bool_or(column_name = 'id') and bool_or(column_name = 'tenant_id') and table_name not in ('session', 'listing')`.execute(
    demo.db,
  );
  const isWorker = account.role === 'seeker' || account.role === 'wsEmployee';
  const owners = {
    tenant_id: account.tenantId,
    account_id: account.id,
    worker_id: isWorker && account.id,
    provider_id: account.orgId,
  };
  const ids = new Map<string, string[]>();
  for (const { name, columns } of tables) {
    const owned = Object.entries(owners)
      .filter(([column, id]) => id && columns.includes(column))
      .map(([column, id]) => sql`${sql.ref(column)} = ${id}`);
    // A few rows in each state, so that some row suits each action; but none of a benchmark's bulk rows.
    const kinds = ['state', 'status', 'kind', 'approved', 'role', 'starts_at > now()'].filter(
      (it) => columns.includes(it.split(' ')[0]!),
    );
    const { rows } = await sql<{ id: string }>`select id::text from (
      select id, row_number() over (partition by ${sql.raw(['true', ...kinds].join())} order by id desc) as turn
      from ${sql.table(name)} where id::text not like '0000000_-%' and ${sql.join(owned, sql` and `)}) ranked order by turn limit ${ROWS_A_TABLE}`.execute(
      demo.db,
    );
    if (rows.length > 0)
      ids.set(
        name,
        rows.map((row) => row.id),
      );
  }
  return ids;
}

/** Finds, by trying the demo's records, a caller and an input that get as far into each route as any. Changes nothing. */
export async function createCallFinder(demo: Demo) {
  const accounts = await Promise.all(LOGINS.map(demo.signIn));
  const owned = new Map<Account, Map<string, string[]>>();
  for (const account of accounts) owned.set(account, await idsOf(demo, account));

  const send = ({ route, account, input }: Pick<Call, 'route' | 'account' | 'input'>) =>
    demo.rolledBack(() => clientFor(demo.app, account.accessToken).send(route, input));

  const sendWatching = ({ route, account, input }: Pick<Call, 'route' | 'account' | 'input'>) =>
    demo.rolledBack(() =>
      watchingWrites(demo, () => clientFor(demo.app, account.accessToken).send(route, input)),
    );

  async function* attempts(route: Route, account: Account, mustWrite: boolean) {
    const ids = owned.get(account)!;
    const resembles = (table: string) =>
      Number(route.path.includes(table.split('_').at(-1)!.slice(0, 5)));
    const tables = /:id|approve$/.test(route.path)
      ? [...ids.keys()].sort((a, b) => resembles(b) - resembles(a))
      : ['worker'];
    for (const table of tables) {
      for (const [turn, id] of (ids.get(table) ?? [account.id]).entries()) {
        const idFor = (field: string) => {
          const thing = field.replace(/Ids?$/, '');
          const named = ids.get(thing) ?? [...ids].find(([name]) => name.endsWith(thing))?.[1];
          return /^ids?$/.test(field) || !named ? id : named[turn % named.length]!;
        };
        let status = 0;
        for (const optionals of [false, true]) {
          const input = sampleInput(route, { now: demo.services.clock.now(), idFor, optionals });
          const call = { route, account, input };
          const { result: response, changedRows } = mustWrite
            ? await sendWatching(call)
            : { result: await send(call), changedRows: undefined };
          status = response.statusCode;
          yield {
            ...call,
            status,
            changedRows,
            message: status === 200 ? undefined : response.json().message,
          };
          if (status === 404) break;
        }
        if (status === 404 && turn > 0) break;
      }
    }
  }

  /** With `mustWrite`, it looks past a call that succeeds by finding nothing to do. */
  async function find(route: Route, mustWrite = false): Promise<Call> {
    const rank = ({ status }: Call) => [404, 403, 422, 409, 200].indexOf(status);
    let best: Call | undefined;
    for (const account of accounts.filter(
      ({ role }) => route.access === 'public' || route.access.includes(role),
    )) {
      for await (const call of attempts(route, account, mustWrite)) {
        if ((call.status === 200 && call.changedRows !== false) || call.status >= 500) return call;
        if (!best || rank(call) > rank(best)) best = call;
      }
    }
    return best!;
  }
  return { accounts, find, send };
}
