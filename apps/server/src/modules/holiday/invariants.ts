import { paidKinds } from '@flexshift/rules/holiday/roll-forward';
import type { Invariant } from '#platform/module';

export const invariants: Invariant[] = [
  {
    name: 'A holiday balance is the sum of its entries',
    query: `select count(*) as broken from holiday_account a full join (
        select worker_id, sum(pence) as pence, sum(minutes) as minutes, sum(prepaid_minutes) as prepaid
        from holiday_entry group by worker_id
      ) e using (worker_id)
      where (a.pence, a.minutes, a.prepaid_minutes) is distinct from (coalesce(e.pence, 0), coalesce(e.minutes, 0), coalesce(e.prepaid, 0))`,
  },
  {
    name: "Holiday movements add up to the workers' balances",
    query: `select count(*) as broken from (
        select from (
          select tenant_id, pence, minutes from holiday_movement
          union all select tenant_id, -pence, -minutes from holiday_account
        ) both_sides group by tenant_id having sum(pence) <> 0 or sum(minutes) <> 0
      ) apart`,
  },
  {
    name: 'Every posted timesheet has accrued its holiday once',
    query: `select count(*) as broken from (
        select from (
          select timesheet_id as id, holiday_pence as pence from work_entry
          union all select source_id, -pence from holiday_entry where kind in ('work', 'workCorrection')
        ) both_sides group by id having sum(pence) <> 0
      ) apart`,
  },
  {
    name: 'Pending and booked holiday fit within the balance',
    query: `select count(*) as broken from (
        select from (
          select worker_id, pence, minutes, prepaid_minutes as prepaid from holiday_account
          union all select worker_id, -pending_pence, -pending_minutes * (not rolled_up)::int, -pending_minutes * rolled_up::int from holiday_week
          union all select worker_id, 0, -minutes * (not prepaid)::int, -minutes * prepaid::int from leave_day where run_id is null
        ) claims where worker_id in (select worker_id from holiday_account)
        group by worker_id having least(sum(pence), sum(minutes), sum(prepaid)) < 0
      ) overdrawn`,
  },
  {
    name: 'Each day of leave is paid once',
    query: `select count(*) as broken from (
        select from (
          select worker_id, run_id, minutes from leave_day where run_id is not null and not prepaid
          union all select worker_id, run_id, minutes from holiday_entry where kind = 'leave'
        ) both_sides group by worker_id, run_id having sum(minutes) <> 0
      ) apart`,
  },
  {
    name: "An approved pay line's holiday pay is what the ledger paid",
    query: `select count(*) as broken from (
        select from (
          select l.run_id, l.worker_id, l.holiday_paid_pence as pence
          from pay_line l join payroll_run r on r.id = l.run_id where r.approved_at is not null
          union all select run_id, worker_id, pence - top_up_pence from holiday_entry where kind in (${paidKinds.map((kind) => `'${kind}'`).join()})
        ) both_sides group by run_id, worker_id having sum(pence) <> 0
      ) apart`,
  },
];
