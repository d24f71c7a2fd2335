import type { Books } from '@flexshift/rules/holiday/books';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { notFound } from '#platform/refusal';

// The only code that reads books from the database or writes them back.

export type BooksByWorker = Map<string, Books>;

interface WorkerWeek {
  workerId: string;
  weekStart: PlainDate;
}

const WEEK_JSON = sql`json_build_object('weekStart', week_start, 'rolledUp', rolled_up,
  'paidMinutes', paid_minutes, 'realMinutes', real_minutes, 'payPence', pay_pence, 'holidayPence', holiday_pence,
  'pendingPence', pending_pence, 'pendingMinutes', pending_minutes,
  'writtenOffPence', written_off_pence, 'writtenOffMinutes', written_off_minutes)`;

/** Reads in one statement, so that the figures agree. `touched` names settled weeks that will change. */
export async function loadBooks(
  ctx: Context,
  workerIds: string[],
  touched: WorkerWeek[] = [],
): Promise<BooksByWorker> {
  const { rows } = await sql<{ id: string; books: Omit<Books, 'entries'> }>`
    with reserved as (
      select worker_id, sum(minutes) filter (where not prepaid) as minutes, sum(minutes) filter (where prepaid) as prepaid
      from leave_day where worker_id = any(${workerIds}) and run_id is null group by worker_id
    ), weeks as (
      select worker_id, json_agg(${WEEK_JSON} order by week_start) as weeks from (
        select * from holiday_week where worker_id = any(${workerIds}) and (pending_pence > 0 or pending_minutes > 0)
        union all
        select * from holiday_week where pending_pence = 0 and pending_minutes = 0 and (worker_id, week_start) in (
          select * from unnest(${touched.map((week) => week.workerId)}::uuid[], ${touched.map((week) => week.weekStart)}::date[]))
      ) wanted group by worker_id
    )
    select w.id, json_build_object(
      'rolledUp', coalesce(a.rolled_up, false) and w.nation <> 'northernIreland',
      'balance', json_build_object('pence', coalesce(a.pence, 0), 'minutes', coalesce(a.minutes, 0),
        'prepaidMinutes', coalesce(a.prepaid_minutes, 0)),
      'reserved', json_build_object('minutes', coalesce(r.minutes, 0), 'prepaidMinutes', coalesce(r.prepaid, 0)),
      'weeks', coalesce(k.weeks, '[]')) as books
    from worker w left join holiday_account a on a.worker_id = w.id
      left join reserved r on r.worker_id = w.id left join weeks k on k.worker_id = w.id
    where w.id = any(${workerIds}) and w.tenant_id = ${ctx.tenantId}`.execute(ctx.db);
  return new Map(rows.map(({ id, books }) => [id, Object.assign(books, { entries: [] })]));
}

/** Holds the workers' accounts until the transaction ends, opening any that are new. */
export async function lockBooks(
  ctx: Context,
  workerIds: string[],
  touched?: WorkerWeek[],
): Promise<BooksByWorker> {
  // A conflict locks the row even when its condition updates nothing.
  await sql`
    insert into holiday_account (worker_id, tenant_id)
    select id, tenant_id from worker where id = any(${workerIds}) and tenant_id = ${ctx.tenantId} order by id
    on conflict (worker_id) do update set rolled_up = false where false`.execute(ctx.db);
  return loadBooks(ctx, workerIds, touched);
}

export function booksOf(all: BooksByWorker, workerId: string): Books {
  const books = all.get(workerId);
  if (!books) throw notFound('person');
  return books;
}

/** Locks one worker's books, lets the rules change them, and saves the result. Call it in a transaction. */
export async function changeBooks<Result>(
  ctx: Context,
  workerId: string,
  change: (books: Books) => Result | Promise<Result>,
): Promise<Result> {
  const all = await lockBooks(ctx, [workerId]);
  const result = await change(booksOf(all, workerId));
  await saveBooks(ctx, all);
  return result;
}

/** Writes locked books back: their new entries, with the sums that are kept of them, and their weeks. */
export async function saveBooks(ctx: Context, all: BooksByWorker, runId?: string): Promise<void> {
  const entries = [...all].flatMap(([workerId, books]) =>
    books.entries.map((entry) => ({ workerId, ...entry })),
  );
  const weeks = [...all].flatMap(([workerId, books]) =>
    books.weeks.map((week) => ({ workerId, ...week })),
  );
  await sql`
    with posted as (
      insert into holiday_entry (tenant_id, posted_on, run_id, worker_id, kind, week_start, pence, minutes,
        prepaid_minutes, top_up_pence, working, source_id)
      select ${ctx.tenantId}, ${ukDateOf(ctx.now)}, ${runId ?? null}, e.* from json_to_recordset(${JSON.stringify(entries)})
        e ("workerId" uuid, kind text, "weekStart" date, pence int, minutes int, "prepaidMinutes" int,
          "topUpPence" int, working text, "sourceId" uuid)
      returning tenant_id, posted_on, worker_id, kind, pence, minutes, prepaid_minutes, top_up_pence
    ), accounts as (
      update holiday_account a set pence = a.pence + p.pence, minutes = a.minutes + p.minutes,
        prepaid_minutes = a.prepaid_minutes + p.prepaid
      from (select worker_id, sum(pence) as pence, sum(minutes) as minutes, sum(prepaid_minutes) as prepaid
        from posted group by worker_id) p
      where a.worker_id = p.worker_id
    ), movements as (
      insert into holiday_movement (tenant_id, posted_on, kind, pence, minutes, top_up_pence)
      select tenant_id, posted_on, kind, sum(pence), sum(minutes), sum(top_up_pence) from posted group by 1, 2, 3
    )
    insert into holiday_week (tenant_id, worker_id, week_start, rolled_up, paid_minutes, real_minutes, pay_pence,
      holiday_pence, pending_pence, pending_minutes, written_off_pence, written_off_minutes)
    select ${ctx.tenantId}, k.* from json_to_recordset(${JSON.stringify(weeks)})
      k ("workerId" uuid, "weekStart" date, "rolledUp" boolean, "paidMinutes" int, "realMinutes" int, "payPence" int,
        "holidayPence" int, "pendingPence" int, "pendingMinutes" int, "writtenOffPence" int, "writtenOffMinutes" int)
    on conflict (worker_id, week_start) do update set paid_minutes = excluded.paid_minutes,
      real_minutes = excluded.real_minutes, pay_pence = excluded.pay_pence, holiday_pence = excluded.holiday_pence,
      pending_pence = excluded.pending_pence, pending_minutes = excluded.pending_minutes,
      written_off_pence = excluded.written_off_pence, written_off_minutes = excluded.written_off_minutes`.execute(
    ctx.db,
  );
}
