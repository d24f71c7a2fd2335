import { countOf, formatDay, formatTimes } from '@flexshift/rules/format';
import { sumOf } from '@flexshift/rules/money';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { Notice } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import type { OpenShift, Vacancy } from './vacancy';

/** `Tue 12 Jan, 20:00–08:00 next day`, with `5 shifts from` before it if there are several. */
export function describeGaps(gaps: OpenShift[]): string {
  const { startsAt, endsAt } = gaps[0] as OpenShift;
  const when = `${formatDay(startsAt)}, ${formatTimes(startsAt, endsAt)}`;
  return gaps.length > 1 ? `${countOf(gaps.length, 'shift')} from ${when}` : when;
}

export function describePlaces(gaps: OpenShift[]): string {
  return countOf(
    sumOf(gaps, (gap) => gap.placesLeft),
    'place',
  );
}

export function seekerLink({ request }: Vacancy, gaps: OpenShift[]): string {
  return request.kind === 'longTerm' ? `/long-term/${request.id}` : `/shifts/${gaps[0]?.id}`;
}

/** One a day for a site and role, so that an upload of thousands of rows does not flood an inbox. */
export function onceADay(
  ctx: Context,
  { request }: Vacancy,
  topic: string,
): Pick<Notice, 'onceKey'> {
  return { onceKey: `${topic} ${request.siteId} ${request.roleId} ${ukDateOf(ctx.now)}` };
}
