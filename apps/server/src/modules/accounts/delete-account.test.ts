import { accountRoutes } from '@flexshift/contract/accounts';
import { authRoutes } from '@flexshift/contract/auth';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { earningsRoutes } from '@flexshift/contract/earnings';
import { invoiceRoutes } from '@flexshift/contract/invoices';
import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { payrollRoutes } from '@flexshift/contract/payroll';
import { providerRoutes } from '@flexshift/contract/providers';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { seekerRoutes } from '@flexshift/contract/workers';
import { attendanceRoutes } from '@flexshift/contract/attendance';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runPayroll } from '#test/payroll';
import { PASSWORD, startWorld, type Person, type World } from '#test/world';

const deleteAccount = (person: Person) => person.call(accountRoutes.remove, { password: PASSWORD });
const bank = {
  holder: 'Z Quillfeather',
  sortCode: '089999',
  accountNumber: '66374958',
  password: PASSWORD,
};

/** The tables in which any row holds the text. */
async function tablesWith({ db }: World, text: string) {
  const { rows } = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  const found = [];
  for (const { name } of rows) {
    const hits =
      await sql`select 1 from ${sql.raw(`"${name}"`)} t where t::text ilike ${`%${text}%`} limit 1`.execute(
        db,
      );
    if (hits.rows.length > 0) found.push(name);
  }
  return found.sort();
}

test('a suspended seeker who deletes their account is paid wages and holiday as "Former user"', async () => {
  const world = await startWorld('2027-01-28T09:00');
  const { coordinator, provider } = world;
  const seeker = await world.seeker({ name: 'Zed Quillfeather', phone: '07700 900777' });
  await seeker.call(payDetailRoutes.setBank, bank);
  for (const day of ['2027-02-01', '2027-02-03']) {
    const { id } = await world.work(seeker, `${day}T09:00`, `${day}T17:00`);
    await provider.call(timesheetRoutes.approve, { ids: [id] });
  }
  await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-02-10T09:00', '2027-02-10T17:00'),
  });
  world.setTime('2027-02-05T10:00');
  await coordinator.call(seekerRoutes.suspend, {
    id: seeker.id,
    reason: 'Mr Quillfeather was rude',
  });
  expect(JSON.stringify(await seeker.call(earningsRoutes.summary))).toContain('20800');
  expect(await tablesWith(world, 'Quillfeather')).toEqual(['account', 'notice', 'worker']);

  world.setTime('2027-02-07T10:00');
  await deleteAccount(seeker);
  expect((await seeker.refusal(authRoutes.me)).status).toBe(401);
  expect(
    (await world.anyone.refusal(authRoutes.login, { email: seeker.email, password: PASSWORD }))
      .status,
  ).toBe(401);
  expect((await coordinator.refusal(seekerRoutes.reinstate, { id: seeker.id })).status).toBe(404);

  const { run, lines } = await runPayroll(world, '2027-02-01');
  expect(lines).toMatchObject([{ workPence: 208_00, holidayPaidPence: 26_00, grossPence: 234_00 }]);
  expect(JSON.stringify(await coordinator.call(payrollRoutes.lines, { id: run.id }))).toContain(
    'Former user',
  );
  await world.sweep();
  expect((await coordinator.call(invoiceRoutes.list)).items).toMatchObject([
    { totalPence: 312_00 },
  ]);
  for (const trace of ['Quillfeather', seeker.email, '900777', 'LS2 7EY'])
    expect(await tablesWith(world, trace)).toEqual([]);

  const keepsBank = async () =>
    !!(await world.db.selectFrom('payDetail').select('sealedBank').executeTakeFirstOrThrow())
      .sealedBank;
  expect(await keepsBank()).toBe(true);
  world.setTime('2027-02-12T10:00');
  await coordinator.call(payrollRoutes.markPaid, { id: run.id });
  await world.sweep();
  expect(await keepsBank()).toBe(false);
  await world.anyone.call(authRoutes.register, {
    role: 'seeker',
    email: seeker.email,
    password: PASSWORD,
  });
});

test('deleting waits for check-out, then frees future places', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const claim = async (day: string) =>
    seeker.call(bookingRoutes.claim, { id: await world.shift(`${day}T10:00`, `${day}T18:00`) });
  const [today] = [await claim('2027-01-04'), await claim('2027-01-05')];
  world.setTime('2027-01-04T10:00');
  await seeker.call(attendanceRoutes.checkIn, { id: today.id });
  expect((await seeker.refusal(accountRoutes.remove, { password: PASSWORD })).code).toBe(
    'on_shift',
  );
  world.setTime('2027-01-04T18:00');
  await seeker.call(attendanceRoutes.checkOut, { id: today.id });
  await deleteAccount(seeker);
  expect(await world.db.selectFrom('shift').select('filled').orderBy('startsAt').execute()).toEqual(
    [{ filled: 1 }, { filled: 0 }],
  );
});

test("a provider's future shifts are cancelled, and hours already worked are still billed", async () => {
  const world = await startWorld();
  const provider = await world.newProvider({
    contactName: 'Pat Quillfeather',
    companyName: 'Closing Ltd',
  });
  const seeker = await world.seeker();
  const { siteId } = provider;
  await world.work(seeker, '2027-01-06T09:00', '2027-01-06T17:00', { siteId });
  await seeker.call(bookingRoutes.claim, {
    id: await world.shift('2027-01-20T09:00', '2027-01-20T17:00', { siteId }),
  });
  await deleteAccount(provider);

  expect(
    await world.db.selectFrom('booking').select('state').orderBy('startsAt').execute(),
  ).toEqual([{ state: 'completed' }, { state: 'cancelled' }]);
  for (const trace of ['Quillfeather', provider.email])
    expect(await tablesWith(world, trace)).toEqual([]);
  expect(
    await world.coordinator.call(providerRoutes.get, { id: provider.providerId }),
  ).toMatchObject({ companyName: 'Closing Ltd', contactName: 'Former user' });
  expect((await runPayroll(world, '2027-01-04')).lines).toMatchObject([{ workPence: 104_00 }]);
  await world.sweep();
  expect((await world.coordinator.call(invoiceRoutes.list)).items).toMatchObject([
    { totalPence: 156_00 },
  ]);
});

test('every role can delete its account, but an organisation keeps one manager', async () => {
  const world = await startWorld();
  const workspace = await world.workspace();
  for (const person of [
    await world.person('seeker'),
    await world.person('provider'),
    await workspace.employee(),
  ])
    await deleteAccount(person);
  expect(await workspace.admin.refusal(accountRoutes.remove, { password: PASSWORD })).toMatchObject(
    { code: 'last_manager', message: expect.stringContaining('only admin') },
  );

  const coordinators = [world.coordinator, await world.person('coordinator')];
  const replies = await Promise.all(
    coordinators.map((one) => one.send(accountRoutes.remove, { password: PASSWORD })),
  );
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
});

test("an export holds the person's own records, and no secret or charge rate", async () => {
  const world = await startWorld();
  const [seeker, other] = [await world.seeker(), await world.seeker({ name: 'Somebody Else' })];
  await seeker.call(payDetailRoutes.setBank, bank);
  for (const worker of [seeker, other])
    await world.work(worker, '2027-01-06T09:00', '2027-01-06T17:00');
  await runPayroll(world, '2027-01-04');
  const exportOf = async (person: Person) =>
    Buffer.from((await person.call(accountRoutes.exportData)).bytes).toString();

  const text = await exportOf(seeker);
  expect(JSON.parse(text)).toMatchObject({
    account: { email: seeker.email },
    profile: { dob: '1990-05-05' },
    timesheets: [{ grossPence: 104_00 }],
    pay: {
      details: { bank: { accountNumber: bank.accountNumber } },
      payslips: [{ grossPence: 104_00 }],
    },
    holiday: { entries: expect.any(Array) },
  });
  expect(text).not.toMatch(/Somebody Else|argon2|charge/i);
  expect(JSON.parse(await exportOf(world.provider))).toMatchObject({
    sites: [{ name: 'Test Depot' }],
    requests: [{}, {}],
  });
  const workspace = await world.workspace();
  for (const person of [world.coordinator, workspace.admin, await workspace.employee()])
    expect(await exportOf(person)).toContain(person.email);
});
