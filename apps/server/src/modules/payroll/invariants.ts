import type { Invariant } from '#platform/module';
import { TOTAL_SUMS, TOTALS } from './store-lines';

const APPROVED_LINES = `(select l.* from pay_line l join payroll_run r on r.id = l.run_id and r.approved_at is not null)`;

export const payrollInvariants: Invariant[] = [
  {
    name: "Every pay line belongs to its run's tenant and week, and to a worker",
    query: `select count(*) as broken from pay_line l
      where not exists (select from payroll_run r where (r.id, r.tenant_id, r.week_start) = (l.run_id, l.tenant_id, l.week_start))
        or not exists (select from worker w where (w.id, w.tenant_id) = (l.worker_id, l.tenant_id))`,
  },
  {
    name: "A run's lines add up to its totals",
    query: `select count(*) as broken from payroll_run r where state <> 'drafting'
      and (${Object.keys(TOTALS).join()}) <> (select ${TOTAL_SUMS.join()} from pay_line where run_id = r.id)`,
  },
  {
    name: 'Work and adjustments are marked as paid exactly when an approved line pays them',
    query: `select count(*) as broken from (
        select from (
          select payroll_run_id, worker_id, gross_pence, paid_minutes, 0 from work_entry where payroll_run_id is not null
          union all select payroll_run_id, worker_id, 0, 0, pence from pay_adjustment where payroll_run_id is not null
          union all select run_id, worker_id, -work_pence, -paid_minutes, -adjustment_pence from ${APPROVED_LINES} l
        ) sides (run_id, worker_id, work, minutes, adjustments)
        group by run_id, worker_id having (sum(work), sum(minutes), sum(adjustments)) <> (0, 0, 0)
      ) unequal`,
  },
  {
    name: "Top-ups bring each week's pay to the minimum wage + 1p on real minutes, and no further",
    query: `select count(*) as broken from (
        select from (
          select worker_id, greatest(round(sum(real_minutes * (minimum_wage_pence + 1)) / 60.0) - sum(gross_pence), 0)
          from work_entry where payroll_run_id is not null group by worker_id, week_start
          union all select worker_id, -top_up_pence from ${APPROVED_LINES} l
        ) sides (worker_id, pence) group by worker_id having sum(pence) <> 0
      ) unequal`,
  },
];
