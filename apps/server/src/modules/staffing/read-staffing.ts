import type { Staffing } from '@flexshift/contract/staffing';
import { scheduledMinutes } from '@flexshift/rules/attendance';
import { nextStep, stepsLeft } from '@flexshift/rules/ladder';
import { sumOf } from '@flexshift/rules/money';
import { tripLengths, tripRuns } from '@flexshift/rules/trip-runs';
import { chargeForPayRise, upliftCost } from '@flexshift/rules/uplift';
import type { Context } from '#platform/context';
import { ladderOf, loadVacancy, urgentGapsOf } from './vacancy';

export async function readStaffing(ctx: Context, { id }: { id: string }): Promise<Staffing> {
  const vacancy = await loadVacancy(ctx, id);
  const { gaps, unfilled } = vacancy;
  const row = await ctx.db
    .selectFrom('staffing')
    .selectAll()
    .where('requestId', '=', id)
    .executeTakeFirst();
  const shifts = await ctx.db
    .selectFrom('shift')
    .select(['startsAt', 'endsAt', 'breakMinutes', 'headcount', 'filled', 'upliftPence'])
    .where('requestId', '=', id)
    .where('cancelledAt', 'is', null)
    .execute();
  const events = await ctx.db
    .selectFrom('staffingEvent')
    .selectAll()
    .where('requestId', '=', id)
    .orderBy('id', 'desc')
    .limit(50)
    .execute();

  const ladder = ladderOf(vacancy, row);
  const [firstGap] = gaps;
  const next = row?.hardReason && firstGap ? nextStep(ladder, firstGap.startsAt, ctx.now) : null;
  const urgent = urgentGapsOf(vacancy, row?.urgentUntil).length > 0;
  const filledNow = sumOf(shifts, (shift) => shift.filled);
  return {
    applies: vacancy.request.kind !== 'hub',
    urgent,
    escalated: urgent && !!row?.escalatedAt,
    checking: row?.opened === false,
    hardReason: row?.hardReason ?? null,
    upliftCapPence: ladder.upliftCapPence,
    upliftCostPence: sumOf(shifts, (shift) =>
      upliftCost(
        scheduledMinutes(shift) * (shift.startsAt > ctx.now ? shift.headcount : shift.filled),
        shift.upliftPence,
      ),
    ),
    gapMinutes: sumOf(gaps, (gap) => scheduledMinutes(gap) * gap.headcount),
    ratePence: firstGap ? firstGap.chargePence - chargeForPayRise(firstGap.upliftPence) : 0,
    openPlaces: sumOf(urgent ? unfilled : gaps, (gap) => gap.placesLeft),
    firstGapId: (urgent ? unfilled : gaps)[0]?.id ?? null,
    stepsLeft: next ? stepsLeft(ladder) : [],
    nextStepAt: next?.dueAt ?? null,
    canMakeTrips: tripRuns(gaps, Math.min(...tripLengths), ctx.now).length > 0,
    timeline: events
      .map((event, index) => ({
        ...{ id: event.id, kind: event.kind, summary: event.summary, at: event.at },
        filledSince: Math.max(
          0,
          (events[index - 1]?.filledPlaces ?? filledNow) - event.filledPlaces,
        ),
      }))
      .reverse(),
  };
}
