import type { ReplyOf } from '@flexshift/contract/core/route';
import type { qualificationRoutes } from '@flexshift/contract/qualifications';
import { findWorker } from '#modules/workers/find-worker';
import { workerMeant } from '#modules/workers/worker-meant';
import type { SignedIn } from '#platform/context';
import { wholeList } from '#platform/paging';

export async function listQualifications(
  ctx: SignedIn,
  { workerId }: { workerId: string },
): Promise<ReplyOf<typeof qualificationRoutes.list>> {
  const { db, actor, tenantId } = ctx;
  if (workerMeant(ctx, workerId) !== actor.id) await findWorker(ctx, workerId);
  return wholeList(
    await db
      .selectFrom('workerQualification')
      .select(['code', 'expiresOn'])
      .where((row) => row.and({ workerId, tenantId }))
      .orderBy('expiresOn')
      .orderBy('code')
      .execute(),
  );
}
