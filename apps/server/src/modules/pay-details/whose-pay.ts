import { managers } from '@flexshift/contract/core/route';
import type { Context, SignedIn } from '#platform/context';
import { conflict, invalid, notFound } from '#platform/refusal';

export interface PaidWorker {
  id: string;
  name: string;
  /** Null once the account is deleted: it then appears only in statutory exports. */
  payrollNumber: number | null;
  isDeleted: boolean;
}

export function isManager({ actor }: Context): boolean {
  return managers.some((role) => role === actor?.role);
}

/** The worker that a manager names, or else the caller. */
export async function whosePay(ctx: SignedIn, named: string | undefined): Promise<PaidWorker> {
  if (isManager(ctx) && !named) throw invalid('invalid_input', 'Choose a worker', 'workerId');
  const id = named ?? ctx.actor.id;
  if (!isManager(ctx) && id !== ctx.actor.id) throw notFound('person');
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
