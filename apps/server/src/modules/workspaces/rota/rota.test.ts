import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { leaveRoutes } from '@flexshift/contract/holiday';
import { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { rotaRoutes, type RotaInput } from '@flexshift/contract/rota';
import { employeeRoutes } from '@flexshift/contract/staff';
import { addDays } from '@flexshift/rules/time/dates';
import { expect, test } from 'vitest';
import { addSite } from '#modules/providers/add-site';
import { createProvider } from '#modules/providers/create-provider';
import { at, ROLE, startWorld } from '#test/world';

const WEEK = '2027-01-11';

async function startRota() {
  const world = await startWorld();
  const workspace = await world.workspace();
  const { admin } = workspace;
  const ctx = world.context(workspace.id);
  const client = { companyName: 'Test Client', approved: true, allInRatePence: 2000 };
  const siteId = await addSite(ctx, await createProvider(ctx, client), {
    name: 'Hall',
    postcode: 'LS1 4AP',
  });
  const eli = await workspace.employee({ name: 'Eli' });
  const fay = await workspace.employee({ name: 'Fay', ownPayPence: 1500 });
  const shift = (date: string, more: Partial<RotaInput> = {}) => ({
    ...{ siteId, date, role: ROLE, employeeId: eli.id, startTime: '09:00', endTime: '17:00' },
    ...more,
  });
  return {
    ...{ world, admin, eli, fay, shift },
    add: (...args: Parameters<typeof shift>) => admin.call(rotaRoutes.add, shift(...args)),
    publish: (weekStart = WEEK) => admin.call(rotaRoutes.publish, { weekStart }),
    shifts: async (weekStart = WEEK) => (await admin.call(rotaRoutes.week, { weekStart })).shifts,
    rows: (table: 'booking' | 'timesheet' | 'notice') =>
      world.db.selectFrom(table).selectAll().execute(),
  };
}

test('a draft that is never published books nobody, tells nobody and is no no-show', async () => {
  const { world, add, publish, shifts, rows } = await startRota();
  await add('2027-01-12');
  world.setTime('2027-01-13T09:00');
  await world.sweep();

  expect(await publish()).toEqual({ published: 0, held: 1 });
  expect(await shifts()).toMatchObject([
    { state: 'draft', problem: 'Its start passed before it was published' },
  ]);
  expect([await rows('booking'), await rows('timesheet')]).toEqual([[], []]);
  expect((await rows('notice')).filter(({ kind }) => kind === 'shift')).toEqual([]);
});

test('a week names who is on leave in it', async () => {
  const { admin, eli } = await startRota();
  const dates = ['2027-01-17', '2027-01-18'];
  await admin.call(holidayAdminRoutes.correct, {
    workerId: eli.id,
    minutes: 480,
    pence: 11200,
    reason: 'Brought over',
  });
  await eli.call(leaveRoutes.book, { dates, minutes: 480 });
  const { leave } = await admin.call(rotaRoutes.week, { weekStart: WEEK });
  expect(leave).toEqual([{ employeeId: eli.id, employeeName: 'Eli', date: '2027-01-17' }]);
});

test('drafts meet the clash and rest checks, against each other and published shifts', async () => {
  const { admin, fay, shift, add, publish, shifts } = await startRota();
  const refusal = async (...args: Parameters<typeof shift>) =>
    (await admin.refusal(rotaRoutes.add, shift(...args))).code;
  await add('2027-01-12', { startTime: '20:00', endTime: '06:00' });
  for (const state of ['draft', 'booked']) {
    expect(await shifts()).toMatchObject([{ state }]);
    expect(await refusal('2027-01-13', { startTime: '05:00', endTime: '08:00' })).toBe('overlap');
    expect(await refusal('2027-01-13')).toBe('daily_rest');
    await publish();
  }
  expect(await refusal('2027-01-15', { endTime: '09:00' })).toBe('bad_times');
  await add('2027-01-13', { employeeId: fay.id });
  expect(await shifts()).toHaveLength(2);
});

test('a draft is flagged when long weeks over a month earlier put the average above 48 hours', async () => {
  const { world, admin, fay, add, publish, shifts } = await startRota();
  const setOptOut = (optedOutAt: string | null) =>
    world.db.updateTable('worker').set({ optedOutAt }).execute();
  await setOptOut(world.context().now);
  for (let day = 0; day < 6; day++)
    await add(addDays(WEEK, day), { startTime: '07:00', endTime: '20:00' });
  for (let week = 0; week < 9; week++) {
    const weekStart = addDays(WEEK, week * 7);
    if (week > 0) await admin.call(rotaRoutes.copy, { weekStart });
    await publish(weekStart);
  }
  const later = addDays(WEEK, 13 * 7);
  await add(later);
  await add(addDays(later, 1), { employeeId: fay.id });
  await setOptOut(null);
  expect((await shifts(later)).map(({ problem }) => problem)).toEqual([
    expect.stringContaining('above 48 hours'),
    null,
  ]);
});

test('publishing twice at once books each draft once, and holds back those with a problem', async () => {
  const { admin, eli, fay, add, publish, shifts, rows } = await startRota();
  await add('2027-01-11', { breakMinutes: 30 });
  await add('2027-01-12');
  await add('2027-01-13', { employeeId: undefined });
  await add('2027-01-17', { employeeId: fay.id, startTime: '22:00', endTime: '06:00' });
  await add('2027-01-18');
  expect(await admin.call(rotaRoutes.week, { weekStart: '2027-01-14' })).toMatchObject({
    minutes: 23.5 * 60,
    wagesPence: 15.5 * 1300 + 8 * 1500,
  });

  const results = await Promise.all([publish(), publish()]);
  expect(results.map(({ published }) => published).sort()).toEqual([0, 3]);
  expect((await shifts()).map(({ state, problem }) => problem ?? state)).toEqual([
    'booked',
    'booked',
    'Needs somebody',
    'booked',
  ]);
  expect((await rows('notice')).filter(({ accountId }) => accountId === eli.id)).toMatchObject([
    { title: '2 new shifts on your rota' },
  ]);
});

test('a published shift changes hands at once, or not at all', async () => {
  const { world, admin, eli, fay, shift, add, publish, shifts, rows } = await startRota();
  await add('2027-01-12');
  await add('2027-01-13', { employeeId: fay.id });
  await publish();
  const { id } = (await shifts())[0]!;

  const clash = { ...shift('2027-01-13', { employeeId: fay.id }), id };
  expect((await admin.refusal(rotaRoutes.change, clash)).code).toBe('overlap');
  expect((await shifts())[0]).toMatchObject({ id, employeeId: eli.id, state: 'booked' });

  const moved = await admin.call(rotaRoutes.change, { ...clash, date: '2027-01-12' });
  expect(await shifts()).toMatchObject([{ ...moved, employeeId: fay.id, state: 'booked' }, {}]);
  expect(await rows('notice')).toContainEqual(
    expect.objectContaining({ accountId: eli.id, title: 'Taken off your rota' }),
  );

  world.setTime('2027-01-12T09:00');
  expect((await admin.refusal(rotaRoutes.remove, moved)).code).toBe('not_changeable');
  await admin.call(rotaRoutes.remove, { id: (await shifts())[1]!.id });
  expect(await shifts()).toMatchObject([{ ...moved, state: 'booked' }]);
});

test('a copied week keeps its times across a clock change, doubles nothing and drops leavers', async () => {
  const { admin, fay, shift, add, publish, shifts } = await startRota();
  const copy = () => admin.call(rotaRoutes.copy, { weekStart: '2027-03-29' });
  await add('2027-03-23');
  await add('2027-03-23', { employeeId: fay.id });
  await publish('2027-03-22');
  await add('2027-03-25', { employeeId: fay.id });
  await admin.call(employeeRoutes.leave, { id: fay.id });
  expect((await shifts('2027-03-22')).map(({ state }) => state)).toEqual([
    'booked',
    'open',
    'draft',
  ]);
  expect(
    (await admin.refusal(rotaRoutes.add, shift('2027-03-26', { employeeId: fay.id }))).code,
  ).toBe('not_active');

  expect([await copy(), await copy()]).toEqual([{ copied: 3 }, { copied: 0 }]);
  const copies = await shifts('2027-03-29');
  expect(copies.map(({ startsAt }) => startsAt)).toEqual(
    ['2027-03-30T09:00', '2027-03-30T09:00', '2027-04-01T09:00'].map(at),
  );
  expect(copies.flatMap(({ employeeName }) => employeeName ?? [])).toEqual(['Eli']);
});

test("work that was never on the rota can be added afterwards, and is paid at the employee's rate", async () => {
  const { admin, fay, shift, add, shifts, rows } = await startRota();
  const refusal = async (...args: Parameters<typeof shift>) =>
    (await admin.refusal(rotaRoutes.add, shift(...args))).code;
  expect(await refusal('2027-01-02', { employeeId: undefined })).toBe('needs_employee');
  expect(await refusal('2026-12-01')).toBe('bad_times');

  await add('2027-01-02', { employeeId: fay.id });
  await admin.call(exceptionRoutes.recordHours, {
    id: (await shifts('2026-12-28'))[0]!.bookingId!,
    startedAt: '2027-01-02T09:00',
    finishedAt: '2027-01-02T17:00',
  });
  expect(await rows('timesheet')).toMatchObject([
    { state: 'approved', grossPence: 12_000, holidayPence: 1448, chargePence: 2000 },
  ]);
});

test('Home lists last night’s shift for as long as it runs', async () => {
  const { world, admin, fay, add, publish } = await startRota();
  await add('2027-01-12', { startTime: '20:00', endTime: '08:00' });
  await add('2027-01-13', { employeeId: fay.id });
  await publish();
  const namesAt = async (time: string) => {
    world.setTime(time);
    return (await admin.call(rotaRoutes.home)).today.map((shift) => shift.employeeName);
  };
  expect(await namesAt('2027-01-13T07:00')).toEqual(['Eli', 'Fay']);
  expect(await namesAt('2027-01-13T08:00')).toEqual(['Fay']);
});
