import { WIDER_MILES } from '@flexshift/rules/ladder';
import { sql, type RawBuilder } from 'kysely';
import { notify, type Notice } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { queueTask } from '#platform/jobs';
import type { Task } from '#platform/module';
import { matches, seekersWhere, wouldCommute } from './matching';
import { loadVacancy, type OpenShift, type Vacancy } from './vacancy';

/** Within their own travel distance, the ring beyond that, or the whole circle that the ring bounds. */
type Area = 'nearby' | 'wider' | 'circle';

interface Announcement {
  requestId: string;
  shiftIds: string[];
  area: Area;
  notice: Notice;
}

function isToBeTold(
  ctx: Context,
  vacancy: Vacancy,
  gaps: OpenShift[],
  area: Area,
): RawBuilder<boolean> {
  const [nearby, circle] = [wouldCommute(vacancy.site), wouldCommute(vacancy.site, WIDER_MILES)];
  const areas = { nearby, circle, wider: sql`${circle} and not (${nearby})` };
  return sql`${areas[area]} and ${matches(ctx, vacancy, gaps, 'any')}`;
}

/** A task, because a city has thousands of matching seekers. The notice's `onceKey` makes it safe to repeat. */
export const announceGaps: Task<Announcement> = {
  name: 'announce gaps',
  async run(ctx, { requestId, shiftIds, area, notice }) {
    const vacancy = await loadVacancy(ctx, requestId);
    const gaps = vacancy.gaps.filter(({ id }) => shiftIds.includes(id));
    await notify(ctx, await seekersWhere(ctx, isToBeTold(ctx, vacancy, gaps, area)), notice);
  },
};

/** Gives how many seekers match these gaps. They are told just after the transaction. */
export async function tellSeekers(
  tx: Context,
  vacancy: Vacancy,
  gaps: OpenShift[],
  area: Area,
  notice: Notice,
): Promise<number> {
  const { count } = await tx.db
    .selectFrom('worker as w')
    .select(sql<number>`count(*)`.as('count'))
    .where(isToBeTold(tx, vacancy, gaps, area))
    .executeTakeFirstOrThrow();
  const shiftIds = gaps.map(({ id }) => id);
  if (count > 0)
    await queueTask(tx, announceGaps, { requestId: vacancy.request.id, shiftIds, area, notice });
  return count;
}
