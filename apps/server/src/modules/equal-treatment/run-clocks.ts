import {
  comparableExtraCharge,
  countDay,
  hasQualified,
  runClock,
  WARNING_WEEK,
  type Break,
  type Clock,
} from '@flexshift/rules/equal-treatment';
import { formatPence } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql, type RawBuilder } from 'kysely';
import { setComparableRates, type ComparableRates } from '#modules/bookings/set-comparable-rates';
import { notify } from '#modules/notices/notify';
import { repriceTimesheets } from '#modules/timesheets/reprice-timesheets';
import { AGENCY_ID, type Context } from '#platform/context';
import type { Engagement } from './tables';

interface Shift {
  id: string;
  date: PlainDate;
  worked: boolean;
  /** It has a timesheet. */
  priced: boolean;
  /** It has comparable rates. */
  raised: boolean;
  claimedPayPence: number;
  chargePence: number;
}

interface History extends Engagement {
  roleName: string;
  companyName: string;
  shifts: Shift[];
  breaks: Break[];
  payPence: number | null;
  extraChargePence: number | null;
  /** When the clock was last read. */
  weeks: number | null;
}

/** `engagements` is SQL for rows of worker_id, provider_id and role_id. */
async function loadHistories(ctx: Context, engagements: RawBuilder<unknown>): Promise<History[]> {
  const { rows } = await sql<History>`
    select e.*, ro.name as role_name, p.company_name, r.pay_pence, r.extra_charge_pence, c.weeks,
      array(select json_build_object('id', b.id, 'date', (b.starts_at at time zone 'Europe/London')::date,
          'worked', b.state = 'completed', 'raised', b.comparable_pay_pence is not null,
          'priced', r.pay_pence is not null and exists (select from timesheet where booking_id = b.id),
          'claimedPayPence', b.claimed_pay_pence, 'chargePence', s.charge_pence)
        from booking b join shift s on s.id = b.shift_id
        where b.worker_id = e.worker_id and b.role_id = e.role_id and s.provider_id = e.provider_id
          and b.state in ('booked', 'checkedIn', 'completed') order by b.starts_at) as shifts,
      array(select json_build_object('reason', reason, 'firstDate', first_date, 'lastDate', last_date) from (
        select reason, first_date, last_date from clock_break
          where (worker_id, provider_id, role_id) = (e.worker_id, e.provider_id, e.role_id)
        union all select kind, starts_on, coalesce(ends_on, ${ukDateOf(ctx.now)}) from absence where worker_id = e.worker_id
        union all select 'leave', date, date from leave_day where worker_id = e.worker_id) away) as breaks
    from (${engagements}) e
    join provider p on p.id = e.provider_id join role ro on ro.tenant_id = p.tenant_id and ro.id = e.role_id
    left join comparable_rate r using (provider_id, role_id)
    left join equal_clock c using (worker_id, provider_id, role_id)`.execute(ctx.db);
  return rows;
}

/** The shifts of week 13 on. One still to come counts if it would qualify with no more work before it. */
function raisesFor(
  history: History,
  readings: Map<PlainDate, Clock>,
  clock: Clock,
): (Shift & ComparableRates)[] {
  const { payPence, extraChargePence } = history;
  if (payPence === null || extraChargePence === null) return [];
  return history.shifts
    .filter(({ date, priced, raised }) => {
      const reading = date > clock.lastCountedOn ? countDay(clock, date) : readings.get(date);
      return hasQualified(reading) && !(priced && raised);
    })
    .map((shift) => {
      const cost = comparableExtraCharge(payPence, shift.claimedPayPence);
      return {
        ...shift,
        payPence,
        chargePence: shift.chargePence + Math.min(cost, extraChargePence),
      };
    });
}

async function announce(ctx: Context, history: History, clock: Clock): Promise<void> {
  const { workerId, providerId, roleName, companyName, payPence } = history;
  const weeksBefore = history.weeks ?? 0;
  const notice = { kind: 'pay', link: '/equal-treatment' } as const;
  const qualifies = hasQualified(clock) && !hasQualified({ ...clock, weeks: weeksBefore });
  const isNear = clock.weeks >= WARNING_WEEK && weeksBefore < WARNING_WEEK;
  if (!qualifies && !isNear) return;

  const title = `${roleName} at ${companyName}: a seeker is in week ${clock.weeks}`;
  const body = `From week 13 they must be paid as the provider's own staff in that role are. ${
    payPence === null ? 'Enter that rate now.' : `That rate is ${formatPence(payPence)} an hour.`
  }`;
  await notify(ctx, { providerId }, { ...notice, title, body });
  if (payPence === null) await notify(ctx, 'managers', { ...notice, title, body });
  await notify(ctx, [workerId], {
    ...notice,
    title: `Week ${clock.weeks} at ${companyName}`,
    body: `From week 13 you have the right to the same pay as their own staff in your role. Any rise is paid from that week.`,
  });
}

/** Reads the clocks, raises the shifts that have qualified, and pays the difference on any already priced. */
export async function runClocks(ctx: Context, engagements: RawBuilder<unknown>): Promise<void> {
  const raises: (Shift & ComparableRates)[] = [];
  const clocks: object[] = [];
  for (const history of await loadHistories(ctx, engagements)) {
    const dates = history.shifts.filter((shift) => shift.worked).map((shift) => shift.date);
    const readings = runClock(dates, history.breaks);
    const lastWorkedOn = dates.at(-1);
    const clock = lastWorkedOn && readings.get(lastWorkedOn);
    if (!clock) continue;
    const { workerId, providerId, roleId } = history;
    clocks.push({ workerId, providerId, roleId, lastWorkedOn, ...clock });
    raises.push(...raisesFor(history, readings, clock));
    await announce(ctx, history, clock);
  }
  await sql`
    insert into equal_clock (tenant_id, worker_id, provider_id, role_id, started_on, weeks, last_worked_on)
    select ${ctx.tenantId}, * from json_to_recordset(${JSON.stringify(clocks)})
      n ("workerId" uuid, "providerId" uuid, "roleId" text, "startedOn" date, weeks int, "lastWorkedOn" date)
    on conflict (worker_id, provider_id, role_id) do update
      set (started_on, weeks, last_worked_on) = (excluded.started_on, excluded.weeks, excluded.last_worked_on)`.execute(
    ctx.db,
  );
  await setComparableRates(ctx, raises);
  const late = raises.filter((shift) => shift.priced).map((shift) => shift.id);
  if (late.length > 0) await repriceTimesheets(ctx, late);
}

/** Call it for bookings that have just been completed, before they are priced. A workspace's own staff have no clock. */
export async function runEqualTreatment(ctx: Context, bookingIds: string[]): Promise<void> {
  if (ctx.tenantId !== AGENCY_ID) return;
  await runClocks(
    ctx,
    sql`select distinct b.worker_id, s.provider_id, b.role_id from booking b join shift s on s.id = b.shift_id
      where b.id = any(${bookingIds})`,
  );
}
