import type { Nation, WorkerStatus } from '@flexshift/rules/vocabulary';
import type { Earner } from '@flexshift/rules/pay-rate';
import { workerMeant } from '#modules/workers/worker-meant';
import type { SignedIn } from '#platform/context';
import { notFound } from '#platform/refusal';

export interface Whose {
  workerId?: string | undefined;
}

export interface Holder extends Earner {
  id: string;
  name: string;
  status: WorkerStatus;
  nation: Nation;
}

/** Their balance is paid out in the next run. */
export const LEAVER_STATUSES: WorkerStatus[] = ['suspended', 'left'];

/** Whose holiday a request is about: a worker's own, or that of anyone in a manager's tenant. */
export async function findHolder(
  ctx: SignedIn,
  { workerId }: Whose,
  { lock = false } = {},
): Promise<Holder> {
  const id = workerMeant(ctx, workerId);
  const holder = await ctx.db
    .selectFrom('worker')
    .select(['id', 'name', 'status', 'nation', 'dob', 'ownPayPence'])
    .where('id', '=', id)
    .where('tenantId', '=', ctx.tenantId)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!holder) throw notFound('person');
  return holder;
}
