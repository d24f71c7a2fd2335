import type { consoleRoutes } from '@flexshift/contract/console';
import type { ReplyOf } from '@flexshift/contract/core/route';
import { addMinutes, DAY } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import type { SignedIn } from '#platform/context';

export function summariseProvider({
  db,
  now,
  actor,
}: SignedIn): Promise<ReplyOf<typeof consoleRoutes.providerHome>> {
  return db
    .selectFrom('request')
    .innerJoin('shift', 'shift.requestId', 'request.id')
    .select([
      sql<number>`coalesce(sum(shift.filled), 0)`.as('filled'),
      sql<number>`coalesce(sum(shift.headcount), 0)`.as('needed'),
      sql<number>`(select count(*) from timesheet where provider_id = ${actor.orgId} and state = 'pending')`.as(
        'pendingTimesheets',
      ),
    ])
    .where('request.providerId', '=', actor.orgId)
    .where('request.endsAt', '>', now)
    .where('shift.startsAt', '>', now)
    .where('shift.startsAt', '<=', addMinutes(now, 7 * DAY))
    .where('shift.cancelledAt', 'is', null)
    .executeTakeFirstOrThrow();
}
