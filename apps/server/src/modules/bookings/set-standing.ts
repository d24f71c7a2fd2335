import type { Context } from '#platform/context';

interface Standing {
  providerId: string;
  workerId: string;
  standing: 'favourite' | 'blocked' | null;
}

export async function setStanding(
  { db, tenantId }: Context,
  { standing, ...pair }: Standing,
): Promise<void> {
  await (
    standing
      ? db
          .insertInto('providerWorker')
          .values({ ...pair, tenantId, standing })
          .onConflict((existing) =>
            existing.columns(['workerId', 'providerId']).doUpdateSet({ standing }),
          )
      : db.deleteFrom('providerWorker').where((row) => row.and(pair))
  ).execute();
}
