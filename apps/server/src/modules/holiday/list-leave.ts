import { date, type Page } from '@flexshift/contract/core/fields';
import type { Leave } from '@flexshift/contract/holiday';
import { afterWork, expectedPrice } from '@flexshift/rules/holiday/outlook';
import { sumOf } from '@flexshift/rules/money';
import { addDays, weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { paydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import type { SignedIn } from '#platform/context';
import { fetchSize, pageOf, readCursor, type PageRequest } from '#platform/paging';
import { findHolder, type Holder, type Whose } from './holder';
import type { LeaveDay } from './plan-leave';
import { loadExpectedWork, loadPosition } from './position';

interface Row {
  id: string;
  prepaid: boolean;
  dates: [PlainDate, ...PlainDate[]];
  minutes: number;
  paidPence: number;
  unpaid: LeaveDay[] | null;
}

async function estimatorFor(ctx: SignedIn, holder: Holder): Promise<(days: LeaveDay[]) => number> {
  const { books, history } = await loadPosition(ctx, holder.id);
  const expected = afterWork(books, await loadExpectedWork(ctx, holder));
  return (days) =>
    sumOf([...new Set(days.map((day) => weekStartOf(day.date)))], (week) => {
      const minutes = sumOf(days, (day) => (weekStartOf(day.date) === week ? day.minutes : 0));
      return expectedPrice(expected, history, week, minutes).pence;
    });
}

/** What the caller's own leave in one pay week should pay. */
export async function estimateLeavePay(ctx: SignedIn, weekStart: PlainDate): Promise<number> {
  const days = await ctx.db
    .selectFrom('leaveDay')
    .select(['date', 'minutes'])
    .where('workerId', '=', ctx.actor.id)
    .where((row) => row.between('date', weekStart, addDays(weekStart, 6)))
    .where('prepaid', '=', false)
    .execute();
  if (days.length === 0) return 0;
  const estimate = await estimatorFor(ctx, await findHolder(ctx, {}));
  return estimate(days);
}

export async function listLeave(ctx: SignedIn, input: Whose & PageRequest): Promise<Page<Leave>> {
  const holder = await findHolder(ctx, input);
  const [before] = readCursor(input, [date]) ?? ['infinity'];
  // A week's leave is priced as one, so a request's pay is its share of that by time.
  const { rows } = await sql<Row>`
    select d.leave_id as id, d.prepaid, array_agg(d.date order by d.date) as dates, sum(d.minutes) as minutes,
      coalesce(round(sum((e.top_up_pence - e.pence)::numeric * d.minutes / -e.minutes)), 0) as paid_pence,
      json_agg(json_build_object('date', d.date, 'minutes', d.minutes) order by d.date) filter (where d.run_id is null) as unpaid
    from leave_day d left join holiday_entry e
      on e.worker_id = ${holder.id} and e.kind = 'leave' and e.run_id = d.run_id and not d.prepaid
    where d.worker_id = ${holder.id}
    group by d.leave_id, d.prepaid having min(d.date) < ${before}::date
    order by min(d.date) desc limit ${fetchSize(input)}`.execute(ctx.db);
  const estimate = rows.some((row) => row.unpaid) ? await estimatorFor(ctx, holder) : null;

  const leave = rows.map(({ paidPence, unpaid, ...row }): Leave => ({
    ...row,
    state: !unpaid ? 'paid' : unpaid.length < row.dates.length ? 'partPaid' : 'booked',
    pence: paidPence + (unpaid && estimate && !row.prepaid ? estimate(unpaid) : 0),
    payday: paydayOf(weekStartOf(unpaid?.[0]?.date ?? row.dates.at(-1) ?? row.dates[0])),
  }));
  return pageOf(leave, input, (request) => [request.dates[0]]);
}
