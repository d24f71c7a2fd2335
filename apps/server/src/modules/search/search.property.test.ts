import { bookingRoutes } from '@flexshift/contract/bookings';
import { searchRoutes } from '@flexshift/contract/search';
import { dayPartOf, dayParts, slotBitOf } from '@flexshift/rules/availability';
import { milesBetween } from '@flexshift/rules/distance';
import { checkShift, checkWhole } from '@flexshift/rules/eligibility/check';
import { groupBy } from '@flexshift/rules/group';
import { datesOf, shiftOn } from '@flexshift/rules/pattern';
import { basePayFor } from '@flexshift/rules/pay-rate';
import { searchSorts, slotsOf, workKinds } from '@flexshift/rules/search';
import { addDays, weekdayOf } from '@flexshift/rules/time/dates';
import { addMinutes, ukDateOf } from '@flexshift/rules/time/instants';
import { nations } from '@flexshift/rules/vocabulary';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { loadShiftFacts, loadWorkerFacts } from '#modules/bookings/facts';
import { placeByDistrict } from '#modules/postcodes/districts';
import { addSite } from '#modules/providers/add-site';
import { loadPayTables } from '#modules/rates/pay-tables';
import { setRate } from '#modules/rates/set-rate';
import { createRequests } from '#modules/requests/create-request';
import { at, ROLE, startWorld } from '#test/world';

// The fortnight holds a clock change, a rise in the minimum wage, a new rate and a 21st birthday.
const TODAY = '2027-03-24';
const ROLES = [ROLE, 'cleaner', 'kitchen-porter', 'forklift-driver'];
const HOME = 'LS2 7EY';
const POSTCODES = [
  ...Array.from({ length: 45 }, (_, n) => `${n % 2 ? 'LS' : 'BD'}${1 + (n % 20)} 1AA`),
  ...['M1 1AA', 'CF10 1AA', 'G1 1AA', 'BT1 1AA', 'ZE1 0AA', 'TR21 0AA', 'YO1 7HH'],
];
const AVAILABILITY = slotsOf([1, 2, 3, 6], ['morning', 'night']);

async function busyAgency() {
  const world = await startWorld(`${TODAY}T05:00`);
  const { db } = world;
  const ctx = world.context();
  const seeker = await world.seeker({ dob: '2006-03-30', postcode: HOME, skills: ['cleaner'] });
  await seeker.call(searchRoutes.setAvailability, { slots: AVAILABILITY, travelMiles: 9 });
  await setRate(ctx, { role: 'cleaner', effectiveFrom: '2027-03-29', basePayPence: 1400 });
  await setRate(ctx, { role: 'forklift-driver', effectiveFrom: TODAY, basePayPence: 1400 });

  const providers = [world.provider, await world.newProvider(), await world.newProvider()];
  await db
    .insertInto('providerWorker')
    .values(
      ['favourite', 'blocked'].map((standing, n) => ({
        tenantId: ctx.tenantId,
        workerId: seeker.id,
        providerId: providers[n + 1].providerId,
        standing,
      })),
    )
    .execute();
  const sites = [];
  for (const [n, postcode] of POSTCODES.entries()) {
    sites.push(
      await addSite(ctx, providers[[0, 0, 0, 1, 2][n % 5]].providerId, { name: 'Site', postcode }),
    );
  }

  const wanted = fc.record({
    siteId: fc.constantFrom(...sites),
    roleId: fc.constantFrom(...ROLES),
    date: fc.nat(13).map((days) => addDays(TODAY, days)),
    times: fc.constantFrom(
      ['06:00', '14:00'],
      ['12:00', '16:00'],
      ['18:00', '02:00'],
      ['23:30', '07:30'],
    ),
    weekdays: fc.constantFrom([1, 2, 3, 4, 5], [6, 7]),
    luck: fc.nat(99),
  });
  const requests = fc
    .sample(fc.noBias(wanted), 330)
    .map(({ date, times: [startTime, endTime], weekdays, luck, ...rest }, n) => {
      const pattern = {
        from: date,
        until: addDays(date, 15),
        weekdays,
        startTime,
        endTime,
        breakMinutes: 0,
        skip: [],
      };
      const dates =
        n < 20
          ? datesOf(pattern, date, pattern.until)
          : n < 35
            ? [0, 1, 2].map((day) => addDays(date, day))
            : [date];
      return {
        ...rest,
        kind: n < 20 ? 'longTerm' : n < 35 ? 'hub' : 'oneOff',
        pattern: n < 20 ? pattern : undefined,
        headcount: 1 + (n % 2),
        urgent: luck < 10,
        favouritesUntil: luck > 85 ? at(`${TODAY}T20:00`) : undefined,
        shifts: dates.map((day) => shiftOn(day, pattern)),
      };
    });
  const made = await createRequests(ctx, requests);
  await sql`insert into trip select id, tenant_id, created_at, 'Leeds', 'Leeds', 'A room' from request where kind = 'hub'`.execute(
    db,
  );

  const rivals = [seeker, await world.seeker(), await world.seeker(), await world.seeker()];
  for (const [n, { shifts }] of made.entries()) {
    if (n % 4 === 0) await rivals[(n / 4) % 4].send(bookingRoutes.claim, shifts[0]);
    const change = { 1: { upliftPence: 100 }, 2: n % 4 > 0 && { cancelledAt: ctx.now } }[n % 11];
    if (change) await db.updateTable('shift').set(change).where('id', '=', shifts[0].id).execute();
  }
  world.setTime(`${TODAY}T12:00`);
  await world.sweep();
  return { world, seeker };
}

/** Every result that there could be, worked out from the plain tables. */
async function everything(world, seeker) {
  const ctx = world.context();
  const rows = await world.db
    .selectFrom('shift as s')
    .innerJoin('request as q', 'q.id', 's.requestId')
    .innerJoin('site as t', 't.id', 's.siteId')
    .select(['s.id', 's.kind', 'q.urgent', 'q.weeklyMinutes', 't.lat', 't.lng', 't.nation'])
    .execute();
  const facts = await loadShiftFacts(
    ctx,
    rows.map(({ id }) => id),
  );
  const [worker] = await loadWorkerFacts(ctx, [seeker.id], ctx.now, at('2027-06-01T00:00'));
  const tables = await loadPayTables(ctx);
  const listings = [...groupBy(facts, (shift) => shift.requestId).values()].map((shifts) => {
    const row = rows.find(({ id }) => id === shifts[0].shiftId);
    const isRole = row.kind === 'longTerm';
    const next =
      (isRole && shifts.find((shift) => shift.startsAt > ctx.now && !shift.cancelled)) || shifts[0];
    return {
      ...row,
      ...next,
      shifts,
      isRole,
      kind: {
        oneOff: 'flex',
        hub: 'hub',
        longTerm: row.weeklyMinutes >= 2100 ? 'fullTime' : 'partTime',
      }[row.kind],
      key: row.kind === 'oneOff' ? row.id : next.requestId,
      pay:
        basePayFor(tables, worker, next.roleId, ukDateOf(next.startsAt)) +
        (isRole ? 0 : next.upliftPence),
    };
  });
  return { now: ctx.now, worker, listings };
}

function bruteForce({ now, worker, listings }, criteria) {
  const { role, miles, nation, from, to, weekdays, times, minPayPence, urgent, canTake, sort } =
    criteria;
  const origin = placeByDistrict(criteria.postcode ?? HOME);
  const fits = (shift) =>
    !shift.cancelled &&
    shift.placesLeft > 0 &&
    shift.startsAt > now &&
    ukDateOf(shift.startsAt) >= (from ?? '') &&
    ukDateOf(shift.startsAt) <= (to ?? '9') &&
    (weekdays?.includes(weekdayOf(ukDateOf(shift.startsAt))) ?? true) &&
    (times?.includes(dayPartOf(shift.startsAt)) ?? true);
  function isTakeable({ isRole, shifts, requestId }) {
    if (worker.bookings.some((booked) => booked.requestId === requestId && booked.endsAt > now))
      return false;
    const refusals = isRole
      ? shifts
          .filter(fits)
          .slice(0, 7)
          .map((shift) => checkShift(worker, shift, { now }))
      : [checkWhole(worker, shifts, { now })];
    return refusals.includes(null) || refusals[0].code === 'opt_out_needed';
  }
  function rankOf(work) {
    const distance = milesBetween(origin, work);
    if (sort !== 'bestMatch') return { soonest: 0, nearest: distance, bestPaid: -work.pay }[sort];
    if (distance > 9) return distance;
    return !(slotBitOf(work.startsAt) & AVAILABILITY)
      ? 2
      : role || work.roleId === 'cleaner'
        ? 0
        : 1;
  }
  return listings
    .filter((work) => {
      const standing = worker.standings[work.providerId];
      return (
        (work.isRole ? work.shifts.some(fits) : work.shifts.every(fits)) &&
        standing !== 'blocked' &&
        (standing === 'favourite' || (work.favouritesUntil ?? '') <= now) &&
        (criteria.kinds?.includes(work.kind) ?? work.kind !== 'hub') &&
        work.roleId === (role ?? work.roleId) &&
        work.nation === (nation ?? work.nation) &&
        milesBetween(origin, work) <= (miles ?? Infinity) &&
        work.pay >= (minPayPence ?? 0) &&
        (!urgent || (!work.isRole && (work.urgent || work.startsAt < addMinutes(now, 1440)))) &&
        (!canTake || isTakeable(work))
      );
    })
    .sort(
      (a, b) =>
        rankOf(a) - rankOf(b) ||
        Date.parse(a.startsAt) - Date.parse(b.startsAt) ||
        (a.key < b.key ? -1 : 1),
    );
}

const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
const someOf = (values) => sometimes(fc.subarray([...values], { minLength: 1 }));
const anyCriteria = fc.record({
  role: sometimes(fc.constantFrom(...ROLES, 'barista')),
  postcode: sometimes(fc.constantFrom('bd1', 'M1 1AA', 'BT')),
  miles: fc.constantFrom(undefined, undefined, 3, 12, 60, 300),
  nation: sometimes(fc.constantFrom(...nations)),
  from: sometimes(fc.nat(6).map((days) => addDays(TODAY, days))),
  to: sometimes(fc.nat(9).map((days) => addDays(TODAY, 6 + days))),
  weekdays: someOf([1, 2, 3, 4, 5, 6, 7]),
  times: someOf(dayParts),
  kinds: fc.oneof(someOf(workKinds), fc.constant([...workKinds])),
  minPayPence: sometimes(fc.constantFrom(1100, 1300, 1322, 1400, 1450)),
  urgent: sometimes(fc.boolean()),
  canTake: sometimes(fc.constant(true)),
  sort: fc.constantFrom(...searchSorts),
});

test('results, their order, their pay and their count equal a brute-force filter', async () => {
  const { world, seeker } = await busyAgency();
  const known = await everything(world, seeker);
  let resultsSeen = 0;
  await fc.assert(
    fc.asyncProperty(anyCriteria, fc.constantFrom(7, 40), async (criteria, limit) => {
      const expected = bruteForce(known, criteria);
      const found = [];
      let cursor;
      do {
        const page = await seeker.call(searchRoutes.search, { ...criteria, cursor, limit });
        found.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);

      expect(found.map((work) => [work.requestId, work.hourlyPence])).toEqual(
        expected.map((work) => [work.requestId, work.pay]),
      );
      expect(await seeker.call(searchRoutes.count, criteria)).toEqual({
        count: Math.min(expected.length, 200),
        hasMore: expected.length > 200,
      });
      resultsSeen += found.length;
    }),
    {
      numRuns: 120,
      endOnFailure: true,
      examples: searchSorts.flatMap((sort) => [
        [{ sort, kinds: [...workKinds] }, 40],
        [{ sort, canTake: true }, 7],
        [{ sort, weekdays: [6, 7], times: ['night'] }, 7],
      ]),
    },
  );
  expect(resultsSeen).toBeGreaterThan(1500);
}, 120_000);

test.each(searchSorts)('paging by %s never repeats or skips while others claim', async (sort) => {
  const { world, seeker } = await busyAgency();
  const seen = [];
  let cursor;
  do {
    const page = await seeker.call(searchRoutes.search, { sort, cursor, limit: 25 });
    seen.push(...page.items.map((work) => work.requestId));
    cursor = page.nextCursor;
    const rival = await world.seeker();
    for (const { id } of page.items.slice(-4)) await rival.send(bookingRoutes.claim, { id });
  } while (cursor);

  const stillOpen = bruteForce(await everything(world, seeker), { sort }).map(
    (work) => work.requestId,
  );
  expect(stillOpen.length).toBeLessThan(seen.length);
  expect(seen).toEqual([...new Set(seen)]);
  expect(seen).toEqual(expect.arrayContaining(stillOpen));
});
