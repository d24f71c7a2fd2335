import { date, id as uuid, type Page } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { Timesheet, timesheetRoutes } from '@flexshift/contract/timesheets';
import { extraMinutes } from '@flexshift/rules/attendance';
import { payFor } from '@flexshift/rules/money';
import { sql, type RawBuilder } from 'kysely';
import { namedBookings } from '#modules/attendance/booking-rows';
import { casesOf, OPEN_CASE } from '#modules/attendance/cases';
import { isWorker } from '#modules/workers/worker-meant';
import type { Context, SignedIn } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { notFound } from '#platform/refusal';

/** Which timesheets, as `t`, the caller may see. */
export function visibleTo(ctx: Context): RawBuilder<boolean> {
  const { actor, tenantId } = ctx;
  if (actor?.role === 'provider')
    return sql`t.tenant_id = ${tenantId} and t.provider_id = ${actor.orgId}`;
  if (isWorker(ctx)) return sql`t.tenant_id = ${tenantId} and t.worker_id = ${actor?.id}`;
  return sql`t.tenant_id = ${tenantId}`;
}

async function findTimesheets(
  ctx: SignedIn,
  filter: RawBuilder<boolean>,
  order: 'asc' | 'desc',
  limit: number,
): Promise<Timesheet[]> {
  const rows = await namedBookings(ctx)
    .innerJoin('timesheet as t', 't.bookingId', 'b.id')
    .select([
      't.id',
      't.bookingId',
      'w.name as workerName',
      't.workDate',
      't.weekStart',
      'b.checkInAt',
      'b.checkOutAt',
    ])
    .select(['t.countedFrom', 't.countedTo', 't.breakMinutes', 't.paidMinutes', 't.realMinutes'])
    .select(['t.flag', 't.state', 't.autoApproved', 't.changeReason', OPEN_CASE.as('openCase')])
    .select(['t.basePayPence', 't.grossPence', 't.holidayPence', 't.chargePence'])
    .where(visibleTo(ctx))
    .where(filter)
    .orderBy('t.workDate', order)
    .orderBy('t.id', order)
    .limit(limit)
    .execute();
  return rows.map(({ basePayPence, grossPence, holidayPence, chargePence, ...row }) => ({
    ...row,
    extraMinutes: extraMinutes(row, row),
    pay:
      ctx.actor.role === 'provider'
        ? null
        : { hourlyPence: basePayPence, grossPence, holidayPence },
    charge: isWorker(ctx)
      ? null
      : { hourlyPence: chargePence, totalPence: payFor(row.paidMinutes, chargePence) },
  }));
}

export async function listTimesheets(
  ctx: SignedIn,
  { state = 'pending', ...paging }: InputOf<typeof timesheetRoutes.list>,
): Promise<Page<Timesheet>> {
  const after = readCursor<[string, string]>(paging, [date, uuid]);
  const [order, beyond] = state === 'pending' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  const isLater = after
    ? sql`(t.work_date, t.id) ${sql.raw(beyond)} (${sql.join(after)})`
    : sql`true`;
  const rows = await findTimesheets(
    ctx,
    sql`t.state = ${state} and ${isLater}`,
    order,
    fetchSize(paging),
  );
  return pageOf(rows, paging, (row) => [row.workDate, row.id]);
}

export async function readTimesheet(
  ctx: SignedIn,
  { id }: { id: string },
): Promise<ReplyOf<typeof timesheetRoutes.get>> {
  const [timesheet] = await findTimesheets(ctx, sql`t.id = ${id}`, 'asc', 1);
  if (!timesheet) throw notFound('timesheet');
  // What a worker tells their coordinator is not for the provider.
  const cases = ctx.actor.role === 'provider' ? [] : await casesOf(ctx, timesheet.bookingId);
  return { ...timesheet, cases };
}
