import { bookingRoutes } from '@flexshift/contract/bookings';
import { offerRoutes, placementRoutes } from '@flexshift/contract/placements';
import { qualificationRoutes } from '@flexshift/contract/qualifications';
import { requestRoutes } from '@flexshift/contract/requests';
import { staffingRoutes } from '@flexshift/contract/staffing';
import { tripRoutes } from '@flexshift/contract/trips';
import { checkShift } from '@flexshift/rules/eligibility/check';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadShiftFacts, loadWorkerFacts } from '#modules/bookings/facts';
import { setStanding } from '#modules/bookings/set-standing';
import { longTerm } from '#test/requests';
import { at, startWorld, type World } from '#test/world';
import { inviteWorkers } from './invite';
import { advanceWaitlists } from './waitlists';

const everyDay = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2027-01-25' };

/** Work that overlaps and crowds itself, and seekers who are each barred from some of it. */
async function stage(world: World) {
  const provider = await world.newProvider();
  const post = (details) =>
    provider.call(requestRoutes.post, longTerm(world, { siteId: provider.siteId, ...details }));
  const roles = [
    await post({ pattern: everyDay }),
    await post({
      pattern: everyDay,
      start: '2027-01-11T22:00',
      end: '2027-01-12T06:00',
      headcount: 2,
      qualifications: ['first-aid'],
    }),
    await post({ byApplication: true, start: '2027-01-11T15:00', end: '2027-01-11T21:00' }),
  ];
  const tripId = await world.trip('2027-01-13', 3, { siteId: provider.siteId, capacity: 1 });
  const seekers = await Promise.all(
    [
      {},
      {},
      { weeklyCapMinutes: 20 * 60 },
      { dob: '2009-12-01' },
      { rtwExpiresOn: '2027-01-14' },
      { status: 'suspended' },
      {},
    ].map((details) => world.seeker(details)),
  );
  for (const { id } of seekers.slice(1))
    await world.coordinator.call(qualificationRoutes.set, {
      workerId: id,
      code: 'first-aid',
      expiresOn: '2027-01-20',
    });
  await setStanding(world.context(), {
    providerId: provider.providerId,
    workerId: seekers[6].id,
    standing: 'blocked',
  });
  return { world, provider, roles, tripId, seekers };
}

/** Every way to a booking, and everything that moves or frees one. Each gives its last response. */
function actionsOf({ world, provider, roles, tripId, seekers }, { who, what, day, weekdays }) {
  const [seeker, { id, shifts }] = [seekers[who], roles[what]];
  const shift = shifts[day];
  const possible = async () => {
    const { dates = [] } = (await seeker.send(placementRoutes.role, { id, weekdays })).json();
    return {
      id,
      weekdays,
      leaveOut: dates.filter((date) => date.problem).map((date) => date.startsAt.slice(0, 10)),
    };
  };
  const acceptFirst = async (person) => {
    const [offer] = (await person.call(offerRoutes.list)).items;
    return offer && person.send(offerRoutes.accept, { id: offer.id });
  };
  return {
    claim: () => seeker.send(bookingRoutes.claim, shift),
    trip: () => seeker.send(tripRoutes.join, { id: tripId }),
    commitBlindly: () => seeker.send(placementRoutes.commit, { id, weekdays }),
    commit: async () => seeker.send(placementRoutes.commit, await possible()),
    assign: () =>
      world.coordinator.send(staffingRoutes.assign, { id: shift.id, workerId: seeker.id }),
    async pick() {
      const [first] = (await provider.call(placementRoutes.applicants, roles[2])).items;
      return first && provider.send(placementRoutes.decide, { id: first.id, accept: true });
    },
    async invite() {
      const shiftIds = shifts.slice(day, day + 2).map((one) => one.id);
      await inviteWorkers(
        world.context(),
        seekers.map((one) => ({ workerId: one.id, requestId: id, shiftIds })),
      );
    },
    accept: () => acceptFirst(seeker),
    async free() {
      const booking = await world.db
        .selectFrom('booking')
        .selectAll()
        .where('requestId', '=', id)
        .where('state', '=', 'booked')
        .orderBy('startsAt')
        .executeTakeFirst();
      if (!booking) return;
      await seeker.send(offerRoutes.setWaiting, { id: booking.shiftId, waiting: true });
      await seekers
        .find((one) => one.id === booking.workerId)
        .send(bookingRoutes.cancel, { id: booking.id });
      await advanceWaitlists(world.context());
      return acceptFirst(seeker);
    },
    retime: () =>
      provider.send(requestRoutes.change, {
        id,
        startTime: `0${day}:00`,
        endTime: `${day + 10}:00`,
      }),
    resize: () => provider.send(requestRoutes.change, { id, headcount: 1 + (day % 2) }),
  };
}

const step = fc.record({
  action: fc.constantFrom(
    'claim',
    'trip',
    'commitBlindly',
    'commit',
    'commit',
    'assign',
    'pick',
    'invite',
    'accept',
    'free',
    'retime',
    'resize',
  ),
  who: fc.nat(6),
  what: fc.nat(2),
  day: fc.nat(8),
  weekdays: fc.subarray(everyDay.weekdays, { minLength: 1 }),
});

async function expectAllLawful({ world, seekers }) {
  const ctx = world.context();
  const workers = await loadWorkerFacts(
    ctx,
    seekers.map(({ id }) => id),
    at('2027-01-11T00:00'),
    at('2027-01-26T00:00'),
  );
  const shifts = await loadShiftFacts(
    ctx,
    workers.flatMap((worker) => worker.bookings.map(({ shiftId }) => shiftId)),
  );
  for (const shift of shifts) {
    const holders = workers.filter((worker) =>
      worker.bookings.some(({ shiftId }) => shiftId === shift.shiftId),
    );
    const { headcount } = await world.db
      .selectFrom('shift')
      .select('headcount')
      .where('id', '=', shift.shiftId)
      .executeTakeFirstOrThrow();
    expect(holders.length).toBeLessThanOrEqual(headcount);
    for (const worker of holders) {
      const without = {
        ...worker,
        bookings: worker.bookings.filter(({ shiftId }) => shiftId !== shift.shiftId),
      };
      expect(
        checkShift(without, { ...shift, placesLeft: 1 }, { now: ctx.now, byManager: true }),
      ).toBeNull();
    }
  }
}

test('no route to a booking, alone or racing others, gets round the eligibility check or overfills a shift', async () => {
  const world = await startWorld();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), { minLength: 14, maxLength: 18 }),
      async (rounds) => {
        const scene = await stage(world);
        for (const together of rounds) {
          const answers = await Promise.all(
            together.map((one) => actionsOf(scene, one)[one.action]()),
          );
          for (const answer of answers)
            expect(answer?.statusCode ?? 200, answer?.body).toBeLessThan(500);
          await expectAllLawful(scene);
        }
      },
    ),
    { numRuns: 10, endOnFailure: true },
  );
  // Whatever the seed, most ways in must have been used for the run to mean anything.
  const sources = await world.db.selectFrom('booking').select('source').distinct().execute();
  expect(sources.length).toBeGreaterThanOrEqual(5);
}, 300_000);
