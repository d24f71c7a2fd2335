import { accountRoutes } from '@flexshift/contract/accounts';
import { appointmentRoutes, slotRoutes } from '@flexshift/contract/appointments';
import { authRoutes } from '@flexshift/contract/auth';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { applicationRoutes, seekerRoutes } from '@flexshift/contract/workers';
import { expect, test } from 'vitest';
import { ROLE, startWorld, type World } from '#test/world';

const form = {
  name: "Zoë Łąka-O'Test",
  dob: '2000-06-16',
  phone: '+44 (0)7700 900123',
  postcode: ' ls27ey ',
  rtwType: 'citizen' as const,
  mode: 'flex' as const,
  skills: [ROLE, ROLE],
};
const checked = {
  dob: form.dob,
  rtwType: form.rtwType,
  rtwExpiresOn: null,
  weeklyCapMinutes: null,
};

async function apply(world: World) {
  const seeker = await world.person('seeker');
  await seeker.call(applicationRoutes.submit, form);
  return seeker;
}

async function meet(world: World, workerId: string, kind: 'interview' | 'idCheck') {
  const start = kind === 'idCheck' ? '2027-01-04T15:00' : '2027-01-04T14:00';
  const { items } = await world.coordinator.call(slotRoutes.publish, {
    kind,
    start,
    minutes: 30,
    count: 1,
    place: 'The office',
  });
  const { id } = await world.coordinator.call(appointmentRoutes.book, {
    slotId: items[0]!.id,
    workerId,
  });
  return () => world.coordinator.call(appointmentRoutes.markAttendance, { id, attended: true });
}

test('an application is tidied, and is refused with the field at fault', async () => {
  const world = await startWorld();
  const seeker = await world.person('seeker');
  const faultOf = async (change: object) =>
    (await seeker.refusal(applicationRoutes.submit, { ...form, ...change })).fields;

  expect(await faultOf({ dob: '2011-01-05' })).toEqual({ dob: 'The minimum age to work is 16' });
  expect(await faultOf({ dob: '2030-01-01' })).toEqual({ dob: 'Check the year of birth' });
  expect(await faultOf({ postcode: 'LS2' })).toEqual({
    postcode: 'Enter a full postcode, like LS1 4AP',
  });
  expect(await faultOf({ phone: 'call me' })).toHaveProperty('phone');
  expect(await faultOf({ skills: ['astronaut'] })).toHaveProperty('role');
  expect((await seeker.call(authRoutes.me)).workerStatus).toBeNull();

  expect(await seeker.call(applicationRoutes.submit, { ...form, dob: '2011-01-04' })).toMatchObject(
    {
      id: seeker.id,
      status: 'submitted',
      postcode: 'LS2 7EY',
      skills: [ROLE],
    },
  );
  expect(await seeker.call(authRoutes.me)).toMatchObject({
    name: form.name,
    workerStatus: 'submitted',
  });
  expect((await seeker.refusal(applicationRoutes.submit, form)).code).toBe('already_applied');
});

test('an applicant can claim only after ID, training, vetting, the terms and activation', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const seeker = await apply(world);
  const { id } = seeker;
  const shift = { id: await world.shift('2027-01-12T09:00', '2027-01-12T17:00') };
  const refusalOf = async (...call: Parameters<typeof coordinator.refusal>) =>
    (await coordinator.refusal(...call)).code;

  await (
    await meet(world, id, 'interview')
  )();
  expect(await refusalOf(seekerRoutes.verifyId, { id, ...checked })).toBe('no_id_check');
  const attend = await meet(world, id, 'idCheck');
  expect(await refusalOf(seekerRoutes.verifyId, { id, ...checked })).toBe('no_id_check');
  expect(await refusalOf(seekerRoutes.setRightToWork, { id, ...checked })).toBe('wrong_status');
  expect(await refusalOf(seekerRoutes.markCheck, { id, check: 'training' })).toBe('wrong_status');
  await attend();
  expect((await seeker.refusal(seekerRoutes.verifyId, { id, ...checked })).status).toBe(403);

  const student = { id, ...checked, rtwType: 'studentVisa' as const };
  expect((await coordinator.refusal(seekerRoutes.verifyId, student)).fields).toEqual({
    rtwExpiresOn: 'A visa needs its end date',
    weeklyCapMinutes: 'A student visa needs its weekly limit',
  });
  const visa = { ...student, weeklyCapMinutes: 1200, rtwExpiresOn: '2027-09-30' };
  expect(await refusalOf(seekerRoutes.verifyId, { ...visa, rtwExpiresOn: '2027-01-03' })).toBe(
    'right_to_work_ended',
  );
  expect(await coordinator.call(seekerRoutes.verifyId, visa)).toMatchObject({
    ...visa,
    status: 'idVerified',
  });

  const mark = async (check: 'training' | 'vetting') =>
    (await coordinator.call(seekerRoutes.markCheck, { id, check })).status;
  expect([await mark('vetting'), await mark('vetting')]).toEqual(['idVerified', 'idVerified']);
  expect(await refusalOf(seekerRoutes.activate, { id })).toBe('wrong_status');
  expect(await mark('training')).toBe('trained');
  expect(await refusalOf(seekerRoutes.activate, { id })).toBe('terms_not_accepted');
  expect((await seeker.refusal(bookingRoutes.claim, shift)).code).toBe('not_active');

  await seeker.call(applicationRoutes.acceptTerms);
  await coordinator.call(seekerRoutes.activate, { id });
  await seeker.call(bookingRoutes.claim, shift);

  const { dob, rtwType, ...own } = form;
  expect((await seeker.refusal(applicationRoutes.update, { ...own, dob: '1990-01-01' })).code).toBe(
    'already_verified',
  );
  expect((await seeker.refusal(applicationRoutes.update, { ...own, rtwType })).code).toBe(
    'already_verified',
  );
  for (const route of [applicationRoutes.update, accountRoutes.rename]) {
    expect((await seeker.refusal(route, { ...own, name: 'Zoë Moved' })).fields).toEqual({
      name: 'Your ID has been checked, so ask your coordinator to change this',
    });
  }
  await seeker.call(applicationRoutes.update, { ...own, dob, postcode: 'EH1 1YZ' });
  await coordinator.call(seekerRoutes.setRightToWork, { ...visa, name: 'Zoë Moved' });
  expect((await seeker.call(authRoutes.me)).name).toBe('Zoë Moved');
  expect(await world.db.selectFrom('worker').select('nation').execute()).toEqual([
    { nation: 'scotland' },
  ]);

  await coordinator.call(seekerRoutes.setRightToWork, { ...visa, rtwExpiresOn: '2027-01-11' });
  expect(await world.db.selectFrom('booking').select('state').execute()).toEqual([
    { state: 'cancelled' },
  ]);
});

test('rejecting frees their meetings, and reinstating skips no check', async () => {
  const world = await startWorld();
  const seeker = await apply(world);
  const { id } = seeker;
  await meet(world, id, 'idCheck');
  await world.coordinator.call(seekerRoutes.reject, { id, reason: 'No work in your area' });
  expect(await seeker.call(applicationRoutes.get)).toMatchObject({
    status: 'rejected',
    statusReason: 'No work in your area',
  });
  const [slot] = (await seeker.call(slotRoutes.free, { kind: 'idCheck' })).items;
  expect((await seeker.refusal(appointmentRoutes.book, { slotId: slot!.id })).code).toBe(
    'wrong_status',
  );
  expect((await world.coordinator.refusal(seekerRoutes.suspend, { id, reason: 'Why' })).code).toBe(
    'wrong_status',
  );
  expect(await world.coordinator.call(seekerRoutes.reinstate, { id })).toMatchObject({
    status: 'submitted',
    statusReason: null,
  });
});

test('suspending releases future work at once, and reinstating restarts the count of no-shows', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const { id } = seeker;
  const claim = async (day: number) =>
    seeker.call(bookingRoutes.claim, {
      id: await world.shift(`2027-01-${day}T09:00`, `2027-01-${day}T13:00`),
    });
  const statusAfter = async (day: number) => {
    world.setTime(`2027-01-${day}T14:00`);
    await world.sweep();
    return (await seeker.call(authRoutes.me)).workerStatus;
  };
  const { shiftId } = await world.db
    .selectFrom('booking')
    .select('shiftId')
    .where('id', '=', (await claim(10)).id)
    .executeTakeFirstOrThrow();
  await world.coordinator.call(seekerRoutes.suspend, { id, reason: 'A complaint' });
  expect(await world.db.selectFrom('shift').select('filled').execute()).toEqual([{ filled: 0 }]);
  expect((await seeker.refusal(bookingRoutes.claim, { id: shiftId })).message).toMatch(/suspended/);
  await world.coordinator.call(seekerRoutes.reinstate, { id });

  for (const day of [11, 12, 13]) await claim(day);
  expect(await statusAfter(13)).toBe('suspended');
  await world.coordinator.call(seekerRoutes.reinstate, { id });
  for (const day of [18, 19, 20]) await claim(day);
  expect([await statusAfter(19), await statusAfter(20)]).toEqual(['active', 'suspended']);
});

test('a coordinator finds seekers by status, any part of a name, or an email', async () => {
  const world = await startWorld();
  const ann = await world.seeker({ name: 'Ann Smith' });
  await world.seeker({ name: 'Bob Smithson', status: 'submitted' });
  await world.seeker({ name: 'Cy 100%' });
  await (await world.workspace()).employee({ name: 'Dee Smith' });
  const names = async (input: object) =>
    (await world.coordinator.call(seekerRoutes.list, input)).items.map(({ name }) => name);

  expect(await names({ q: 'SMITH' })).toEqual(['Ann Smith', 'Bob Smithson']);
  expect(await names({ q: 'smith ann' })).toEqual(['Ann Smith']);
  expect(await names({ q: '00%' })).toEqual(['Cy 100%']);
  expect(await names({ q: '%' })).toEqual([]);
  expect(await names({ q: 'b sm' })).toEqual(['Bob Smithson']);
  expect(await names({ q: ann.email.toUpperCase() })).toEqual(['Ann Smith']);
  expect(await names({ status: ['submitted'] })).toEqual(['Bob Smithson']);
  const { nextCursor } = await world.coordinator.call(seekerRoutes.list, { limit: 2 });
  expect(await names({ cursor: nextCursor })).toEqual(['Cy 100%']);
});

test("the Key Information Document uses the reader's minimum wage, adds up, and fits two sides", async () => {
  const world = await startWorld();
  const [adult, youth] = [await apply(world), await world.seeker({ dob: '2007-06-01' })];
  const { example } = await adult.call(applicationRoutes.keyInformation);
  expect(example.map(({ value }) => value)).toEqual([
    '£445.20',
    '−£40.60',
    '−£16.26',
    '−£13.01',
    '£375.33',
  ]);
  expect(JSON.stringify(await youth.call(applicationRoutes.keyInformation))).toContain(
    'At least £10.86 an hour',
  );
  const { bytes } = await adult.call(applicationRoutes.document, { document: 'keyInformation' });
  expect([1, 2]).toContain(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\/Type \/Page\b/g)?.length,
  );
});
