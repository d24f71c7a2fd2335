import { WIDER_MILES } from '@flexshift/rules/ladder';
import { sql, type RawBuilder } from 'kysely';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { queueTask } from '#platform/jobs';
import type { Task } from '#platform/module';
import { describeGaps, onceADay, seekerLink } from './announce';
import { matches, seekersWhere, wouldCommute } from './matching';
import { loadVacancy, type Vacancy } from './vacancy';

export type Area = 'nearby' | 'wider';

function isToBeTold(ctx: Context, vacancy: Vacancy, area: Area): RawBuilder<boolean> {
  const nearby = wouldCommute(vacancy.site);
  const isInArea =
    area === 'nearby'
      ? nearby
      : sql`${wouldCommute(vacancy.site, WIDER_MILES)} and not (${nearby})`;
  return sql`${isInArea} and ${matches(ctx, vacancy, vacancy.gaps, 'any')}`;
}

/** A task, because a city has thousands of matching seekers. */
export const announceGaps: Task<{ requestId: string; area: Area }> = {
  name: 'announce gaps',
  async run(ctx, { requestId, area }) {
    const vacancy = await loadVacancy(ctx, requestId);
    const { title, gaps } = vacancy;
    if (gaps.length === 0) return;
    await notify(ctx, await seekersWhere(ctx, isToBeTold(ctx, vacancy, area)), {
      kind: 'shift',
      title: `Staff needed: ${title}`,
      body: `${describeGaps(gaps)}. It matches your skills and availability.`,
      link: seekerLink(vacancy, gaps),
      ...onceADay(ctx, vacancy, 'needed'),
    });
  },
};

/** Gives how many seekers match. They are told just after the transaction. */
export async function tellSeekers(tx: Context, vacancy: Vacancy, area: Area): Promise<number> {
  const { count } = await tx.db
    .selectFrom('worker as w')
    .select(sql<number>`count(*)`.as('count'))
    .where(isToBeTold(tx, vacancy, area))
    .executeTakeFirstOrThrow();
  if (count > 0) await queueTask(tx, announceGaps, { requestId: vacancy.request.id, area });
  return count;
}
