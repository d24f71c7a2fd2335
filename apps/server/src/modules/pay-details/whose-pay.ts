import { isManager, workerMeant } from '#modules/workers/worker-meant';
import type { SignedIn } from '#platform/context';
import { conflict, notFound } from '#platform/refusal';

export interface PaidWorker {
  id: string;
  name: string;
  /** Null once the account is deleted: it then appears only in statutory exports. */
  payrollNumber: number | null;
  isDeleted: boolean;
}

export async function whosePay(ctx: SignedIn, named: string | undefined): Promise<PaidWorker> {
  const id = workerMeant(ctx, named);
  const worker = await ctx.db
    .selectFrom('worker')
    .select(['name', 'payrollNumber', 'deletedAt'])
    .where('id', '=', id)
    .where('tenantId', '=', ctx.tenantId)
    .executeTakeFirst();
  if (!worker) {
    throw isManager(ctx) ? notFound('person') : conflict('conflict', 'Send your application first');
  }
  const isDeleted = worker.deletedAt !== null;
  return {
    id,
    name: worker.name,
    payrollNumber: isDeleted ? null : worker.payrollNumber,
    isDeleted,
  };
}
