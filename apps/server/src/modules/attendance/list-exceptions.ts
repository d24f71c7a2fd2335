import { id, string } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { exceptionRoutes } from '@flexshift/contract/exceptions';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';
import { namedBookings } from './booking-rows';
import { CASE_COLUMNS } from './cases';
import { noShowCountSql } from './no-shows';

/** A cursor's instant keeps its seconds, which the contract's `instant` would drop. */
const exactInstant = string.test((text) => new Date(text).toJSON() === text && text > '1');

export async function listExceptions(
  ctx: Context,
  input: InputOf<typeof exceptionRoutes.list>,
): Promise<ReplyOf<typeof exceptionRoutes.list>> {
  const isOpen = input.view !== 'decided';
  const order = isOpen ? 'asc' : 'desc';
  const after = readCursor<[string, string]>(input, [exactInstant, id]);
  let cases = namedBookings(ctx)
    .innerJoin('attendanceCase as c', 'c.bookingId', 'b.id')
    .leftJoin('timesheet as t', 't.bookingId', 'b.id')
    .select([...CASE_COLUMNS, 'c.bookingId', 'c.standing', 'w.name as workerName', 'b.tripDays'])
    .select(['t.id as timesheetId', 't.changeReason'])
    .where('c.tenantId', '=', ctx.tenantId)
    .where('c.state', isOpen ? '=' : '<>', sql.lit('open'))
    .orderBy('c.createdAt', order)
    .orderBy('c.id', order)
    .limit(fetchSize(input));
  if (after)
    cases = cases.where(sql`(c.created_at, c.id)`, isOpen ? '>' : '<', sql`(${sql.join(after)})`);
  return pageOf(await cases.execute(), input, (row) => [row.createdAt, row.id]);
}

export async function listNoShows(
  ctx: Context,
  input: InputOf<typeof exceptionRoutes.noShows>,
): Promise<ReplyOf<typeof exceptionRoutes.noShows>> {
  const after = readCursor<[string, string]>(input, [exactInstant, id]);
  let missed = namedBookings(ctx)
    .select(['b.id as bookingId', 'b.breakMinutes', 'w.name as workerName', 'b.tripDays'])
    .select(sql.raw<number>(noShowCountSql('w.id')).as('noShows'))
    .select(sql<boolean>`w.status = 'suspended'`.as('isSuspended'))
    .where('b.state', '=', sql.lit('noShow'))
    .where('b.excuse', 'is', null)
    .orderBy('b.startsAt', 'desc')
    .orderBy('b.id', 'desc')
    .limit(fetchSize(input));
  if (after) missed = missed.where(sql`(b.starts_at, b.id)`, '<', sql`(${sql.join(after)})`);
  return pageOf(await missed.execute(), input, (row) => [row.startsAt, row.bookingId]);
}
