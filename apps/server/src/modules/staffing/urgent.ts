import { countOf } from '@flexshift/rules/format';
import { addMinutes, DAY, latest, ukDateOf, type Instant } from '@flexshift/rules/time/instants';
import { notify, type Notice } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { describeGaps, describePlaces, seekerLink } from './announce';
import { matches, seekersWhere, wouldCommute } from './matching';
import { recordEvent, type OpenShift, type StaffingRow, type Vacancy } from './vacancy';

async function alertCoordinators(
  tx: Context,
  vacancy: Vacancy,
  gaps: OpenShift[],
  heading: string,
): Promise<void> {
  await notify(tx, 'managers', {
    kind: 'urgent',
    title: `${heading}: ${vacancy.title}`,
    body: `${describePlaces(gaps)} to fill. ${describeGaps(gaps)}.`,
    link: `/shifts/${gaps[0]?.id}/candidates`,
  });
}

/** The next gap that is not urgent yet, and when it will be. Of a long-term request, only the first day can be. */
export function nextToTurnUrgent(
  { request, gaps }: Vacancy,
  { urgentUntil }: StaffingRow,
): { startsAt: Instant; urgentAt: Instant } | null {
  const { pattern, favouritesUntil } = request;
  const gap = gaps.find(({ startsAt }) => startsAt >= (urgentUntil ?? ''));
  if (!gap || (pattern && ukDateOf(gap.startsAt) !== pattern.from)) return null;
  const { startsAt } = gap;
  return { startsAt, urgentAt: latest(addMinutes(startsAt, 1 - DAY), favouritesUntil ?? '') };
}

export async function pushUrgent(
  tx: Context,
  vacancy: Vacancy,
  gaps: OpenShift[],
  once: Pick<Notice, 'onceKey'> = { onceKey: `urgent ${vacancy.request.id}` },
): Promise<void> {
  const { id } = vacancy.request;
  const claimable = gaps.filter((gap) => gap.startsAt > tx.now);
  const seekers = await seekersWhere(
    tx,
    wouldCommute(vacancy.site),
    matches(tx, vacancy, claimable, 'any'),
  );
  await notify(tx, seekers, {
    kind: 'urgent',
    title: `Urgent: ${vacancy.title}`,
    body: `${describeGaps(gaps)}. Claim it while there is a place.`,
    link: seekerLink(vacancy, claimable),
    ...once,
  });
  await alertCoordinators(tx, vacancy, gaps, 'Urgent');
  await recordEvent(
    tx,
    id,
    'urgent',
    `Urgent: alerted ${countOf(seekers.length, 'matching seeker')} and the coordinators`,
  );
}

export async function escalate(tx: Context, vacancy: Vacancy, gaps: OpenShift[]): Promise<void> {
  await alertCoordinators(tx, vacancy, gaps, 'Unfilled after 2 hours');
  await recordEvent(
    tx,
    vacancy.request.id,
    'escalated',
    `Escalated to the coordinators, with ${describePlaces(gaps)} unfilled after 2 hours`,
  );
}
