import { bookingRoutes } from '@flexshift/contract/bookings';
import { invoiceRoutes } from '@flexshift/contract/invoices';
import { staffingRoutes } from '@flexshift/contract/staffing';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { expect, test } from 'vitest';
import { setQualification } from '#modules/qualifications/set-qualification';
import {
  LONDON,
  MANCHESTER,
  noticesOf,
  postNights,
  setStanding,
  WAKEFIELD,
  YORK,
} from '#test/staffing';
import { at, startWorld, type World } from '#test/world';

const TITLE = 'Warehouse operative at Test Depot';

async function takeNextStep(world: World, id: string) {
  const { nextStepAt } = await world.provider.call(staffingRoutes.get, { id });
  world.setTime(nextStepAt!);
  await world.sweep();
  return world.provider.call(staffingRoutes.get, { id });
}

test('before posting, a provider sees counts of qualified, free seekers, and why it will be hard', async () => {
  const world = await startWorld();
  const qualified = async (details = {}, expiresOn?: string) => {
    const seeker = await world.seeker(details);
    await setQualification(world.context(), { workerId: seeker.id, code: 'first-aid', expiresOn });
    return seeker;
  };
  for (const postcode of [WAKEFIELD, YORK, MANCHESTER]) await qualified({ postcode, mode: 'flex' });
  await qualified({ postcode: LONDON });
  await qualified({ mode: 'hub' });
  await qualified({}, '2027-01-10');
  await world.seeker();
  await (
    await qualified()
  ).call(bookingRoutes.claim, { id: await world.shift('2027-01-12T06:00', '2027-01-12T14:00') });

  const request = {
    ...{
      siteId: world.provider.siteId,
      role: 'warehouse-operative',
      qualifications: ['first-aid' as const],
    },
    ...{ start: '2027-01-12T09:00', end: '2027-01-12T17:00', headcount: 1 },
  };
  const hardReason =
    'Only 2 qualified, free seekers within 25 miles, which is fewer than 3 for each place.';
  expect(await world.provider.call(staffingRoutes.reach, request)).toEqual({
    ...{ within10: 1, within25: 2, within50: 3, wouldTravel: 2 },
    ...{ hardReason, minutes: 480, ratePence: 1950 },
  });
  expect(
    await world.provider.call(
      staffingRoutes.get,
      await postNights(world, '2027-01-12', 1, request),
    ),
  ).toMatchObject({ hardReason });

  await qualified();
  expect((await world.provider.call(staffingRoutes.reach, request)).hardReason).toBeNull();
  const easy = await postNights(world, '2027-01-12', 1, request);
  expect(await world.provider.call(staffingRoutes.get, easy)).toMatchObject({
    hardReason: null,
    timeline: [],
  });
  await world.coordinator.call(staffingRoutes.setTerms, { id: easy.id, hardToStaff: true });
  expect((await world.provider.call(staffingRoutes.get, easy)).hardReason).toBe(
    'Flagged by a coordinator.',
  );

  const rival = await world.newProvider();
  expect((await rival.refusal(staffingRoutes.reach, request)).status).toBe(404);
  expect(
    (await rival.refusal(staffingRoutes.setTerms, { id: easy.id, upliftCapPence: 100 })).status,
  ).toBe(404);
  expect(
    (await world.coordinator.refusal(staffingRoutes.setTerms, { id: easy.id, upliftCapPence: 100 }))
      .status,
  ).toBe(403);
});

test('the ladder climbs while gaps remain, and its uplift reaches pay, holiday and the invoice', async () => {
  const world = await startWorld('2027-01-04T20:00');
  const [favourite, nearby, further, distant] = [
    await world.seeker(),
    await world.seeker(),
    await world.seeker({ postcode: MANCHESTER }),
    await world.seeker({ postcode: LONDON }),
  ];
  await setStanding(world, favourite, 'favourite');
  const { id, shifts } = await postNights(world, '2027-01-11', 1, {
    headcount: 2,
    upliftCapPence: 200,
  });
  expect(await noticesOf(world, favourite)).toEqual([`Invitation: ${TITLE}`]);
  expect(await noticesOf(world, nearby)).toEqual([]);

  expect((await world.provider.call(staffingRoutes.get, { id })).nextStepAt).toBe(
    at('2027-01-05T20:00'),
  );
  await takeNextStep(world, id);
  expect([await noticesOf(world, nearby), await noticesOf(world, further)]).toEqual([
    [`Staff needed: ${TITLE}`],
    [],
  ]);
  const early = await nearby.call(bookingRoutes.claim, shifts[0]);
  await takeNextStep(world, id);
  expect(await noticesOf(world, further)).toEqual([`Staff needed: ${TITLE}`]);
  expect((await takeNextStep(world, id)).upliftCostPence).toBe(24 * 129);
  expect((await takeNextStep(world, id)).upliftCostPence).toBe(24 * 258);
  expect(await noticesOf(world, nearby)).toContain(`Your pay has gone up: ${TITLE}`);
  expect((await takeNextStep(world, id)).stepsLeft).toEqual([]);
  expect(await noticesOf(world, world.coordinator)).toEqual([`Needs a coordinator: ${TITLE}`]);
  expect(await noticesOf(world, distant)).toEqual([]);

  await further.call(bookingRoutes.claim, shifts[0]);
  world.setTime('2027-01-11T12:00');
  await world.sweep();
  const { timeline } = await world.provider.call(staffingRoutes.get, { id });
  expect(timeline.map(({ summary, filledSince }) => [summary, filledSince])).toEqual([
    ['Flagged as hard to staff', 0],
    ['Invited 1 favourite', 0],
    ['Told 2 matching seekers nearby', 1],
    ['Told 1 matching seeker further off, within 50 miles', 0],
    ['£1.00 an hour extra on 1 shift, which adds up to £30.96 before VAT', 0],
    ['£2.00 an hour extra on 1 shift, which adds up to £30.96 before VAT', 0],
    ['Handed to a coordinator, with 1 place unfilled', 1],
    ['No gaps are left to fill', 0],
  ]);

  const timesheet = await world.attend(nearby, early.id, '2027-01-11T20:00', '2027-01-12T08:00');
  expect(timesheet).toMatchObject({ basePayPence: 1500, grossPence: 18000, holidayPence: 2173 });
  await world.provider.call(timesheetRoutes.approve, { ids: [timesheet.id] });
  world.setTime('2027-01-18T12:00');
  await world.sweep();
  const [draft] = (await world.coordinator.call(invoiceRoutes.list)).items;
  expect((await world.coordinator.call(invoiceRoutes.get, draft)).lines).toMatchObject([
    { quantity: 12, ratePence: 2208, amountPence: 26496 },
  ]);
});

test('an uplift goes only to close gaps, never passes the cap, and is never taken back', async () => {
  const world = await startWorld();
  const { id, shifts } = await postNights(world, '2027-01-16', 4, { upliftCapPence: 100 });
  await (await world.seeker()).call(bookingRoutes.claim, shifts[0]);
  const uplifts = async () =>
    (await world.db.selectFrom('shift').select('upliftPence').orderBy('startsAt').execute()).map(
      (shift) => shift.upliftPence,
    );
  // With nobody to ask, the first three steps passed at once.
  expect(await uplifts()).toEqual([50, 50, 0, 0]);

  await world.provider.call(staffingRoutes.climb, { id, step: 'fullUplift' });
  await world.provider.call(staffingRoutes.climb, { id, step: 'fullUplift' });
  expect(await uplifts()).toEqual([50, 100, 0, 0]);
  expect((await world.provider.call(staffingRoutes.get, { id })).stepsLeft).toEqual([
    'coordinator',
  ]);

  await world.provider.call(staffingRoutes.setTerms, { id, upliftCapPence: 30 });
  world.setTime('2027-01-05T09:00');
  await world.sweep();
  expect(await uplifts()).toEqual([50, 100, 30, 0]);
  await world.provider.call(staffingRoutes.setTerms, { id, hardToStaff: false });
  world.setTime('2027-01-10T09:00');
  await world.sweep();
  expect(await uplifts()).toEqual([50, 100, 30, 0]);
});

test('the fill report gives each postcode area its rate and time to fill, worst first', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  const { siteId } = await world.newProvider({}, YORK);
  const leeds = await world.shift('2027-01-06T09:00', '2027-01-06T17:00', { headcount: 2 });
  await world.shift('2027-01-07T09:00', '2027-01-07T17:00', { siteId });
  await world.shift('2027-01-08T09:00', '2027-01-08T17:00');
  world.setTime('2027-01-04T12:00');
  await seeker.call(bookingRoutes.claim, { id: leeds });
  for (const time of ['2027-01-07T16:00', '2027-01-08T16:00', '2027-01-08T16:01']) {
    world.setTime(time);
    await world.sweep();
  }
  expect(
    await world.coordinator.call(staffingRoutes.fillReport, {
      from: '2027-01-01',
      to: '2027-01-31',
    }),
  ).toMatchObject({
    items: [
      { area: 'YO', name: 'York', places: 1, filled: 0, minutesToFill: null },
      { area: 'LS', name: 'Leeds', places: 2, filled: 1, minutesToFill: 180 },
    ],
    total: { places: 3, filled: 1 },
  });
});
