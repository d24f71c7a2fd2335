import { attendanceRoutes } from '@flexshift/contract/attendance';
import { auditRoutes } from '@flexshift/contract/audit';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { exceptionRoutes } from '@flexshift/contract/exceptions';
import { noticeRoutes } from '@flexshift/contract/notices';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { expect, test } from 'vitest';
import { startWorld, type Person, type World } from '#test/world';
import { settleTimesheets } from './approve-timesheets';
import { repriceTimesheets } from './reprice-timesheets';

const { approve, changeHours, dispute, get, list } = timesheetRoutes;

const posted = async (world: World, timesheetId: string) => {
  const entries = await world.db
    .selectFrom('workEntry')
    .select(['paidMinutes', 'grossPence', 'chargePence'])
    .where('timesheetId', '=', timesheetId)
    .orderBy('id')
    .execute();
  return entries.map((entry) => Object.values(entry));
};
const newestNotice = async (who: Pick<Person, 'call'>) =>
  (await who.call(noticeRoutes.list)).items[0];
const openCases = async (world: World) =>
  (await world.coordinator.call(exceptionRoutes.list)).items;

function settle(world: World) {
  world.setTime('2027-01-18T12:00');
  return settleTimesheets(world.context(), '2027-01-11');
}

test('changing only the check-out keeps a check-in at the first of two 01:30s', async () => {
  const world = await startWorld('2026-10-20T09:00');
  const { id } = await world.work(
    await world.seeker(),
    '2026-10-25T01:30+01:00',
    '2026-10-25T08:00',
  );
  await world.provider.call(changeHours, {
    id,
    finishedAt: '2026-10-25T07:00',
    reason: 'Left early',
  });
  expect(await world.coordinator.call(get, { id })).toMatchObject({
    countedFrom: '2026-10-25T00:30:00.000Z',
    paidMinutes: 390,
    realMinutes: 390,
    state: 'approved',
  });
});

test('changed hours are explained to the seeker, and a dispute puts them right', async () => {
  const world = await startWorld();
  const seeker = await world.seeker({ name: 'Zoë Łąka' });
  const { id } = await world.work(seeker, '2027-01-12T09:00', '2027-01-12T17:00');
  await world.provider.call(changeHours, {
    id,
    finishedAt: '2027-01-12T15:00',
    reason: 'Left at three',
  });
  expect(await newestNotice(seeker)).toMatchObject({
    body: expect.stringContaining('From 8 h to 6 h: “Left at three”'),
    link: `/timesheets/${id}`,
  });

  expect(await seeker.refusal(dispute, { id, note: 'Wrong' })).toMatchObject({ code: 'bad_times' });
  const claim = { id, finishedAt: '2027-01-12T17:00', note: 'I stayed' };
  const opened = await seeker.call(dispute, claim);
  expect(await seeker.refusal(dispute, claim)).toMatchObject({ code: 'case_open' });
  expect(await world.provider.refusal(changeHours, { id, reason: 'Again' })).toMatchObject({
    code: 'case_open',
  });
  expect(await openCases(world)).toMatchObject([
    {
      workerName: 'Zoë Łąka',
      claimed: { paidMinutes: 480 },
      standing: { paidMinutes: 360 },
      changeReason: 'Left at three',
    },
  ]);

  const decision = { id: opened.id, upheld: true, finishedAt: '2027-01-12T16:30' };
  const answers = await Promise.all(
    [1, 2].map(() => world.coordinator.send(exceptionRoutes.decide, decision)),
  );
  expect(answers.map((answer) => answer.statusCode).sort()).toEqual([200, 409]);
  expect(await posted(world, id)).toEqual([
    [360, 7800, 1950],
    [90, 1950, 1950],
  ]);
  expect(await world.provider.refusal(changeHours, { id, reason: 'Again' })).toMatchObject({
    code: 'already_decided',
  });

  const trail = await world.coordinator.call(auditRoutes.list, { subjectId: id });
  expect(trail.items).toMatchObject([
    {
      actorName: world.coordinator.name,
      workerName: 'Zoë Łąka',
      summary: 'Hours for Tue 12 Jan set to 7.5 h (09:00–16:30), from 6 h (09:00–15:00)',
    },
    { actorName: world.provider.name },
  ]);
  await expect(world.db.deleteFrom('auditEntry').execute()).rejects.toThrow();
});

test('a dispute still open at payroll pays the clocked time, which a refusal then takes back', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const { id } = await world.work(seeker, '2027-01-12T09:00', '2027-01-12T17:00');
  await world.provider.call(changeHours, {
    id,
    finishedAt: '2027-01-12T15:00',
    reason: 'Left at three',
  });
  world.setTime('2027-01-13T09:00');
  const opened = await seeker.call(dispute, {
    id,
    finishedAt: '2027-01-12T18:00',
    note: 'I stayed late',
  });
  await settle(world);
  await settle(world);
  expect((await seeker.call(get, { id })).paidMinutes).toBe(480);
  expect((await openCases(world))[0].changeReason).toMatch(/^Paid as clocked.*“Left at three”$/);

  const refusal = await world.coordinator.refusal(exceptionRoutes.decide, {
    ...opened,
    upheld: false,
  });
  expect(refusal.fields).toEqual({ note: 'Reason is required' });
  await world.coordinator.call(exceptionRoutes.decide, {
    ...opened,
    upheld: false,
    note: 'The gate log shows 15:00',
  });
  expect((await posted(world, id)).map(([minutes]) => minutes)).toEqual([360, 120, -120]);
  expect((await newestNotice(seeker))?.body).toBe(
    'Tue 12 Jan is paid as 6 h. The gate log shows 15:00',
  );
});

test('over 30 minutes of unanswered extra time waits for a decision, and the rest is paid', async () => {
  const world = await startWorld();
  const shift = async (checkOut: string) =>
    world.work(await world.seeker(), '2027-01-12T09:00', '2027-01-12T17:00', { checkOut });
  const little = await shift('2027-01-12T17:30');
  const much = await shift('2027-01-12T17:45');
  const answered = await shift('2027-01-12T18:00');
  await world.provider.call(approve, { ids: [answered.id] });
  await settle(world);
  await settle(world);

  expect(await posted(world, little.id)).toEqual([[510, 11050, 1950]]);
  expect(await posted(world, answered.id)).toEqual([[540, 11700, 1950]]);
  expect(await posted(world, much.id)).toEqual([[480, 10400, 1950]]);
  const [extra, ...others] = await openCases(world);
  expect([extra?.kind, extra?.timesheetId, others]).toEqual(['extraTime', much.id, []]);

  await world.coordinator.call(exceptionRoutes.decide, { id: extra!.id, upheld: true });
  expect((await posted(world, much.id))[1]).toEqual([45, 975, 1950]);
});

test('impossible hours are refused, naming the field', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const { id } = await world.work(seeker, '2027-01-12T09:00', '2027-01-12T13:00');
  await world.work(seeker, '2027-01-12T14:00', '2027-01-12T17:00');
  const faultIn = async (changes: object) =>
    (await world.provider.refusal(changeHours, { id, reason: 'Checked', ...changes })).fields;

  expect(await faultIn({ finishedAt: '2027-01-12T08:00' })).toEqual({
    finishedAt: 'The finish must be after the start',
  });
  expect(await faultIn({ finishedAt: '2027-01-12T18:00' })).toEqual({
    finishedAt: 'That time has not come yet',
  });
  expect(await faultIn({ finishedAt: '2027-01-12T14:15' })).toEqual({
    finishedAt: 'That overlaps another timesheet, for Tue 12 Jan',
  });
  expect(await faultIn({ startedAt: '2027-01-11T09:00' })).toHaveProperty('startedAt');
  expect(await faultIn({ breakMinutes: 300 })).toHaveProperty('breakMinutes');
  expect(await faultIn({ reason: ' ' })).toEqual({ reason: 'Reason is required' });
});

test('each party sees only its own timesheets and its own side of the money', async () => {
  const world = await startWorld();
  const [seeker, stranger, rival] = [
    await world.seeker(),
    await world.seeker(),
    await world.newProvider(),
  ];
  const ids = [];
  for (const day of [12, 13, 14])
    ids.push((await world.work(seeker, `2027-01-${day}T09:00`, `2027-01-${day}T17:00`)).id);
  const id = ids[0]!;

  expect(await seeker.call(get, { id })).toMatchObject({
    pay: { grossPence: 10400 },
    charge: null,
  });
  expect(await world.provider.call(get, { id })).toMatchObject({
    pay: null,
    charge: { totalPence: 15600 },
  });
  for (const outsider of [stranger, rival, (await world.workspace()).admin]) {
    expect(await outsider.refusal(get, { id })).toMatchObject({ status: 404 });
  }
  expect(await rival.call(approve, { ids })).toEqual({ approved: 0 });
  expect(await rival.refusal(changeHours, { id, reason: 'Mine' })).toMatchObject({ status: 404 });
  expect(await stranger.refusal(dispute, { id, note: 'Mine' })).toMatchObject({ status: 404 });

  const first = await world.provider.call(list, { limit: 2 });
  const second = await world.provider.call(list, { limit: 2, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map((item) => item.id)).toEqual(ids);
  expect(await world.provider.call(approve, { ids })).toEqual({ approved: 3 });
  expect(await world.provider.call(approve, { ids })).toEqual({ approved: 0 });
  expect(
    (await world.provider.call(list, { state: 'approved' })).items.map((item) => item.id),
  ).toEqual(ids.toReversed());
});

test('a provider is reminded once on Friday and once on Monday morning', async () => {
  const world = await startWorld();
  await world.work(await world.seeker(), '2027-01-12T09:00', '2027-01-12T17:00');
  for (const time of ['14T13:00', '15T12:00', '15T12:01', '18T08:00', '18T11:00']) {
    world.setTime(`2027-01-${time}`);
    await world.sweep();
  }
  const { items } = await world.provider.call(noticeRoutes.list);
  expect(
    items.filter(({ link }) => link === '/timesheets').map(({ title, body }) => [title, body]),
  ).toEqual([
    ['1 timesheet to approve', expect.stringContaining('noon today')],
    ['1 timesheet to approve', expect.stringContaining('noon on Monday')],
  ]);
});

test('a late change of charge reverses the hours at the old rate and posts them at the new', async () => {
  const world = await startWorld();
  const { id, bookingId } = await world.work(
    await world.seeker(),
    '2027-01-12T09:00',
    '2027-01-12T17:00',
  );
  await world.provider.call(approve, { ids: [id] });
  await world.db
    .updateTable('booking')
    .set({ comparablePayPence: 1400, comparableChargePence: 2100 })
    .execute();
  await repriceTimesheets(world.context(), [bookingId]);
  await repriceTimesheets(world.context(), [bookingId]);
  expect(await posted(world, id)).toEqual([
    [480, 10400, 1950],
    [480, 11200, 2100],
    [-480, -10400, 1950],
  ]);
});

test('no minute is paid twice when a seeker forgets to check out between touching shifts', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const book = async (start: string, end: string) =>
    seeker.call(bookingRoutes.claim, {
      id: await world.shift(`2027-01-12T${start}`, `2027-01-12T${end}`),
    });
  const [morning, afternoon] = [await book('09:00', '13:00'), await book('13:00', '17:00')];
  world.setTime('2027-01-12T09:00');
  await seeker.call(attendanceRoutes.checkIn, { id: morning.id });
  world.setTime('2027-01-12T12:40');
  await seeker.call(attendanceRoutes.checkIn, { id: afternoon.id, startedEarly: true });
  world.setTime('2027-01-12T17:00');
  for (const { id } of [morning, afternoon]) await seeker.call(attendanceRoutes.checkOut, { id });

  expect((await world.provider.call(list)).items.map((sheet) => sheet.paidMinutes)).toEqual([
    240, 240,
  ]);
});
