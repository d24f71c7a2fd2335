import { countOf, formatCount, formatDay } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import { sumOf } from '@flexshift/rules/money';
import { addDays, daysBetween, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf, ukInstant, type Instant } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';

const DAYS_AHEAD = [2, 7, 14];

interface Gap {
  requestId: string;
  providerId: string;
  siteName: string;
  checkedOn: PlainDate;
  startsAt: Instant;
  places: number;
}

/** Once a day, one notice for each long-term request with a gap that has come within 14, 7 or 2 days. */
export function warnOfGaps(ctx: Context): Promise<void> {
  const today = ukDateOf(ctx.now);
  return inTransaction(ctx, async (tx) => {
    const { rows } = await sql<Gap>`
      with due as (
        select id, gaps_checked_on from request
        where tenant_id = ${tx.tenantId} and kind = 'longTerm' and ends_at > ${tx.now} and gaps_checked_on < ${today}
        for no key update skip locked
      ), checked as (update request set gaps_checked_on = ${today} where id in (select id from due))
      select s.request_id, s.provider_id, site.name as site_name, due.gaps_checked_on as checked_on, s.starts_at,
        s.headcount - s.filled as places
      from due join shift s on s.request_id = due.id join site on site.id = s.site_id
      where s.is_open and s.starts_at > ${tx.now} and s.starts_at < ${ukInstant(addDays(today, 15))}
      order by s.starts_at`.execute(tx.db);

    const daysTo = (from: PlainDate, gap: Gap): number => daysBetween(from, ukDateOf(gap.startsAt));
    const isFresh = (gap: Gap): boolean =>
      DAYS_AHEAD.some((days) => daysTo(today, gap) <= days && daysTo(gap.checkedOn, gap) > days);
    for (const [requestId, all] of groupBy(rows, (gap) => gap.requestId)) {
      const gaps = all.filter(isFresh);
      const [first] = gaps;
      if (!first) continue;
      const { providerId, siteName } = first;
      const places = sumOf(gaps, (gap) => gap.places);
      const others = sumOf(all, (gap) => gap.places) - places;
      const named = gaps.map((gap) => `${formatDay(gap.startsAt)} (${gap.places})`).join(', ');
      await notify(
        tx,
        { providerId },
        {
          kind: daysTo(today, first) <= 2 ? 'urgent' : 'shift',
          title: `Gap in ${countOf(daysTo(today, first), 'day')} at ${siteName}`.replace(
            'in 0 days',
            'today',
          ),
          body: `${countOf(places, 'place')} still to fill: ${named}.${others > 0 ? ` The next 14 days have ${formatCount(others)} more.` : ''}`,
          link: `/requests/${requestId}`,
        },
      );
    }
  });
}
