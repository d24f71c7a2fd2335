import { id, instant } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { tripRoutes } from '@flexshift/contract/trips';
import { sql } from 'kysely';
import { titleOf } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import { fetchSize, pageOf, readCursor } from '#platform/paging';

type Trips = ReplyOf<typeof tripRoutes.list>;
type Row = Omit<Trips['items'][number], 'title'> & { roleName: string; siteName: string };

export async function listTrips(
  ctx: Context,
  input: InputOf<typeof tripRoutes.list>,
): Promise<Trips> {
  const after = readCursor<[string, string]>(input, [instant, id]);
  const [beyond, direction] = input.past ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];
  const { rows } = await sql<Row>`
    select t.id, t.starts_at, t.pickup_point, t.source_shift_ids is not null as from_gaps, q.trip_days as days,
      q.cancelled_at is not null as cancelled, r.name as role_name, site.name as site_name, site.locality, day.*
    from trip t join request q on q.id = t.id join site on site.id = q.site_id
    join role r on r.tenant_id = q.tenant_id and r.id = q.role_id,
    lateral (select headcount as capacity, filled as booked from shift where request_id = t.id order by starts_at limit 1) day
    where t.tenant_id = ${ctx.tenantId} and t.starts_at ${input.past ? sql`<=` : sql`>`} ${ctx.now}
      and ${after ? sql`(t.starts_at, t.id) ${beyond} (${sql.join(after)})` : sql`true`}
    order by t.starts_at ${direction}, t.id ${direction} limit ${fetchSize(input)}`.execute(ctx.db);
  const trips = rows.map(({ roleName, siteName, ...trip }) => ({
    ...trip,
    title: titleOf({ roleName, siteName }),
  }));
  return pageOf(trips, input, (trip) => [trip.startsAt, trip.id]);
}
