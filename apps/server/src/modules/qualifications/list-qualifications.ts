import { managers, type ReplyOf } from '@flexshift/contract/core/route';
import type { qualificationRoutes } from '@flexshift/contract/qualifications';
import type { SignedIn } from '#platform/context';
import { wholeList } from '#platform/paging';
import { notFound } from '#platform/refusal';

export async function listQualifications(
  { db, actor, tenantId }: SignedIn,
  { workerId }: { workerId: string },
): Promise<ReplyOf<typeof qualificationRoutes.list>> {
  if (workerId !== actor.id) {
    if (!managers.some((role) => role === actor.role)) throw notFound('person');
    await db
      .selectFrom('worker')
      .select('id')
      .where((row) => row.and({ id: workerId, tenantId }))
      .executeTakeFirstOrThrow(() => notFound('person'));
  }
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
