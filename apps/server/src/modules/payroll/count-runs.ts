import { sql } from 'kysely';
import type { Context } from '#platform/context';

interface RunsToDo {
  toApprove: number;
  toPay: number;
  unsentPayments: number;
}

export async function countRunsToDo(ctx: Context): Promise<RunsToDo> {
  const { rows } = await sql<RunsToDo>`
    select count(*) filter (where state = 'draft' and line_count > 0) as to_approve,
      count(*) filter (where state = 'approved') as to_pay,
      (select count(*) from unsent_payment where tenant_id = ${ctx.tenantId} and sent_at is null) as unsent_payments
    from payroll_run where tenant_id = ${ctx.tenantId}`.execute(ctx.db);
  return rows[0] as RunsToDo;
}
