import {
  addMinutes,
  DAY,
  HOUR,
  minutesBetween,
  wallMinutesOf,
  type Instant,
} from '@flexshift/rules/time/instants';
import type { RequestKind } from '@flexshift/rules/vocabulary';
import { requireRole } from '#modules/roles/require-role';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid, notFound } from '#platform/refusal';

export interface ShiftTimes {
  startsAt: Instant;
  endsAt: Instant;
  blocksUntil?: Instant;
}

export interface NewRequest {
  siteId: string;
  roleId: string;
  kind: RequestKind;
  headcount: number;
  /** In date order. */
  shifts: ShiftTimes[];
  breakMinutes?: number;
  urgent?: boolean;
  kit?: string;
  safetyNotes?: string;
}

export interface CreatedRequest {
  id: string;
  shifts: { id: string }[];
}

function checkTimes(now: Instant, { startsAt, endsAt }: ShiftTimes, breakMinutes: number): void {
  if (startsAt <= now) throw invalid('bad_times', 'The start must be in the future', 'start');
  if (startsAt > addMinutes(now, 366 * DAY))
    throw invalid('bad_times', 'Shifts can start up to 12 months ahead', 'start');
  if (endsAt <= startsAt) throw invalid('bad_times', 'The end must be after the start', 'end');
  if (wallMinutesOf(endsAt) - wallMinutesOf(startsAt) > 16 * HOUR)
    throw invalid('bad_times', 'A shift can be 16 hours at most', 'end');
  if (breakMinutes * 2 > minutesBetween(startsAt, endsAt))
    throw invalid('bad_times', 'The break can be half the shift at most', 'breakMinutes');
}

/** Who a site's work is for, and their all-inclusive rate for a role. A provider sees only their own sites. */
async function chargeAt(
  ctx: Context,
  siteId: string,
  roleId: string,
): Promise<{ providerId: string; chargePence: number }> {
  const terms = await ctx.db
    .selectFrom('site')
    .innerJoin('provider', 'provider.id', 'site.providerId')
    .leftJoin('providerRoleRate as rate', (join) =>
      join.onRef('rate.providerId', '=', 'provider.id').on('rate.roleId', '=', roleId),
    )
    .select((row) => [
      'site.providerId',
      'approved',
      row.fn.coalesce('rate.allInRatePence', 'provider.allInRatePence').as('chargePence'),
    ])
    .where('site.id', '=', siteId)
    .where('site.tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  if (!terms || (ctx.actor?.orgId && ctx.actor.orgId !== terms.providerId)) throw notFound('site');
  if (!terms.approved)
    throw conflict(
      'provider_not_approved',
      'A coordinator must approve this business before it can post',
    );
  return { providerId: terms.providerId, chargePence: terms.chargePence };
}

/** Every kind of dated work is made here: one-off, long-term, Hub and rota. */
export async function createRequest(ctx: Context, request: NewRequest): Promise<CreatedRequest> {
  const { siteId, roleId, kind, headcount, shifts, breakMinutes = 0, kit, safetyNotes } = request;
  const { providerId, chargePence } = await chargeAt(ctx, siteId, roleId);
  await requireRole(ctx, roleId);
  for (const shift of shifts) checkTimes(ctx.now, shift, breakMinutes);
  const urgent =
    request.urgent === true ||
    shifts.some((shift) => minutesBetween(ctx.now, shift.startsAt) < DAY);
  const common = { tenantId: ctx.tenantId, providerId, siteId, roleId, kind, headcount };

  return inTransaction(ctx, async ({ db }) => {
    const { id } = await db
      .insertInto('request')
      .values({
        ...common,
        urgent,
        kit,
        safetyNotes,
        tripDays: kind === 'hub' ? shifts.length : null,
        createdBy: ctx.actor?.id,
        createdAt: ctx.now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const rows = shifts.map((shift) => ({
      ...common,
      requestId: id,
      blocksUntil: shift.endsAt,
      ...shift,
      breakMinutes,
      chargePence,
    }));
    return { id, shifts: await db.insertInto('shift').values(rows).returning('id').execute() };
  });
}
