import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { tripRoutes } from '@flexshift/contract/trips';
import { countOf, formatDay } from '@flexshift/rules/format';
import { sumOf } from '@flexshift/rules/money';
import { runFrom, tripRuns } from '@flexshift/rules/trip-runs';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import { movePlaces } from '#modules/requests/change-shifts';
import { lockRequest } from '#modules/requests/own-request';
import {
  loadVacancy,
  recordEvent,
  requireNotTrip,
  type OpenShift,
  type Vacancy,
} from '#modules/staffing/vacancy';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { wholeList } from '#platform/paging';
import { queueTask } from '#platform/jobs';
import { conflict } from '#platform/refusal';
import { announceTrips } from './announce-trips';
import { createTrip } from './create-trip';

type Conversion = InputOf<typeof tripRoutes.convert>;

export async function listTripRuns(
  ctx: Context,
  { id, days }: InputOf<typeof tripRoutes.runs>,
): Promise<ReplyOf<typeof tripRoutes.runs>> {
  const { request, gaps } = await loadVacancy(ctx, id);
  return wholeList(
    request.kind === 'hub' ? [] : tripRuns(gaps, days, ctx.now).map(({ shifts, ...run }) => run),
  );
}

/** Each day keeps the rate and uplift of the shift that it covers, so the provider's hourly price does not move. */
async function convertRun(
  tx: Context,
  { request, gaps }: Vacancy,
  { days, pickupPoint, returnPoint, accommodation }: Conversion,
  { startDate, places }: Conversion['runs'][number],
): Promise<{ id: string; shifts: OpenShift[] }> {
  const run = runFrom(gaps, startDate, days, tx.now);
  if (!run) {
    throw conflict(
      'places_taken',
      `There is no run of ${days} unfilled 12-hour shifts from ${formatDay(startDate)}`,
    );
  }
  const sourceShiftIds = run.shifts.map((shift) => shift.id);
  await movePlaces(tx, sourceShiftIds, places);
  const { siteId, roleId: role, kit, safetyNotes, qualifications } = request;
  const { id } = await createTrip(
    tx,
    {
      siteId,
      role,
      kit,
      safetyNotes,
      startDate,
      startTime: run.startTime,
      days,
      capacity: places,
      pickupPoint,
      returnPoint,
      accommodation,
    },
    { qualifications, sourceShiftIds },
  );
  await sql`update shift day set charge_pence = source.charge_pence, uplift_pence = source.uplift_pence from shift source
    where day.request_id = ${id} and source.id = any(${sourceShiftIds}) and source.starts_at = day.starts_at`.execute(
    tx.db,
  );
  return { id, shifts: run.shifts };
}

export function convertGaps(ctx: Context, input: Conversion): Promise<{ tripIds: string[] }> {
  return inTransaction(ctx, async (tx) => {
    await lockRequest(tx, input.id);
    const vacancy = await loadVacancy(tx, input.id);
    requireNotTrip(vacancy);
    const trips = [];
    for (const run of input.runs) trips.push(await convertRun(tx, vacancy, input, run));

    const { id: firstId, shifts } = trips[0] as (typeof trips)[number];
    const made = `${countOf(trips.length, 'Hub trip')} of ${input.days} days`;
    await queueTask(tx, announceTrips, {
      tripId: firstId,
      notice: {
        kind: 'shift',
        title: `Work away: ${vacancy.title}`,
        body: `${made} from ${formatDay(shifts[0]?.startsAt ?? tx.now)}, with transport and accommodation.`,
        link: `/trips/${firstId}`,
      },
    });
    const summary = `${countOf(sumOf(input.runs, (run) => run.places) * input.days, 'unfilled place')} became ${made}, open to seekers across the UK`;
    await notify(
      tx,
      { providerId: vacancy.providerId },
      {
        kind: 'shift',
        title: `Hub trips for ${vacancy.title}`,
        body: `${summary}.`,
        link: `/requests/${input.id}`,
      },
    );
    await recordEvent(tx, input.id, 'trips', summary);
    await recordAudit(tx, { subject: 'request', subjectId: input.id, summary });
    return { tripIds: trips.map((trip) => trip.id) };
  });
}
