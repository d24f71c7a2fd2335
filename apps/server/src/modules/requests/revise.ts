import { personalWeekOf } from '@flexshift/rules/eligibility/one-person';
import { countOf } from '@flexshift/rules/format';
import type { Pattern } from '@flexshift/rules/pattern';
import type { PlainDate } from '@flexshift/rules/time/dates';
import {
  DAY,
  latest,
  minutesBetween,
  ukDateOf,
  type Instant,
} from '@flexshift/rules/time/instants';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import { requireRole } from '#modules/roles/require-role';
import { startStaffing } from '#modules/staffing/start-staffing';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict } from '#platform/refusal';
import { cancelShifts, refreshEnds } from './change-shifts';
import { layOngoingTo, layShifts } from './lay-shifts';
import { lockRequest, titleOf, type RequestRow } from './own-request';
import { horizonOf } from './plan-request';

// The steps that every change to a request is built from.

export type Done = Promise<{ ok: true }>;

export interface Dated {
  id: string;
  startsAt: Instant;
  endsAt: Instant;
  date: PlainDate;
}

async function startsWithinADay(ctx: Context, requestId: string): Promise<boolean> {
  const first = await ctx.db
    .selectFrom('shift')
    .select('startsAt')
    .where('requestId', '=', requestId)
    .where('cancelledAt', 'is', null)
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  return !!first && minutesBetween(ctx.now, first.startsAt) < DAY;
}

/** Runs a change on the locked request. An ongoing one is brought up to date first. */
export function changing(
  ctx: Context,
  id: string,
  change: (tx: Context, request: RequestRow) => Promise<unknown>,
): Done {
  return inTransaction(ctx, async (tx) => {
    const request = await lockRequest(tx, id);
    const wasSoon = request.urgent || (await startsWithinADay(tx, id));
    const horizon = request.pattern && horizonOf(tx.now, request.pattern);
    await change(tx, horizon ? await layOngoingTo(tx, request, horizon) : request);
    await refreshEnds(tx, [id]);
    if (!wasSoon && (await startsWithinADay(tx, id))) {
      await tx.db.updateTable('request').set({ urgent: true }).where('id', '=', id).execute();
      await startStaffing(tx, [id]);
    }
    return { ok: true };
  });
}

export async function shiftsToCome(ctx: Context, requestId: string): Promise<Dated[]> {
  const shifts = await ctx.db
    .selectFrom('shift')
    .select(['id', 'startsAt', 'endsAt'])
    .where('requestId', '=', requestId)
    .where('startsAt', '>', ctx.now)
    .where('cancelledAt', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('booking')
            .select('booking.id')
            .whereRef('shiftId', '=', 'shift.id')
            .where('checkInAt', 'is not', null),
        ),
      ),
    )
    .execute();
  return shifts.map((shift) => ({ ...shift, date: ukDateOf(shift.startsAt) }));
}

export async function cancelWhere(
  ctx: Context,
  requestId: string,
  isUnwanted: (date: PlainDate) => boolean,
): Promise<number> {
  const unwanted = (await shiftsToCome(ctx, requestId)).filter(({ date }) => isUnwanted(date));
  await cancelShifts(
    ctx,
    unwanted.map(({ id }) => id),
  );
  return unwanted.length;
}

export function requirePattern({ pattern }: RequestRow): Pattern {
  if (!pattern) throw conflict('not_changeable', 'Only a long-term request has a pattern');
  return pattern;
}

export async function savePattern(
  ctx: Context,
  request: RequestRow,
  pattern: Pattern,
  summary?: string,
): Promise<void> {
  const { compensatoryRest } = await requireRole(ctx, request.roleId);
  await ctx.db
    .updateTable('request')
    .set({
      pattern: JSON.stringify(pattern),
      weeklyMinutes: personalWeekOf(pattern, compensatoryRest),
      laidTo: pattern.until ? null : latest(request.laidTo ?? '', horizonOf(ctx.now, pattern)),
    })
    .where('id', '=', request.id)
    .execute();
  if (summary) await recordAudit(ctx, { subject: 'request', subjectId: request.id, summary });
}

/** Posts the pattern's missing shifts between two dates, and tells the team that there are more. */
export async function addShifts(
  ctx: Context,
  request: RequestRow,
  pattern: Pattern,
  first: PlainDate,
  last = pattern.until ?? latest(request.laidTo ?? '', horizonOf(ctx.now, pattern)),
): Promise<void> {
  const added = await layShifts(ctx, request, pattern, [latest(first, ukDateOf(ctx.now)), last]);
  if (added === 0) return;
  const team = await ctx.db
    .selectFrom('placement')
    .select('workerId')
    .where('requestId', '=', request.id)
    .where('state', '=', 'active')
    .execute();
  await notify(
    ctx,
    team.map(({ workerId }) => workerId),
    {
      kind: 'shift',
      title: `${countOf(added, 'more shift')}: ${titleOf(request)}`,
      body: 'You are not booked on them yet. Open the role to choose the ones that you want.',
      link: `/long-term/${request.id}`,
    },
  );
}
