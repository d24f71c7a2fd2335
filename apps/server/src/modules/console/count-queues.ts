import type { AppointmentKind } from '@flexshift/contract/appointments';
import type { Queues } from '@flexshift/contract/console';
import type { WorkerStatus } from '@flexshift/rules/vocabulary';
import { sql, type RawBuilder } from 'kysely';
import { openAppointments } from '#modules/appointments/list-slots';
import { summariseInvoices } from '#modules/invoices/summarise-invoices';
import { countRunsToDo } from '#modules/payroll/count-runs';
import { AWAITING_APPROVAL } from '#modules/providers/list-providers';
import { countStaffingQueue } from '#modules/staffing/count-queue';
import type { Context } from '#platform/context';

export async function countQueues(ctx: Context): Promise<Queues> {
  const count = (rows: RawBuilder<unknown>, where: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*) from ${rows} where tenant_id = ${ctx.tenantId} and ${where})`;
  const seekers = (status: WorkerStatus): RawBuilder<number> =>
    count(sql`worker`, sql`status = ${status}`);
  const meetings = (kind: AppointmentKind): RawBuilder<number> =>
    count(sql`(${openAppointments(ctx)}) a`, sql`kind = ${kind}`);
  const own = await ctx.db
    .selectNoFrom([
      seekers('submitted').as('applications'),
      seekers('idVerified').as('toTrain'),
      seekers('trained').as('toActivate'),
      meetings('interview').as('interviews'),
      meetings('idCheck').as('idChecks'),
      count(sql`provider`, AWAITING_APPROVAL).as('providerApprovals'),
      count(sql`attendance_case`, sql`state = 'open'`).as('exceptions'),
    ])
    .executeTakeFirstOrThrow();
  const invoices = await summariseInvoices(ctx);
  const runs = await countRunsToDo(ctx);
  return {
    ...own,
    ...(await countStaffingQueue(ctx)),
    payrollRuns: runs.toApprove + runs.toPay,
    draftInvoices: invoices.drafts,
    overdueInvoices: invoices.overdue,
  };
}
