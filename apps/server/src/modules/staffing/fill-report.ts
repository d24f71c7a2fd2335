import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { staffingRoutes } from '@flexshift/contract/staffing';
import { sumOf } from '@flexshift/rules/money';
import { ONGOING_DAYS_AHEAD } from '@flexshift/rules/pattern';
import { addDays } from '@flexshift/rules/time/dates';
import { addMinutes, HOUR, ukDateOf, ukInstant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { placeByDistrict } from '#modules/postcodes/districts';
import type { Context } from '#platform/context';
import { invalid } from '#platform/refusal';

type Report = ReplyOf<typeof staffingRoutes.fillReport>;

/** Totals each day whose last shift has ended, which a 16-hour night does by 16:00 the day after. */
export async function tallyEndedDays(ctx: Context): Promise<void> {
  const last = await ctx.db
    .selectFrom('fillDay')
    .select('date')
    .where('tenantId', '=', ctx.tenantId)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  const from = ukInstant(last ? addDays(last.date, 1) : '2000-01-01');
  const to = ukInstant(ukDateOf(addMinutes(ctx.now, -16 * HOUR)));
  if (from >= to) return;
  // An ongoing pattern's shifts are posted as they come within range, not with their request.
  await sql`
    insert into fill_day (tenant_id, date, area, places, filled, minutes_to_fill)
    select s.tenant_id, (s.starts_at at time zone 'Europe/London')::date, substring(site.postcode from '^[A-Z]+'),
      sum(s.headcount), sum(s.filled), coalesce(sum(waited.minutes), 0)
    from shift s join site on site.id = s.site_id join request q on q.id = s.request_id, lateral (
      select sum(greatest(0, extract(epoch from b.created_at - greatest(q.created_at,
        case when q.laid_to is not null then s.starts_at - make_interval(days => ${ONGOING_DAYS_AHEAD}) end)))) / 60 as minutes
      from booking b where b.shift_id = s.id and b.state <> 'cancelled'
    ) waited
    where s.tenant_id = ${ctx.tenantId} and s.starts_at >= ${from} and s.starts_at < ${to} and s.cancelled_at is null and s.headcount > 0
    group by 1, 2, 3
    on conflict do nothing`.execute(ctx.db);
}

function figuresOf(areas: { places: number; filled: number; minutes: number }[]): Report['total'] {
  const filled = sumOf(areas, (area) => area.filled);
  const minutes = sumOf(areas, (area) => area.minutes);
  return {
    places: sumOf(areas, (area) => area.places),
    filled,
    minutesToFill: filled ? Math.round(minutes / filled) : null,
  };
}

export async function reportFill(
  ctx: Context,
  { from, to }: InputOf<typeof staffingRoutes.fillReport>,
): Promise<Report> {
  if (to < from) throw invalid('invalid_input', 'The last day must not be before the first', 'to');
  const areas = await ctx.db
    .selectFrom('fillDay')
    .select(({ fn }) => [
      'area',
      fn.sum<number>('places').as('places'),
      fn.sum<number>('filled').as('filled'),
      fn.sum<number>('minutesToFill').as('minutes'),
    ])
    .where('tenantId', '=', ctx.tenantId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .groupBy('area')
    .orderBy(sql`sum(filled)::float8 / sum(places)`)
    .orderBy(sql`sum(places)`, 'desc')
    .execute();
  return {
    items: areas.map((row) => ({
      area: row.area,
      name: placeByDistrict(row.area)?.locality ?? '',
      ...figuresOf([row]),
    })),
    nextCursor: null,
    total: figuresOf(areas),
  };
}
