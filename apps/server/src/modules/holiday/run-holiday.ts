import type { Extra } from '@flexshift/rules/holiday/accrual';
import { runHoliday, type Owed, type RunHoliday } from '@flexshift/rules/holiday/weekly-run';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { arrayOf } from '#platform/database/array-of';
import { readMany } from '#platform/database/read-many';
import { loadBooks, lockBooks, saveBooks, type BooksByWorker } from './books';
import { LEAVER_STATUSES } from './holder';
import { loadPayHistories, STILL_ACCRUING } from './pay-history';

// What a pay run asks of holiday.

export type { HolidayItem, RunHoliday } from '@flexshift/rules/holiday/weekly-run';

export interface ExtraPay extends Extra {
  workerId: string;
}

/** Those whom a week's run must include even if they did no work. */
export async function workersOwedHoliday(ctx: Context, weekStart: PlainDate): Promise<string[]> {
  const sunday = addDays(weekStart, 6);
  const { rows } = await sql<{ workerId: string }>`
    select worker_id from leave_day where tenant_id = ${ctx.tenantId} and run_id is null and date <= ${sunday}
    union
    select worker_id from absence where tenant_id = ${ctx.tenantId} and ${STILL_ACCRUING} and starts_on <= ${sunday}
    union
    select a.worker_id from worker w join holiday_account a on a.worker_id = w.id
    where w.tenant_id = ${ctx.tenantId} and w.status = any(${LEAVER_STATUSES}) and a.pence + a.minutes + a.prepaid_minutes > 0
    union
    select worker_id from holiday_account a where tenant_id = ${ctx.tenantId} and minutes = 0 and pence > 0
      and pence > (select coalesce(sum(pending_pence), 0) from holiday_week
        where worker_id = a.worker_id and (pending_pence > 0 or pending_minutes > 0))`.execute(
    ctx.db,
  );
  return rows.map((row) => row.workerId);
}

interface Due {
  id: string;
  leave: Owed['leave'] | null;
  isLeaver: boolean;
  leftOn: PlainDate | null;
}

/** Most workers have no leave, absence or pay-out in a week, and their history is never read. */
async function loadOwed(
  ctx: Context,
  weekStart: PlainDate,
  workerIds: string[],
): Promise<Map<string, Owed>> {
  const sunday = addDays(weekStart, 6);
  const { rows } = await sql<Due>`
    with leave as (
      select worker_id, json_agg(json_build_object('leaveId', leave_id, 'minutes', minutes, 'prepaid', prepaid) order by date) as days
      from leave_day where tenant_id = ${ctx.tenantId} and run_id is null and date <= ${sunday} group by worker_id
    )
    select w.id, l.days as leave, case when w.status = any(${LEAVER_STATUSES}) then w.left_on end as left_on,
      -- Work in a later week means that this run is not their last.
      w.status = any(${LEAVER_STATUSES})
        and (select max(work_date) > ${sunday} from timesheet where worker_id = w.id) is not true as is_leaver
    from worker w left join leave l on l.worker_id = w.id
    where w.id = any(${arrayOf('uuid', workerIds)}) and w.tenant_id = ${ctx.tenantId}
      and (l.days is not null or w.status = any(${LEAVER_STATUSES})
        or w.id in (select worker_id from absence where tenant_id = ${ctx.tenantId} and ${STILL_ACCRUING}))`.execute(
    ctx.db,
  );
  const owed = new Map<string, Owed>();
  if (rows.length === 0) return owed;

  const histories = await loadPayHistories(
    ctx,
    rows.map((row) => row.id),
    weekStart,
  );
  for (const { id, leave, isLeaver, leftOn } of rows) {
    const history = histories.get(id);
    if (!history) continue;
    const absences = history.absences.map((absence) =>
      leftOn && (!absence.endsOn || absence.endsOn > leftOn)
        ? { ...absence, endsOn: leftOn }
        : absence,
    );
    owed.set(id, { leave: leave ?? [], absences, isLeaver, history });
  }
  return owed;
}

function runAll(
  all: BooksByWorker,
  weekStart: PlainDate,
  extras: ExtraPay[],
  owed: Map<string, Owed>,
): Map<string, RunHoliday> {
  const extrasOf = new Map<string, Extra[]>();
  for (const extra of extras)
    extrasOf.set(extra.workerId, [...(extrasOf.get(extra.workerId) ?? []), extra]);
  const results = new Map<string, RunHoliday>();
  for (const [id, books] of all)
    results.set(id, runHoliday(books, weekStart, extrasOf.get(id) ?? [], owed.get(id)));
  return results;
}

/** A draft's short cut for most workers, whose week only becomes available. Anyone with money to be paid is left out. */
async function planReleases(
  ctx: Context,
  weekStart: PlainDate,
  workerIds: string[],
): Promise<Map<string, RunHoliday>> {
  const rows = await readMany<{ id: string; pence: number; minutes: number }>(
    ctx.db,
    {
      id: sql`worker_id`,
      pence: sql`a.pence - coalesce(held.pence, 0)`,
      minutes: sql`a.minutes - coalesce(held.minutes, 0)`,
    },
    sql`holiday_account a left join (
      select worker_id, sum(pending_pence) as pence, sum(pending_minutes) as minutes, bool_or(rolled_up) as rolled_up
      from holiday_week where worker_id = any(${arrayOf('uuid', workerIds)}) and (pending_pence > 0 or pending_minutes > 0)
        and (week_start > ${weekStart} or rolled_up)
      group by worker_id
    ) held using (worker_id)
    where a.worker_id = any(${arrayOf('uuid', workerIds)}) and a.tenant_id = ${ctx.tenantId}
      and held.rolled_up is not true and a.minutes > coalesce(held.minutes, 0)`,
  );
  return new Map(
    rows.map(({ id, pence, minutes }) => [
      id,
      {
        items: [],
        paidPence: 0,
        extraAccruedPence: 0,
        balancePence: pence,
        balanceMinutes: minutes,
      },
    ]),
  );
}

/** What the run would pay and accrue for each of a batch of workers. It writes nothing. */
export async function planHoliday(
  ctx: Context,
  weekStart: PlainDate,
  workerIds: string[],
  extras: ExtraPay[],
): Promise<Map<string, RunHoliday>> {
  const owed = await loadOwed(ctx, weekStart, workerIds);
  const withExtras = new Set(extras.map((extra) => extra.workerId));
  const results = await planReleases(
    ctx,
    weekStart,
    workerIds.filter((id) => !owed.has(id) && !withExtras.has(id)),
  );
  const rest = await loadBooks(
    ctx,
    workerIds.filter((id) => !results.has(id)),
    extras,
  );
  for (const [id, result] of runAll(rest, weekStart, extras, owed)) results.set(id, result);
  return results;
}

/** Works the same figures out under locks and posts them. Call it once for each worker, in the transaction that approves the run. */
export async function settleHoliday(
  ctx: Context,
  run: { id: string; weekStart: PlainDate },
  workerIds: string[],
  extras: ExtraPay[],
): Promise<Map<string, RunHoliday>> {
  const all = await lockBooks(ctx, workerIds, extras);
  const owed = await loadOwed(ctx, run.weekStart, workerIds);
  const results = runAll(all, run.weekStart, extras, owed);
  await saveBooks(ctx, all, run.id);
  if (owed.size > 0) await closeOwed(ctx, run.id, addDays(run.weekStart, 6), owed);
  return results;
}

async function closeOwed(
  ctx: Context,
  runId: string,
  sunday: PlainDate,
  owed: Map<string, Owed>,
): Promise<void> {
  const ids = [...owed.keys()];
  const leavers = ids.filter((id) => owed.get(id)?.isLeaver);
  // A leaver's later leave is in the pay-out, and their absence ends with their work.
  await sql`
    with paid as (
      update leave_day set run_id = ${runId} where worker_id = any(${ids}) and run_id is null and date <= ${sunday}
    ), unbooked as (
      delete from leave_day where worker_id = any(${leavers}) and run_id is null and date > ${sunday}
    ), dropped as (
      delete from absence where worker_id = any(${leavers}) and accrued_through is null and starts_on > ${sunday}
    )
    update absence a set accrued_through = greatest(accrued_through, least(ends_on, ${sunday})),
      ends_on = case when worker_id = any(${leavers}) then greatest(starts_on,
        least(ends_on, ${sunday}, (select left_on from worker where id = a.worker_id))) else ends_on end
    where worker_id = any(${ids}) and ${STILL_ACCRUING} and starts_on <= ${sunday}`.execute(ctx.db);
}
