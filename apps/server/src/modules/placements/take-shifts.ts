import { randomUUID } from 'node:crypto';
import type { Taken } from '@flexshift/contract/placements';
import { countOf, formatDay } from '@flexshift/rules/format';
import type { Days } from '@flexshift/rules/pattern';
import { sql, type Selectable } from 'kysely';
import { bookShifts } from '#modules/bookings/book-shifts';
import { notify } from '#modules/notices/notify';
import { titleOf, type RequestRow } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { conflict } from '#platform/refusal';
import { requireAllPossible, reviewDates } from './review-dates';

export type Placement = Selectable<Tables['placement']>;

/** How a seeker stands with a request. */
export interface Footing {
  placement: Placement | undefined;
  invited: boolean;
  needsApproval: boolean;
}

/** An invitation from a person, unlike a job's, counts as having been picked. */
export async function footingOf(
  ctx: Context,
  workerId: string,
  request: Pick<RequestRow, 'id' | 'byApplication'>,
): Promise<Footing> {
  const placement = await ctx.db
    .selectFrom('placement')
    .selectAll()
    .where((row) => row.and({ workerId, requestId: request.id }))
    .where('state', 'in', ['applied', 'active'])
    .executeTakeFirst();
  const offers = await ctx.db
    .selectFrom('offer')
    .select('createdBy')
    .where((row) => row.and({ workerId, requestId: request.id, state: 'open' }))
    .where('expiresAt', '>', ctx.now)
    .execute();
  const isPicked = placement?.state === 'active' || offers.some((offer) => offer.createdBy);
  return {
    placement,
    invited: offers.length > 0,
    needsApproval: request.byApplication && !isPicked,
  };
}

interface Taking {
  workerId: string;
  request: RequestRow;
  shiftIds: string[];
  source?: 'invitation' | 'waitlist';
  /** Where the request is ongoing, its later shifts on these days are booked as they are posted. */
  days?: Days;
}

async function savePlacement(
  ctx: Context,
  { workerId, request, days }: Taking,
  { placement, needsApproval }: Footing,
  shiftIds: string[],
): Promise<string> {
  const stays = placement?.state === 'active' && !placement.lastDate;
  const rolling = [
    ...(stays ? placement.rollingDays : []),
    ...(days && request.laidTo ? [days] : []),
  ];
  const values = {
    state: needsApproval ? ('applied' as const) : ('active' as const),
    appliedShiftIds: needsApproval ? shiftIds : [],
    rollingDays: JSON.stringify(rolling),
    rolledTo: rolling.length === 0 ? null : ((stays ? placement.rolledTo : null) ?? request.laidTo),
    lastDate: null,
  };
  const id = placement?.id ?? randomUUID();
  await ctx.db
    .insertInto('placement')
    .values({
      ...values,
      id,
      workerId,
      requestId: request.id,
      tenantId: ctx.tenantId,
      createdAt: ctx.now,
    })
    .onConflict((existing) => existing.column('id').doUpdateSet(values))
    .execute();
  return id;
}

/** Books all of the shifts or none, or applies for them where the provider picks. Lock the worker first. */
export async function takeShifts(ctx: Context, taking: Taking): Promise<Taken> {
  const { workerId, request } = taking;
  if (taking.shiftIds.length === 0) throw conflict('no_dates', 'There are no dates left to take');
  const footing = await footingOf(ctx, workerId, request);
  const dates = await reviewDates(ctx, workerId, { ...footing, shiftIds: taking.shiftIds });
  if (!dates[0]) return { state: 'active', shiftCount: taking.shiftIds.length };
  requireAllPossible(dates);

  const shiftIds = dates.map((date) => date.shiftId);
  const isLongTerm = request.kind === 'longTerm';
  const groupId = isLongTerm ? await savePlacement(ctx, taking, footing, shiftIds) : randomUUID();
  const { source = footing.invited ? 'invitation' : 'placement' } = taking;
  if (!footing.needsApproval) await bookShifts(ctx, { workerId, shiftIds, source, groupId });
  await sql`update offer set state = 'accepted'
    where worker_id = ${workerId} and state = 'open' and shift_ids && ${shiftIds}::uuid[]`.execute(
    ctx.db,
  );

  if (isLongTerm) {
    const what = `${countOf(dates.length, 'shift')} from ${formatDay(dates[0].startsAt)}`;
    await notify(
      ctx,
      { providerId: request.providerId },
      {
        kind: 'shift',
        title: `${footing.needsApproval ? 'New applicant' : 'More cover'}: ${titleOf(request)}`,
        body: `A seeker has ${footing.needsApproval ? 'applied for' : 'taken'} ${what}.`,
        link: `/requests/${request.id}`,
      },
    );
  }
  return { state: footing.needsApproval ? 'applied' : 'active', shiftCount: dates.length };
}
