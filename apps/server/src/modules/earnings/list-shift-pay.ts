import { instant, type Page } from '@flexshift/contract/core/fields';
import type { PayslipState, ShiftPay } from '@flexshift/contract/earnings';
import { weekStartOf, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { sql } from 'kysely';
import { latestRun, runWeekFor } from '#modules/payroll/runs';
import type { SignedIn } from '#platform/context';
import { fetchSize, pageOf, readCursor, type PageRequest } from '#platform/paging';
import { PAYSLIP_STATE } from './payslips';

interface Row extends Omit<ShiftPay, 'state' | 'payday'> {
  isApproved: boolean | null;
  /** The week of the run that took its latest entry. */
  runWeek: PlainDate | null;
  payslipState: PayslipState | null;
}

function stateOf({ timesheetId, isApproved, payslipId, payslipState }: Row): ShiftPay['state'] {
  if (!timesheetId) return 'worked';
  if (!isApproved) return 'awaitingApproval';
  return payslipId && payslipState === 'paid' ? 'paid' : 'approved';
}

/** A corrected shift follows its correction, so it shows as paid only once all of it is. */
export async function listShiftPay(ctx: SignedIn, input: PageRequest): Promise<Page<ShiftPay>> {
  const [before = 'infinity'] = readCursor(input, [instant]) ?? [];
  const { rows } = await sql<Row>`
    select b.id, t.id as timesheet_id, role.name as role_name, site.name as site_name, b.starts_at, b.ends_at,
      t.paid_minutes, t.base_pay_pence as rate_pence, t.gross_pence, t.state = 'approved' as is_approved,
      r.id as payslip_id, r.week_start as run_week, ${PAYSLIP_STATE} as payslip_state
    from (
      select * from booking where worker_id = ${ctx.actor.id} and tenant_id = ${ctx.tenantId}
        and state in ('checkedIn', 'completed') and starts_at < ${before}
      order by starts_at desc limit ${fetchSize(input)}
    ) b join shift on shift.id = b.shift_id join site on site.id = shift.site_id
    join role on (role.tenant_id, role.id) = (b.tenant_id, b.role_id)
    left join timesheet t on t.booking_id = b.id
    left join payroll_run r on r.id = (
      select payroll_run_id from work_entry where timesheet_id = t.id order by id desc limit 1)
    left join pay_line l on (l.worker_id, l.week_start) = (b.worker_id, r.week_start)
    order by b.starts_at desc`.execute(ctx.db);
  const latest = await latestRun(ctx);
  const shifts = rows.map((row): ShiftPay => {
    const { isApproved, runWeek, payslipState, ...shift } = row;
    const paidWith = runWeek ?? runWeekFor(weekStartOf(ukDateOf(row.startsAt)), latest);
    return { ...shift, state: stateOf(row), payday: paydayOf(paidWith) };
  });
  return pageOf(shifts, input, (shift) => [shift.startsAt]);
}
