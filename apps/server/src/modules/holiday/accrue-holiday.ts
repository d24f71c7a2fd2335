import { accrueWork, type PostedWork } from '@flexshift/rules/holiday/accrual';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { booksOf, lockBooks, saveBooks } from './books';

// Bounds memory when a run approves every unanswered timesheet at once.
const ENTRIES_PER_BATCH = 10_000;

/** Called in the transaction that posts these work entries. */
export async function accrueHoliday(ctx: Context, workEntryIds: number[]): Promise<void> {
  for (let from = 0; from < workEntryIds.length; from += ENTRIES_PER_BATCH) {
    // A timesheet's entries are netted, since a reversal and its repost change nothing.
    const { rows } = await sql<PostedWork & { workerId: string }>`
      select t.worker_id, t.week_start, t.paid_minutes as timesheet_minutes, t.base_pay_pence, e.* from (
        select timesheet_id, sum(paid_minutes) as paid_minutes, sum(real_minutes) as real_minutes,
          sum(gross_pence) as gross_pence, sum(holiday_pence) as holiday_pence, bool_and(is_correction) as is_correction
        from work_entry where id = any(${workEntryIds.slice(from, from + ENTRIES_PER_BATCH)}) group by timesheet_id
      ) e join timesheet t on t.id = e.timesheet_id
      order by t.counted_from`.execute(ctx.db);
    const all = await lockBooks(ctx, [...new Set(rows.map((work) => work.workerId))], rows);
    for (const work of rows) accrueWork(booksOf(all, work.workerId), work);
    await saveBooks(ctx, all);
  }
}
