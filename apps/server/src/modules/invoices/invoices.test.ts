import { invoiceRoutes } from '@flexshift/contract/invoices';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { describe, expect, test } from 'vitest';
import { repriceTimesheets } from '#modules/timesheets/reprice-timesheets';
import { createProvider } from '#modules/providers/create-provider';
import { at, ROLE, startWorld, type World } from '#test/world';

const list = async (world: World, who = world.coordinator) =>
  (await who.call(invoiceRoutes.list)).items;

const until = (time: string) => ({ finishedAt: `2027-01-12T${time}` });

async function monday(world: World, date: string) {
  world.setTime(`${date}T12:00`);
  await world.sweep();
}

/** One 8-hour shift in the week of 11 January, invoiced at £156.00 and sent. */
async function sentWeek(world: World) {
  const timesheet = await world.work(await world.seeker(), '2027-01-12T09:00', '2027-01-12T17:00');
  await world.provider.call(timesheetRoutes.approve, { ids: [timesheet.id] });
  await monday(world, '2027-01-18');
  const [draft] = await list(world);
  return { timesheet, invoice: await world.coordinator.call(invoiceRoutes.send, draft) };
}

const registerForVat = (world: World, address = '1 Agency Road, Leeds') =>
  world.db.updateTable('tenant').set({ vatNumber: 'GB123456789', address }).execute();

describe('weekly invoices', () => {
  test('three timesheets of one site, role and rate make one line, rounded once', async () => {
    const world = await startWorld();
    const provider = await world.newProvider({ allInRatePence: 1999 });
    const seeker = await world.seeker();
    const ids = [];
    for (const day of [11, 12, 13]) {
      const sheet = await world.work(seeker, `2027-01-${day}T09:00`, `2027-01-${day}T16:15`, {
        siteId: provider.siteId,
      });
      ids.push(sheet.id);
    }
    await provider.call(timesheetRoutes.approve, { ids });

    world.setTime('2027-01-18T11:59');
    await world.sweep();
    expect(await list(world)).toEqual([]);
    await monday(world, '2027-01-18');
    await Promise.all([
      world.coordinator.call(invoiceRoutes.draft),
      world.coordinator.call(invoiceRoutes.draft),
    ]);

    const [draft, ...others] = await list(world);
    expect(others).toEqual([]);
    expect(await world.coordinator.call(invoiceRoutes.get, draft)).toMatchObject({
      state: 'draft',
      number: null,
      weekStart: '2027-01-11',
      totalPence: 43478,
      lines: [
        {
          description: 'Test Depot: Warehouse operative',
          quantity: 21.75,
          ratePence: 1999,
          amountPence: 43478,
        },
      ],
    });
    expect(await list(world, provider)).toEqual([]);
    expect((await provider.refusal(invoiceRoutes.get, draft)).status).toBe(404);

    await world.coordinator.call(invoiceRoutes.send, draft);
    expect(await list(world, provider)).toMatchObject([{ number: 'INV-000001', duePence: 43478 }]);
    expect((await world.provider.refusal(invoiceRoutes.pdf, draft)).status).toBe(404);
  });

  test('VAT goes on top, is fixed on sending, and the invoice is overdue after 14 days', async () => {
    const world = await startWorld();
    await registerForVat(world);
    const { invoice } = await sentWeek(world);
    expect(invoice).toMatchObject({
      totalPence: 15600,
      vatPence: 3120,
      duePence: 18720,
      dueAt: at('2027-02-01T12:00'),
    });

    await world.db.updateTable('tenant').set({ vatNumber: null, name: 'Renamed' }).execute();
    expect(await world.coordinator.call(invoiceRoutes.send, invoice)).toEqual(invoice);
    const pdf = await world.provider.call(invoiceRoutes.pdf, invoice);
    expect([pdf.fileName, Buffer.from(pdf.bytes).toString('latin1', 0, 5)]).toEqual([
      'INV-000001.pdf',
      '%PDF-',
    ]);

    world.setTime('2027-02-01T11:59');
    expect(await list(world)).toMatchObject([{ state: 'sent' }]);
    await monday(world, '2027-02-01');
    await world.sweep();
    expect(await list(world)).toMatchObject([{ state: 'overdue' }]);
    expect(await world.provider.call(invoiceRoutes.summary)).toMatchObject({
      overdue: 1,
      overduePence: 18720,
    });
    const reminders = await world.db
      .selectFrom('notice')
      .select('body')
      .where('title', 'like', '%overdue')
      .execute();
    expect(reminders).toEqual([{ body: '£187.20 is still to pay.' }]);
  });

  test('fewer hours after sending become a credit note, which comes off what is due', async () => {
    const world = await startWorld();
    await registerForVat(world);
    const { timesheet, invoice } = await sentWeek(world);
    await world.coordinator.call(timesheetRoutes.changeHours, {
      id: timesheet.id,
      ...until('15:00'),
      reason: 'Left at three',
    });
    await world.sweep();
    expect(await world.coordinator.call(invoiceRoutes.sendAll)).toEqual({ sent: 1 });

    const after = await world.provider.call(invoiceRoutes.get, invoice);
    expect(after).toMatchObject({
      state: 'sent',
      totalPence: 15600,
      offsetPence: 4680,
      duePence: 14040,
    });
    expect(await world.provider.call(invoiceRoutes.get, after.related[0])).toMatchObject({
      number: 'CN-000001',
      state: 'credited',
      totalPence: -3900,
      vatPence: -780,
      duePence: 0,
    });
  });

  test("more hours, or a higher rate, after sending join the next week's invoice once", async () => {
    const world = await startWorld();
    const { timesheet } = await sentWeek(world);
    await world.coordinator.call(timesheetRoutes.changeHours, {
      id: timesheet.id,
      ...until('18:00'),
      reason: 'Stayed on',
    });
    await world.db
      .updateTable('booking')
      .set({ comparablePayPence: 1400, comparableChargePence: 2100 })
      .execute();
    await repriceTimesheets(world.context(), [timesheet.bookingId]);
    await world.sweep();
    expect(await list(world)).toHaveLength(1);

    await monday(world, '2027-01-25');
    await world.coordinator.call(invoiceRoutes.sendAll);
    await monday(world, '2027-02-01');
    const [next, ...earlier] = await list(world);
    expect(earlier).toHaveLength(1);
    expect(await world.coordinator.call(invoiceRoutes.get, next)).toMatchObject({
      number: 'INV-000002',
      weekStart: '2027-01-18',
      totalPence: 9 * 2100 - 15600,
      lines: [
        {
          description: expect.stringContaining('adjusting the week of 11 Jan 2027'),
          quantity: -8,
          ratePence: 1950,
        },
        { quantity: 9, ratePence: 2100 },
      ],
    });
  });

  test('a cut in hours after a typed credit gives back no more than was billed', async () => {
    const world = await startWorld();
    const { coordinator } = world;
    const { timesheet, invoice } = await sentWeek(world);
    await coordinator.call(invoiceRoutes.credit, {
      id: invoice.id,
      amountPence: 10000,
      reason: 'Left early',
    });
    for (const time of ['15:00', '11:00', '09:00']) {
      await coordinator.call(timesheetRoutes.changeHours, {
        id: timesheet.id,
        ...until(time),
        reason: 'Gate log',
      });
      await world.sweep();
      expect(await coordinator.call(invoiceRoutes.sendAll)).toEqual({ sent: 1 });
    }

    const all = (await list(world)).sort((a, b) => a.number!.localeCompare(b.number!));
    expect(all.map((item) => item.totalPence)).toEqual([-10000, -3900, -1700, 0, 15600]);
    for (const item of all) expect(item).toMatchObject({ state: 'credited', duePence: 0 });
  });

  test('a cut in hours is credited to the invoice that charged most for them', async () => {
    const world = await startWorld();
    const { coordinator } = world;
    const { timesheet, invoice } = await sentWeek(world);
    await monday(world, '2027-01-25');
    for (const time of ['18:00', '11:00']) {
      await coordinator.call(timesheetRoutes.changeHours, {
        id: timesheet.id,
        ...until(time),
        reason: 'Gate log',
      });
      await world.sweep();
      expect(await coordinator.call(invoiceRoutes.sendAll)).toEqual({ sent: 1 });
    }

    expect((await coordinator.call(invoiceRoutes.get, invoice)).offsetPence).toBe(7 * 1950);
    expect((await world.provider.call(invoiceRoutes.summary)).duePence).toBe(2 * 1950);
  });

  test('a draft follows its timesheets until it is sent, and goes if they come to nothing', async () => {
    const world = await startWorld();
    const { id } = await world.work(await world.seeker(), '2027-01-12T09:00', '2027-01-12T17:00');
    await world.provider.call(timesheetRoutes.approve, { ids: [id] });
    await monday(world, '2027-01-18');
    const [draft] = await list(world);
    expect((await world.coordinator.refusal(invoiceRoutes.remove, draft)).code).toBe(
      'not_deletable',
    );

    await world.coordinator.call(timesheetRoutes.changeHours, {
      id,
      ...until('13:00'),
      reason: 'Half a day',
    });
    await world.sweep();
    expect(await list(world)).toMatchObject([{ id: draft!.id, totalPence: 7800 }]);
    await world.coordinator.call(timesheetRoutes.changeHours, {
      id,
      ...until('09:01'),
      reason: 'Wrong person',
    });
    expect((await world.coordinator.refusal(invoiceRoutes.send, draft)).code).toBe(
      'nothing_to_bill',
    );
    expect(await list(world)).toEqual([]);
  });
});

describe('typed invoices', () => {
  const lines = [{ description: `${ROLE} training`, quantity: 1.15, ratePence: 1010 }];

  test('each tenant numbers its own without gaps, however many are sent at once', async () => {
    const world = await startWorld();
    const { id, admin } = await world.workspace();
    const client = await createProvider(world.context(id), {
      companyName: 'Client',
      approved: true,
    });
    const { providerId } = world.provider;
    const drafts = await Promise.all(
      [1, 2, 3, 4, 5].map(() =>
        world.coordinator.call(invoiceRoutes.create, { providerId, lines }),
      ),
    );
    await world.coordinator.call(invoiceRoutes.remove, drafts.shift());
    const sent = await Promise.all(
      [...drafts, ...drafts].map((draft) => world.coordinator.call(invoiceRoutes.send, draft)),
    );
    expect([...new Set(sent.map((invoice) => invoice.number))].sort()).toEqual(
      [1, 2, 3, 4].map((n) => `INV-00000${n}`),
    );
    expect(sent[0]!.totalPence).toBe(1162);

    const own = await admin.call(invoiceRoutes.create, { providerId: client, lines });
    expect((await admin.call(invoiceRoutes.send, own)).number).toBe('INV-000001');
    expect((await admin.refusal(invoiceRoutes.create, { providerId, lines })).status).toBe(404);
    expect((await world.coordinator.refusal(invoiceRoutes.get, own)).status).toBe(404);
    expect((await admin.call(invoiceRoutes.customers)).items).toEqual([
      { id: client, name: 'Client' },
    ]);

    const first = await world.coordinator.call(invoiceRoutes.list, { limit: 3 });
    const rest = await world.coordinator.call(invoiceRoutes.list, { cursor: first.nextCursor! });
    expect(new Set([...first.items, ...rest.items].map((item) => item.id)).size).toBe(4);
  });

  test('credit never exceeds its invoice, and is refunded once the invoice is paid', async () => {
    const world = await startWorld();
    const { coordinator } = world;
    const { id } = await coordinator.call(invoiceRoutes.create, {
      providerId: world.provider.providerId,
      lines,
    });
    await registerForVat(world, '');
    expect((await coordinator.refusal(invoiceRoutes.send, { id })).code).toBe('address_missing');
    await registerForVat(world);
    await coordinator.call(invoiceRoutes.send, { id });
    await coordinator.call(invoiceRoutes.recordPayment, { id, reference: 'BACS 1' });

    const note = await coordinator.call(invoiceRoutes.credit, {
      id,
      amountPence: 1000,
      reason: 'Goodwill',
    });
    expect(note).toMatchObject({ state: 'sent', duePence: -1200 });
    expect(
      await coordinator.refusal(invoiceRoutes.credit, { id, amountPence: 163, reason: 'More' }),
    ).toMatchObject({
      message: 'Only £1.62 is left to credit, before VAT',
    });
    expect(
      await coordinator.call(invoiceRoutes.recordPayment, { id: note.id, reference: 'Refund 1' }),
    ).toMatchObject({ state: 'paid', duePence: 0 });
  });
});

test.each([
  ['round down', [5202, 5202, 5196]],
  ['round up', [5203, 5203, 5194]],
])('credit notes whose VAT would each %s give back exactly the VAT charged', async (_, amounts) => {
  const world = await startWorld();
  await registerForVat(world);
  const { invoice } = await sentWeek(world);
  let vatPence = invoice.vatPence;
  for (const amountPence of amounts) {
    const credit = { id: invoice.id, amountPence, reason: 'Goodwill' };
    vatPence += (await world.coordinator.call(invoiceRoutes.credit, credit)).vatPence;
  }
  expect(vatPence).toBe(0);
  for (const item of await list(world))
    expect(item).toMatchObject({ state: 'credited', duePence: 0 });
});

test('the hours behind an invoice, and behind its credit note, are listed shift by shift', async () => {
  const world = await startWorld();
  const { timesheet, invoice } = await sentWeek(world);
  await world.coordinator.call(timesheetRoutes.changeHours, {
    id: timesheet.id,
    ...until('15:30'),
    reason: 'Left early',
  });
  await world.coordinator.call(invoiceRoutes.draft);
  const note = (await list(world)).find(({ id }) => id !== invoice.id);
  const linesOf = async (who, { id }) =>
    Buffer.from((await who.call(invoiceRoutes.hours, { id })).bytes)
      .toString()
      .trim()
      .split('\r\n');

  expect(await linesOf(world.provider, invoice)).toEqual([
    'Date,Name,Site,Role,Hours,Hourly rate',
    expect.stringMatching(/^2027-01-12,[^,]+,Test Depot,Warehouse operative,8,19\.50$/),
  ]);
  expect((await linesOf(world.coordinator, note)).slice(1)).toEqual([
    expect.stringMatching(/^2027-01-12,.*,-1\.5,19\.50$/),
  ]);
  expect((await world.provider.refusal(invoiceRoutes.hours, note)).status).toBe(404);
  expect((await (await world.newProvider()).refusal(invoiceRoutes.hours, invoice)).status).toBe(
    404,
  );
});
