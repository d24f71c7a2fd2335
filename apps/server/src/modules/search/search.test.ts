import { bookingRoutes } from '@flexshift/contract/bookings';
import { requestRoutes } from '@flexshift/contract/requests';
import { roleRoutes } from '@flexshift/contract/roles';
import { searchRoutes } from '@flexshift/contract/search';
import { tripRoutes } from '@flexshift/contract/trips';
import { slotsOf } from '@flexshift/rules/search';
import { describe, expect, test } from 'vitest';
import { setRate } from '#modules/rates/set-rate';
import { at, ROLE, startWorld } from '#test/world';

const dayShift = (world, date, details?) => world.shift(`${date}T09:00`, `${date}T17:00`, details);
const idsFound = async (seeker, criteria?) =>
  (await seeker.call(searchRoutes.search, criteria)).items.map(({ id }) => id);

describe('searching', () => {
  test('a long-term role is one result, full-time from 35 hours, until it ends', async () => {
    const world = await startWorld();
    const seeker = await world.seeker();
    const post = (end) =>
      world.provider.call(requestRoutes.post, {
        siteId: world.provider.siteId,
        role: ROLE,
        start: '2027-01-11T09:00',
        end: `2027-01-11T${end}`,
        headcount: 1,
        term: 'longTerm',
        urgent: false,
        pattern: { weekdays: [1, 2, 3, 4, 5], until: '2027-02-26' },
      });
    const [full, part] = [await post('16:00'), await post('15:45')];

    expect((await seeker.call(searchRoutes.search, { kinds: ['fullTime'] })).items).toMatchObject([
      { requestId: full.id, days: 'Mon to Fri', paidMinutes: 35 * 60, grossPence: 45_500 },
    ]);
    expect(await idsFound(seeker, { kinds: ['partTime'], from: '2027-01-12' })).toEqual([
      part.shifts[1].id,
    ]);
    expect(await idsFound(seeker, { weekdays: [6] })).toEqual([]);
    await world.db
      .updateTable('shift')
      .set({ cancelledAt: world.context().now })
      .where('requestId', '=', part.id)
      .execute();
    expect(await idsFound(seeker)).toEqual([full.shifts[0].id]);
  });

  test('a shift leaves the board when it fills, and returns when a place is freed', async () => {
    const world = await startWorld();
    const [seeker, rival] = [await world.seeker(), await world.seeker()];
    const id = await dayShift(world, '2027-01-12');
    const booking = await rival.call(bookingRoutes.claim, { id });
    expect(await idsFound(seeker)).toEqual([]);
    await rival.call(bookingRoutes.cancel, booking);
    expect(await idsFound(seeker)).toEqual([id]);
  });

  test('a new rate or everyday name shows in the very next search, which says why it matches', async () => {
    const world = await startWorld();
    const seeker = await world.seeker();
    await dayShift(world, '2027-01-12');
    expect(await idsFound(seeker, { role: 'boxwrangler' })).toEqual([]);

    const [role] = (await seeker.call(roleRoutes.list, { q: 'warehouse' })).items;
    await world.coordinator.call(roleRoutes.update, { ...role, everydayNames: ['box wrangler'] });
    await setRate(world.context(), { role: ROLE, effectiveFrom: '2027-01-11', basePayPence: 1450 });
    expect((await seeker.call(searchRoutes.search, { role: 'boxwrangler' })).items).toMatchObject([
      {
        hourlyPence: 1450,
        reasons: ['Matches “box wrangler”', 'One of your roles', 'Within your 15 miles'],
      },
    ]);
  });

  test('bad input is refused with its cause, and so is a seeker who is not Active', async () => {
    const world = await startWorld();
    const seeker = await world.seeker();
    const refusal = (input) => seeker.refusal(searchRoutes.search, input);
    expect((await refusal({ postcode: 'Leeds' })).message).toMatch('not a UK postcode');
    expect((await refusal({ postcode: 'im1 1aa' })).message).toMatch('outside the UK');
    expect((await refusal({ from: '2027-02-02', to: '2027-02-01' })).code).toBe('bad_dates');
    for (const key of [
      [0, 0, '2027-02-31T00:00:00.000Z', seeker.id],
      [0, 0, null, seeker.id],
      'x',
    ]) {
      const cursor = Buffer.from(JSON.stringify(key)).toString('base64url');
      expect((await refusal({ cursor })).status).toBe(422);
    }
    expect(
      (await (await world.seeker({ status: 'trained' })).refusal(searchRoutes.search)).code,
    ).toBe('not_active');
  });

  test('an empty search is offered the smallest changes that find something, with counts', async () => {
    const world = await startWorld();
    const seeker = await world.seeker();
    const { siteId } = await world.newProvider({}, 'YO1 7HH');
    await dayShift(world, '2027-01-12', { siteId });
    await dayShift(world, '2027-01-19');
    await dayShift(world, '2027-01-20');
    await dayShift(world, '2027-01-12', { roleId: 'loader' });
    await world.trip('2027-01-11', 3, { siteId });

    const { items } = await seeker.call(searchRoutes.suggestions, {
      role: ROLE,
      miles: 5,
      to: '2027-01-14',
    });
    expect(items.map(({ label, count }) => [label, count])).toEqual([
      ['Within 25 miles', 1],
      ['Other dates', 2],
      [expect.stringMatching(/Loader|Other warehouse work/), 1],
      ['Hub trips, with travel and a room', 1],
    ]);
    for (const { criteria, count } of items)
      expect(await idsFound(seeker, criteria)).toHaveLength(count);
  });
});

describe('the detail of work', () => {
  test('a trip over Easter and a clock change shows 48 hours, its holiday and both paydays', async () => {
    const world = await startWorld('2027-03-01T09:00', { basePayPence: 1400 });
    const seeker = await world.seeker();
    const id = await world.trip('2027-03-26', 4);
    expect(await seeker.call(searchRoutes.trip, { id })).toMatchObject({
      paidMinutes: 48 * 60,
      grossPence: 67_200,
      holidayPence: 4 * 2028,
      paydays: [
        { date: '2027-04-02', grossPence: 50_400 },
        { date: '2027-04-09', grossPence: 16_800 },
      ],
    });
    const booking = await seeker.call(tripRoutes.join, { id });
    expect(await seeker.call(searchRoutes.trip, { id })).toMatchObject({
      bookingId: booking.id,
      blocker: null,
      placesLeft: 4,
    });
  });

  test('the pay shown is the pay on the timesheet, with an unpaid break and an odd finish', async () => {
    const world = await startWorld('2027-01-04T09:00', { basePayPence: 1274 });
    const seeker = await world.seeker();
    const id = await world.shift('2027-01-12T09:00', '2027-01-12T16:40', { breakMinutes: 30 });
    const shown = await seeker.call(searchRoutes.shift, { id });
    const booking = await seeker.call(bookingRoutes.claim, { id });
    const { grossPence, holidayPence } = await world.attend(
      seeker,
      booking.id,
      '2027-01-12T09:00',
      '2027-01-12T16:40',
    );
    expect(shown).toMatchObject({ grossPence: 9237 });
    expect(shown).toMatchObject({ grossPence, holidayPence });
  });

  test('is hidden from a blocked seeker, and from all but favourites at first', async () => {
    const world = await startWorld();
    const [favourite, blocked, other] = [
      await world.seeker(),
      await world.seeker(),
      await world.seeker(),
    ];
    const common = { tenantId: world.context().tenantId, providerId: world.provider.providerId };
    await world.db
      .insertInto('providerWorker')
      .values([
        { ...common, workerId: favourite.id, standing: 'favourite' },
        { ...common, workerId: blocked.id, standing: 'blocked' },
      ])
      .execute();
    const id = await dayShift(world, '2027-01-12', { favouritesUntil: at('2027-01-05T09:00') });
    const statuses = () =>
      Promise.all(
        [favourite, other, blocked].map(
          async (who) => (await who.send(searchRoutes.shift, { id })).statusCode,
        ),
      );

    expect(await statuses()).toEqual([200, 404, 404]);
    world.setTime('2027-01-05T09:00');
    expect(await statuses()).toEqual([200, 200, 404]);
  });
});

describe('saved searches', () => {
  test('new matches come in one notice, never twice, and only if they suit the seeker', async () => {
    const world = await startWorld();
    const seeker = await world.seeker();
    async function alertsAt(time) {
      world.setTime(time);
      await world.sweep();
      return world.db
        .selectFrom('notice')
        .select(['title', 'link'])
        .where('accountId', '=', seeker.id)
        .where('kind', '=', 'search')
        .orderBy('id')
        .execute();
    }
    await dayShift(world, '2027-01-11');
    await seeker.call(searchRoutes.setAvailability, {
      slots: slotsOf([1, 2, 3, 4, 5]),
      travelMiles: 10,
    });
    await seeker.call(searchRoutes.save, { name: 'Anything', criteria: { minPayPence: 1300 } });
    await seeker.call(searchRoutes.save, { name: 'Warehouse', criteria: { role: 'warehouse' } });

    world.setTime('2027-01-04T09:58');
    await dayShift(world, '2027-01-12');
    await dayShift(world, '2027-01-13');
    await dayShift(world, '2027-01-16');
    await dayShift(world, '2027-01-14', { siteId: (await world.newProvider({}, 'M1 1AA')).siteId });
    await dayShift(world, '2027-01-15', { favouritesUntil: at('2027-01-04T11:30') });

    expect(await alertsAt('2027-01-04T09:59')).toEqual([]);
    const first = {
      title: '2 new matches for “Anything”',
      link: '/shifts?sort=soonest&minPayPence=1300',
    };
    expect(await alertsAt('2027-01-04T10:00')).toEqual([first]);
    expect(await alertsAt('2027-01-04T11:00')).toEqual([first]);
    expect(await alertsAt('2027-01-04T12:00')).toMatchObject([
      first,
      { title: '1 new match for “Anything”' },
    ]);
  });

  test('saving again renames, ten is the limit, and only the owner can delete', async () => {
    const world = await startWorld();
    const [seeker, other] = [await world.seeker(), await world.seeker()];
    for (let miles = 1; miles <= 10; miles++)
      await seeker.call(searchRoutes.save, { name: 'Near', criteria: { miles } });
    const { id } = await seeker.call(searchRoutes.save, { name: 'A walk', criteria: { miles: 1 } });
    expect(
      (await seeker.refusal(searchRoutes.save, { name: 'Far', criteria: { miles: 99 } })).code,
    ).toBe('too_many_searches');
    expect((await seeker.call(searchRoutes.saved)).items[0]).toEqual({
      id,
      name: 'A walk',
      criteria: { miles: 1 },
    });

    expect((await other.refusal(searchRoutes.forget, { id })).status).toBe(404);
    await seeker.call(searchRoutes.forget, { id });
    expect((await seeker.call(searchRoutes.saved)).items).toHaveLength(9);
  });
});
