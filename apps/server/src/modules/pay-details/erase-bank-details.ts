import { deductionsFor } from '@flexshift/rules/payroll/deductions';
import { sql } from 'kysely';
import { loadNextPay } from '#modules/payroll/payees';
import type { Context } from '#platform/context';

async function awaitsPensionRefund(ctx: Context, workerId: string): Promise<boolean> {
  const { payday, payee } = await loadNextPay(ctx, workerId);
  return deductionsFor(payday, payee, 0).pensionPence < 0;
}

/** A deleted account's bank details are kept only until nothing more is owed. */
export async function eraseSpentBankDetails(ctx: Context): Promise<void> {
  const { rows: paidUp } = await sql<{ id: string }>`
    select w.id from pay_detail d, worker w
    where w.tenant_id = ${ctx.tenantId} and w.deleted_at is not null and d.worker_id = w.id
      and d.sealed_bank is not null
      and not exists (select from booking where worker_id = w.id and state = 'checkedIn')
      and not exists (select from attendance_case where worker_id = w.id and state = 'open')
      and not exists (select from timesheet where worker_id = w.id and state <> 'approved')
      and not exists (select from work_entry where worker_id = w.id and payroll_run_id is null)
      and not exists (select from pay_adjustment where worker_id = w.id and payroll_run_id is null)
      and not exists (select from holiday_account where worker_id = w.id and pence + minutes > 0)
      and not exists (select from unsent_payment where worker_id = w.id and sent_at is null)
      and not exists (select from pay_line l join payroll_run r on r.id = l.run_id
        where l.worker_id = w.id and r.state <> 'paid')`.execute(ctx.db);
  for (const { id } of paidUp) {
    if (await awaitsPensionRefund(ctx, id)) continue;
    await ctx.db
      .updateTable('payDetail')
      .set({ sealedBank: null, bankChangedAt: null })
      .where('workerId', '=', id)
      .execute();
  }
}
