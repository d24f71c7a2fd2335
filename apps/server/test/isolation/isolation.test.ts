import { randomUUID } from 'node:crypto';
import type { Route } from '@flexshift/contract/core/route';
import { groupBy } from '@flexshift/rules/group';
import { FORMER_USER } from '@flexshift/rules/vocabulary';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { asWorkspace } from '#platform/database/isolation';
import { clientFor } from '#test/client';
import { onPostgres } from '#test/databases';
import { startDemoWorld } from '#test/demo-world';
import { startWorld } from '#test/world';
import { idFieldsOf, inputFor, nameOf, tablesBehind } from './coverage';
import { addRarerRecords } from './rarer-records';
import { changesIn, readRecords, tablesOf, type Row } from './records';

const CALLERS = ['seeker1', 'provider', 'coordinator', 'admin-a', 'employee-a'];
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const NAME_COLUMNS: Record<string, string[]> = {
  tenant: ['name', 'contact_email'],
  account: ['name', 'email'],
  worker: ['name'],
  staff_file: ['email'],
  provider: ['company_name', 'billing_email', 'contact_name'],
  site: ['name'],
  message: ['body'],
  staff_note: ['body'],
};

/** Colleagues see each other's names in chat. */
const showsColleagues = (route: Route) => route.path.startsWith('/workspace/channels');

type Demo = Awaited<ReturnType<typeof startDemoWorld>>;
type Records = Awaited<ReturnType<typeof readRecords>>;

const idOf = ({ values }: Row) => values.id ?? values.leave_id;

/** One row for each state that a table's rows are in, since a route may check only some. */
function oneOfEach(rows: Row[], groupOf: (row: Row) => unknown = () => '') {
  const stateOf = (row: Row) =>
    [
      groupOf(row),
      ...['state', 'status', 'kind', 'role'].map((column) => row.values[column]),
    ].join();
  return [...groupBy(rows, stateOf).values()].map((same) => idOf(same.at(-1)!));
}

/** Calls routes as one account, undoing each call, and notes whatever crosses a wall. */
async function inspectorFor(demo: Demo, records: Records, login: string, faults: Set<string>) {
  const caller = await demo.signIn(login);
  const client = clientFor(demo.app, caller.accessToken);
  const wallTo = (row: Row) => records.wallBetween(caller, row);
  const own = groupBy(
    records.rows.filter((row) => !wallTo(row)),
    (row) => row.table,
  );
  const foreign = groupBy(records.rows.filter(wallTo), (row) => row.table);

  const secretsIn = ({ table, values }: Row) =>
    ['id', ...(NAME_COLUMNS[table] ?? [])]
      .map((column) => values[column])
      .filter((value) => typeof value === 'string');
  const known = new Set([FORMER_USER, '', ...[...own.values()].flat().flatMap(secretsIn)]);
  const secrets = new Map(
    [...foreign.values()]
      .flat()
      .flatMap((row) => secretsIn(row).map((text) => [text, row] as const))
      .filter(([text]) => !known.has(text)),
  );
  const names = [...secrets].filter(([text, row]) => text !== row.values.id).map(([text]) => text);
  const fault = (route: Route, what: string) => faults.add(`${nameOf(route)} as ${login}: ${what}`);

  async function call(route: Route, input: object) {
    const { response, changes } = await demo.rolledBack(async () => ({
      response: await client.send(route, input),
      changes: await changesIn(demo.services.pool),
    }));
    const { statusCode: status, body } = response;
    if (status >= 500) fault(route, `fails with a ${status}`);
    for (const text of [
      ...(body.match(UUID) ?? []),
      ...names.filter((name) => body.includes(name)),
    ]) {
      const row = secrets.get(text);
      const isColleague = row && wallTo(row) === 'person' && showsColleagues(route);
      if (row && !isColleague && !JSON.stringify(input).includes(text))
        fault(route, `shows another's ${row.table}: ${text}`);
    }
    for (const { table, before, after } of changes) {
      const walls = [before, after].map((values) => values && wallTo({ table, values }));
      // Anyone may register, and may cause a notice to somebody in their own tenant.
      const mayAdd = route.access === 'public' || (table === 'notice' && walls[1] === 'person');
      if (walls[0] || (walls[1] && (before || !mayAdd))) fault(route, `changes another's ${table}`);
    }
    return { status, body, changed: changes.map(({ table }) => table).join() };
  }

  const rowsIn = (rows: Map<string, Row[]>, tables: string[]) =>
    tables.flatMap((table) => rows.get(table) ?? []);
  return {
    ...{ caller, call, fault },
    ownIds: (tables: string[]) => oneOfEach(rowsIn(own, tables), (row) => row.table),
    foreignIds: (tables: string[]) =>
      oneOfEach(rowsIn(foreign, tables), (row) => row.table + wallTo(row)),
  };
}

type Inspector = Awaited<ReturnType<typeof inspectorFor>>;

/** Gives the id fields that were tried with somebody else's id, in an input that the route accepts. */
async function inspect(route: Route, now: string, inspector: Inspector) {
  const { caller, call, fault, ownIds, foreignIds } = inspector;
  const fields = idFieldsOf(route, now).flatMap((field) => {
    const tables = tablesBehind(route, field);
    return tables?.length ? [{ field, tables }] : [];
  });
  let usual = Object.fromEntries(
    fields.map(({ field, tables }) => [field, ownIds(tables)[0] ?? randomUUID()]),
  );
  let optionals = false;
  const tryWith = (ids?: object) =>
    call(route, inputFor(route, { ...usual, ...ids }, { now, optionals, withEveryId: !!ids }));
  const isRead = ({ body }: { body: string }) => !body.includes('"invalid_input"');

  const bare = await tryWith();
  if (route.access !== 'public' && !route.access.includes(caller.role)) {
    if (bare.status !== 403 || bare.changed)
      fault(route, `answers ${bare.status} to the wrong role`);
    return [];
  }
  optionals = !isRead(bare) && !isRead(await tryWith({}));
  const tried = !optionals || isRead(await tryWith({})) ? ['its input'] : [];

  // The other fields get ids that work, so that a refusal is down to the foreign one.
  for (const { field, tables } of fields) {
    for (const id of ownIds(tables))
      if ((await tryWith({ [field]: id })).status === 200) usual = { ...usual, [field]: id };
  }
  for (const { field, tables } of fields) {
    const ids = foreignIds(tables);
    const nobodys = await tryWith({
      [field]: typeof ids[0] === 'number' ? 2 ** 31 - 1 : randomUUID(),
    });
    if (ids.length > 0 && isRead(nobodys)) tried.push(field);
    for (const id of ids) {
      const theirs = await tryWith({ [field]: id });
      if (JSON.stringify(theirs) !== JSON.stringify(nobodys))
        fault(
          route,
          `tells another's ${field} from an unknown one: ${theirs.status} ${theirs.body.slice(0, 120)}`,
        );
    }
  }
  return tried;
}

test.runIf(onPostgres())(
  "no route, called as any role, shows or changes another workspace's, provider's or worker's data",
  async () => {
    const demo = await startDemoWorld();
    await addRarerRecords(demo);
    const now = demo.services.clock.now();
    demo.services.clock = { now: () => now };
    const records = await readRecords(demo.db);
    const faults = new Set<string>();
    const inspectors = [];
    for (const login of CALLERS) inspectors.push(await inspectorFor(demo, records, login, faults));

    for (const route of demo.routes) {
      const tried: string[] = [];
      for (const inspector of inspectors) tried.push(...(await inspect(route, now, inspector)));
      const ids = idFieldsOf(route, now).filter(
        (field) => tablesBehind(route, field)?.length !== 0,
      );
      for (const part of ['its input', ...ids].filter((wanted) => !tried.includes(wanted)))
        faults.add(
          `${nameOf(route)} is not covered: ${part}. See coverage.ts and rarer-records.ts`,
        );
    }
    expect([...faults]).toEqual([]);
  },
  600_000,
);

test('row-level security holds a workspace to its own rows, even in a query that forgets to', async () => {
  const world = await startWorld();
  const [a, b] = [await world.workspace('A'), await world.workspace('B')];
  const [ours, theirs] = [await a.employee(), await b.employee()];
  await world.seeker();
  const inA = <Result>(query: (db: typeof world.db) => Promise<Result>) =>
    asWorkspace(world.context(a.id), ({ db }) => query(db));

  expect(await inA((db) => db.selectFrom('worker').select('id').execute())).toEqual([
    { id: ours.id },
  ]);
  expect(
    await inA((db) =>
      db
        .updateTable('worker')
        .set({ name: 'X' })
        .where('id', '=', theirs.id)
        .returning('id')
        .execute(),
    ),
  ).toEqual([]);
  await expect(
    inA((db) => db.insertInto('channel').values({ tenantId: b.id, name: 'X' }).execute()),
  ).rejects.toThrow(/row-level security/);

  const unguarded = await sql<{ name: string }>`select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity order by 1`.execute(
    world.db,
  );
  const shared = (await tablesOf(world.db))
    .filter(({ hasTenant }) => !hasTenant)
    .map(({ name }) => name);
  expect(unguarded.rows.map(({ name }) => name)).toEqual(shared);
  expect(shared, 'a table with no tenant_id has no row-level security').toEqual([
    'demo_booking',
    'first_reply',
    'instance',
    'migration',
    'minimum_wage',
    'postcode',
    'tax_table',
    'throttle',
  ]);
});
