import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import type { AccountRole } from '@flexshift/contract/core/route';
import { addMinutes, parseInstant } from '@flexshift/rules/time/instants';
import { onTestFinished, expect } from 'vitest';
import { createAccount } from '#modules/auth/create-account';
import { hashPassword } from '#modules/auth/passwords';
import { startSession } from '#modules/auth/sessions';
import { modules } from '#modules/index';
import { addSite } from '#modules/providers/add-site';
import { createProvider, type NewProvider } from '#modules/providers/create-provider';
import { setRate } from '#modules/rates/set-rate';
import { createRequest, type NewRequest } from '#modules/requests/create-request';
import { createWorkspace } from '#modules/tenants/create-workspace';
import { createTrip } from '#modules/trips/create-trip';
import { createWorker, type NewWorker } from '#modules/workers/create-worker';
import { AGENCY_ID, systemContext } from '#platform/context';
import { keep } from '#platform/database/instance';
import { brokenInvariants } from '#platform/invariants';
import { createLog } from '#platform/log';
import { buildServer, openServices } from '#server';
import { clientFor } from './client';
import { openTestDatabase } from './databases';
import { testSettings } from './settings';

export const PASSWORD = 'a-test-password';
export const ROLE = 'warehouse-operative';
const passwordHash = await hashPassword(PASSWORD);

/** The instant of a UK wall-clock time. */
export const at = (time: string) => parseInstant(time)!;

export type World = Awaited<ReturnType<typeof startWorld>>;
export type Person = Awaited<ReturnType<World['seeker']>>;

interface WorldOptions {
  env?: Record<string, string>;
  isDemo?: boolean;
  /** The all-ages rate for `ROLE`, or null for none. */
  basePayPence?: number | null;
}

/**
 * An agency at a UK time, with a coordinator, an approved provider at £19.50 with a site in Leeds,
 * and base pay of £13.00. It ends with the test, after a check of every invariant.
 */
export async function startWorld(time = '2027-01-04T09:00', options: WorldOptions = {}) {
  let now = at(time);
  const database = await openTestDatabase();
  if (options.isDemo) await keep(database.db, 'mode', 'demo');
  const settings = testSettings(options.env);
  const services = await openServices({
    database,
    settings,
    log: createLog(settings),
    clock: { now: () => now },
    isDemo: options.isDemo ?? false,
    working: false,
  });
  const { app, background } = await buildServer(services);
  onTestFinished(async () => {
    const broken = await brokenInvariants(database.db, modules);
    await app.close();
    await services.jobs.stop({ graceful: false });
    await database.close();
    expect(broken).toEqual([]);
  });

  const context = (tenantId = AGENCY_ID) => systemContext(services, tenantId);
  let people = 0;
  async function person(
    role: AccountRole,
    name = `Test ${role} ${people + 1}`,
    tenantId = AGENCY_ID,
  ) {
    const email = `${role.toLowerCase()}${++people}@test.example`;
    const account = await createAccount(context(tenantId), { role, email, name, passwordHash });
    const { accessToken, refreshToken } = await startSession(context(tenantId), account);
    return { ...account, email, name, refreshToken, ...clientFor(app, accessToken) };
  }
  async function worker(role: AccountRole, tenantId: string, details: Partial<NewWorker>) {
    const account = await person(role, details.name, tenantId);
    await createWorker(context(tenantId), {
      id: account.id,
      name: account.name,
      dob: '1990-05-05',
      postcode: 'LS2 7EY',
      skills: [ROLE],
      status: 'active',
      ...details,
    });
    return account;
  }
  async function newProvider(details: Partial<NewProvider> = {}, postcode = 'LS1 4AP') {
    const account = await person('provider');
    const providerId = await createProvider(context(), {
      id: account.orgId!,
      companyName: `Test Logistics ${people}`,
      companyNumber: '01234567',
      billingEmail: account.email,
      billingAddress: '1 Test Street, Leeds',
      approved: true,
      allInRatePence: 1950,
      ...details,
    });
    return {
      ...account,
      providerId,
      siteId: await addSite(context(), providerId, { name: 'Test Depot', postcode }),
    };
  }

  const provider = await newProvider();
  const { basePayPence = 1300 } = options;
  if (basePayPence)
    await setRate(context(), { role: ROLE, effectiveFrom: '2024-04-01', basePayPence });

  const world = {
    app,
    services,
    database,
    db: database.db,
    context,
    person,
    provider,
    newProvider,
    coordinator: await person('coordinator'),
    anyone: clientFor(app),
    setTime(next: string) {
      now = at(next);
    },
    /** Does all the background work that is due. */
    async sweep() {
      await background.sweep();
      await background.drainTasks();
    },
    runTasks: () => background.drainTasks(),
    /** An Active seeker over 21. */
    seeker: (details: Partial<NewWorker> = {}) => worker('seeker', AGENCY_ID, details),
    async workspace(name = 'Test Workspace') {
      const id = await createWorkspace(context(), name);
      const employee = (details: Partial<NewWorker> = {}) =>
        worker('wsEmployee', id, { ownPayPence: 1300, ...details });
      return { id, admin: await person('wsAdmin', undefined, id), employee };
    },
    /** Posts a shift and gives its id. */
    async shift(start: string, end: string, details: Partial<NewRequest> = {}) {
      const shifts = [{ startsAt: at(start), endsAt: at(end) }];
      const request = await createRequest(context(), {
        siteId: provider.siteId,
        roleId: ROLE,
        kind: 'oneOff',
        headcount: 1,
        shifts,
        ...details,
      });
      return request.shifts[0]!.id;
    },
    /** Creates a trip of 07:00–19:00 days and gives its id. */
    async trip(
      startDate: string,
      days: number,
      details: Partial<Parameters<typeof createTrip>[1]> = {},
    ) {
      const trip = await createTrip(context(), {
        siteId: provider.siteId,
        role: ROLE,
        startDate,
        startTime: '07:00',
        days,
        capacity: 5,
        pickupPoint: 'Leeds station',
        returnPoint: 'Leeds station',
        accommodation: 'A single room',
        ...details,
      });
      return trip.id;
    },
    /** Checks in and out, leaving the clock at check-out. Gives the timesheet, not yet approved. */
    async attend(
      who: ReturnType<typeof clientFor>,
      bookingId: string,
      checkIn: string,
      checkOut: string,
    ) {
      now = at(checkIn);
      await who.call(attendanceRoutes.checkIn, { id: bookingId });
      now = at(checkOut);
      await who.call(attendanceRoutes.checkOut, { id: bookingId });
      return database.db
        .selectFrom('timesheet')
        .selectAll()
        .where('bookingId', '=', bookingId)
        .executeTakeFirstOrThrow();
    },
    /** Posts a shift two days before it, then claims and attends it. */
    async work(
      who: ReturnType<typeof clientFor>,
      start: string,
      end: string,
      details: Partial<NewRequest> & { checkOut?: string } = {},
    ) {
      const { checkOut = end, ...request } = details;
      now = addMinutes(at(start), -2 * 24 * 60);
      const booking = await who.call(bookingRoutes.claim, {
        id: await world.shift(start, end, request),
      });
      return world.attend(who, booking.id, start, checkOut);
    },
  };
  return world;
}
