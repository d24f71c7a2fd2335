import { holidayRoutes, leaveRoutes } from '@flexshift/contract/holiday';
import { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { noticeRoutes } from '@flexshift/contract/notices';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { giveBalance, payWeek, workDays, type Seeker } from '#test/holiday';
import { startWorld } from '#test/world';
import { mergeMovements } from './merge-movements';

const rowsOf = ({ bytes }: { bytes: Uint8Array }) =>
  parse<Record<string, string>>(Buffer.from(bytes), { columns: true, bom: true });

test('the roll-forward carries over, closes and agrees with payroll', async () => {
  const world = await startWorld();
  const { call } = world.coordinator;
  await call(holidayAdminRoutes.setYear, { startMonth: 1, startDay: 20 });
  const [zoe, other] = [await world.seeker({ name: "Zoë Łąka-O'Test, Jr" }), await world.seeker()];
  await workDays(world, zoe, '2027-01-11', [12, 12, 12, 12]);
  await payWeek(world, '2027-01-11');
  await zoe.call(leaveRoutes.book, { dates: ['2027-01-22'], minutes: 180 });
  await workDays(world, other, '2027-01-21', [8]);
  await payWeek(world, '2027-01-18');

  await mergeMovements(world.context());
  const opening = { pence: 7532, minutes: 360 };
  expect(await call(holidayAdminRoutes.report, {})).toMatchObject({
    leaveYear: { name: '2027/28', from: '2027-01-20', to: '2028-01-19' },
    years: [{ year: 2027 }, { year: 2026 }],
    opening,
    accrued: { pence: 1255, minutes: 60 },
    paid: { pence: 3766, minutes: 180 },
    topUpPence: 134,
    closing: { pence: 5021, minutes: 240 },
    liability: { pence: 5021, minutes: 240, workerCount: 2 },
    payroll: { runCount: 1, paidPence: 3900, ledgerPaidPence: 3900 },
    reconciles: true,
  });
  expect(await zoe.call(holidayRoutes.year, { year: 2026 })).toMatchObject({
    closing: opening,
    years: [{ year: 2027 }, { year: 2026 }],
  });

  const first = await call(holidayAdminRoutes.balances, { limit: 1 });
  expect(first.items).toMatchObject([{ id: zoe.id, pence: 3766 }]);
  expect(
    (await call(holidayAdminRoutes.balances, { cursor: first.nextCursor! })).items,
  ).toMatchObject([{ id: other.id }]);
  expect((await call(holidayAdminRoutes.balances, { q: "o'test" })).items).toHaveLength(1);

  const statement = rowsOf(await zoe.call(holidayRoutes.statement, { year: 2027, format: 'csv' }));
  expect(statement.map((row) => row['Money (£)'])).toEqual(['75.32', '-37.66']);
  const pdf = await zoe.call(holidayRoutes.statement, { year: 2027, format: 'pdf' });
  expect([pdf.fileName, Buffer.from(pdf.bytes).toString('latin1', 0, 4)]).toEqual([
    'holiday-statement-2027-28.pdf',
    '%PDF',
  ]);
  const records = rowsOf(
    await call(holidayAdminRoutes.exportRecords, { from: '2021-01-25', to: '2027-01-25' }),
  );
  expect(records).toHaveLength(6);
  expect(records.at(-1)).toMatchObject({
    Name: zoe.name,
    'Top-up paid (£)': '1.34',
    'Leave dates': '2027-01-22 (180 min)',
  });
  expect(rowsOf(await call(holidayAdminRoutes.exportBalances))).toHaveLength(2);

  await world.db
    .updateTable('holidayAccount')
    .set({ pence: 1 })
    .where('workerId', '=', other.id)
    .execute();
  expect((await call(holidayAdminRoutes.report, {})).reconciles).toBe(false);
  await world.db
    .updateTable('holidayAccount')
    .set({ pence: 1255 })
    .where('workerId', '=', other.id)
    .execute();
});

test('a correction stops at zero, and money left with no time is paid in the next run', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  await giveBalance(world, seeker, 2, 2600);
  const correction = { workerId: seeker.id, minutes: -180, reason: 'Taken before the move' };
  expect(await world.coordinator.call(holidayAdminRoutes.correct, correction)).toEqual({
    wroteOff: true,
  });
  expect((await seeker.call(holidayRoutes.entries, { limit: 2 })).items).toMatchObject([
    { kind: 'writeOff', minutes: 60 },
    { kind: 'correction', minutes: -180, working: correction.reason },
  ]);
  expect((await payWeek(world, '2027-01-04'))(seeker)?.holidayPaidPence).toBe(2600);
  expect(await seeker.refusal(holidayAdminRoutes.correct, correction)).toMatchObject({
    status: 403,
  });
});

test('those with leave left are reminded 8 and 4 weeks before the year ends, once each', async () => {
  const world = await startWorld();
  const [saver, taker] = [await world.seeker(), await world.seeker()];
  for (const seeker of [saver, taker]) await giveBalance(world, seeker, 6, 7800);
  await taker.call(leaveRoutes.book, { dates: ['2027-03-30'], minutes: 360 });
  const remindersOf = async (seeker: Seeker) =>
    (await seeker.call(noticeRoutes.list, {})).items.filter(
      (notice) => notice.title === 'The leave year ends on 31 Mar 2027',
    );
  const counts = [];
  for (const date of ['2027-02-02', '2027-02-03', '2027-03-02', '2027-03-03', '2027-03-04']) {
    world.setTime(`${date}T09:00`);
    await world.sweep();
    counts.push((await remindersOf(saver)).length);
  }
  expect(counts).toEqual([0, 1, 1, 2, 2]);
  expect(await remindersOf(taker)).toEqual([]);
});

test('opening balances are previewed, reported by row and never doubled', async () => {
  const world = await startWorld();
  const workspace = await world.workspace();
  const [ann, bea, outsider] = [
    await world.seeker({ name: 'Ann Test' }),
    await world.seeker({ name: 'Béa Test' }),
    await workspace.employee(),
  ];
  await Promise.all([world.seeker({ name: 'Sam Twin' }), world.seeker({ name: 'Sam Twin' })]);
  const file = Buffer.from(
    [
      '\uFEFFHoliday balances;;;',
      '',
      'E-mail;Full name;Balance (hours);Balance (£)',
      `${ann.email.toUpperCase()};;37,5;1.040,50`,
      ';béa  test;7:30;£97.50',
      ';;;',
      ';Sam Twin;1;13',
      `${outsider.email};;1;13`,
      ';Ann Test;1;13',
      `${bea.email};;-1;lots`,
    ].join('\r\n'),
  );
  const upload = (commit: boolean, bytes = file) =>
    world.coordinator.call(holidayAdminRoutes.importBalances, { file: bytes, commit });
  const totalOf = async (seeker: Seeker) => (await seeker.call(holidayRoutes.summary, {})).balance;

  const preview = await upload(false);
  expect(preview).toMatchObject({ ready: 2, errors: 4, imported: 0 });
  expect(preview.rows.map(({ row, summary }) => [row, summary])).toEqual([
    [3, '2 people are called Sam Twin. Give the email'],
    [4, `Nobody here has the email "${outsider.email}"`],
    [5, 'Ann Test is also in row 1'],
    [6, expect.stringContaining('Pounds "lots" is not an amount')],
    [1, 'Ann Test: £1,040.50 and 37 h 30 min'],
    [2, 'Béa Test: £97.50 and 7 h 30 min'],
  ]);
  expect((await totalOf(ann)).totalPence).toBe(0);

  const both = await Promise.all([upload(true), upload(true)]);
  expect(both.map(({ imported, skipped }) => [imported, skipped]).sort()).toEqual([
    [0, 2],
    [2, 0],
  ]);
  expect(await totalOf(ann)).toMatchObject({ availablePence: 104_050, availableMinutes: 2250 });
  const changed = await upload(true, Buffer.from(`Email,Hours,Pounds\n${bea.email},8,104`));
  expect(changed.rows[0]?.summary).toContain('already has an opening balance of £97.50');
});

test("a workspace runs its own staff's holiday, and sees nobody else's", async () => {
  const world = await startWorld();
  const { admin, employee } = await world.workspace();
  const [staff, seeker] = [await employee(), await world.seeker()];
  await giveBalance(world, seeker, 6, 7800);
  await admin.call(holidayAdminRoutes.importBalances, {
    file: Buffer.from(`Name,Hours,Pounds\n${staff.name},8,90`),
    commit: true,
  });
  await admin.call(leaveRoutes.book, { workerId: staff.id, dates: ['2027-01-08'], minutes: 480 });
  expect((await staff.call(leaveRoutes.list, {})).items).toMatchObject([
    { state: 'booked', pence: 10_400 },
  ]);
  expect((await admin.call(holidayAdminRoutes.report, {})).liability.pence).toBe(9000);
  expect(await admin.refusal(holidayRoutes.summary, { workerId: seeker.id })).toMatchObject({
    status: 404,
  });
  expect(
    await world.coordinator.refusal(holidayRoutes.entries, { workerId: staff.id }),
  ).toMatchObject({ status: 404 });
});
