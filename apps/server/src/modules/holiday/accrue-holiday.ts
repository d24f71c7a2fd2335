import { accrueWork, type PostedWork } from '@flexshift/rules/holiday/accrual';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { booksOf, lockBooks, saveBooks } from './books';

// Bounds memory when a run approves every unanswered timesheet at once.
const ENTRIES_PER_BATCH = 10_000;

/** Called in the transaction that posts these work entries. */
export async function accrueHoliday(ctx: Context, workEntryIds: number[]): Promise<void> {
  for (let from = 0; from < workEntryIds.length; from += ENTRIES_PER_BATCH) {
    const { rows } = await sql<PostedWork & { workerId: string }>`
      select e.worker_id, e.timesheet_id, e.week_start, e.paid_minutes, e.real_minutes, e.gross_pence,
        e.holiday_pence, e.is_correction, t.paid_minutes as timesheet_minutes, t.base_pay_pence
      from work_entry e join timesheet t on t.id = e.timesheet_id
      where e.id = any(${workEntryIds.slice(from, from + ENTRIES_PER_BATCH)})
      order by t.counted_from, e.id`.execute(ctx.db);
    const all = await lockBooks(ctx, [...new Set(rows.map((work) => work.workerId))], rows);
    for (const work of rows) accrueWork(booksOf(all, work.workerId), work);
    await saveBooks(ctx, all);
  }
}
