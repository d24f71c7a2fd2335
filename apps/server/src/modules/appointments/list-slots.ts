import type { DiaryEntry, Slot, slotRoutes } from '@flexshift/contract/appointments';
import { id, instant, type Page } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import { addDays } from '@flexshift/rules/time/dates';
import { ukInstant } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor, type PageRequest } from '#platform/paging';

const LIVE_APPOINTMENT = sql`appointment a on a.slot_id = s.id and a.state <> 'cancelled'`;

/** Appointments that need a manager: those booked, and attended ID meetings still to be verified. */
export function openAppointments({ tenantId }: Context): RawBuilder<unknown> {
  return sql`
    select id, tenant_id, kind from appointment where tenant_id = ${tenantId} and state = 'booked'
    union all
    select a.id, a.tenant_id, a.kind from worker w join appointment a on a.worker_id = w.id
    where w.tenant_id = ${tenantId} and w.status = 'interview' and a.kind = 'idCheck' and a.state = 'attended'`;
}

function ownSlots(ctx: Context, kind?: string): RawBuilder<boolean> {
  return sql`s.tenant_id = ${ctx.tenantId} ${kind ? sql`and s.kind = ${kind}` : sql``}`;
}

function startingWithin(from: string, days: number): RawBuilder<boolean> {
  return sql`starts_at >= ${ukInstant(from)} and starts_at < ${ukInstant(addDays(from, days))}`;
}

async function pageOfSlots<Row extends Slot>(
  ctx: Context,
  request: PageRequest,
  select: RawBuilder<unknown>,
): Promise<Page<Row>> {
  const after = readCursor(request, [instant, id]);
  const { rows } = await sql<Row>`${select}
    ${after ? sql`and (starts_at, s.id) > (${after[0]}, ${after[1]})` : sql``}
    order by starts_at, s.id limit ${fetchSize(request)}`.execute(ctx.db);
  return pageOf(rows, request, (slot) => [slot.startsAt, slot.id]);
}

export function listFreeSlots(
  ctx: Context,
  input: InputOf<typeof slotRoutes.free>,
): Promise<Page<Slot>> {
  return pageOfSlots(
    ctx,
    input,
    sql`select s.id, s.kind, starts_at, ends_at, place from slot s left join ${LIVE_APPOINTMENT}
      where ${ownSlots(ctx, input.kind)} and starts_at > ${ctx.now} and a.id is null`,
  );
}

export function listDiary(
  ctx: Context,
  input: InputOf<typeof slotRoutes.diary>,
): Promise<Page<DiaryEntry>> {
  return pageOfSlots(
    ctx,
    input,
    sql`select s.id, s.kind, starts_at, ends_at, place,
        case when a.id is not null then json_build_object('id', a.id, 'state', a.state,
          'workerId', w.id, 'workerName', w.name, 'workerStatus', w.status) end as appointment
      from slot s left join ${LIVE_APPOINTMENT} left join worker w on w.id = a.worker_id
      where ${ownSlots(ctx, input.kind)}
        and ${input.day ? startingWithin(input.day, 1) : sql`a.id in (select id from (${openAppointments(ctx)}) open)`}`,
  );
}

export async function countSlotsByDay(
  ctx: Context,
  { from, kind }: InputOf<typeof slotRoutes.days>,
): Promise<ReplyOf<typeof slotRoutes.days>> {
  const { rows } = await sql<{ day: string; slots: number; taken: number }>`
    select (starts_at at time zone 'Europe/London')::date as day, count(*) as slots, count(a.id) as taken
    from slot s left join ${LIVE_APPOINTMENT}
    where ${ownSlots(ctx, kind)} and ${startingWithin(from, 31)}
    group by 1 order by 1`.execute(ctx.db);
  return { days: rows };
}
