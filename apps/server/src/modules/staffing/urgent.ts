import { countOf } from '@flexshift/rules/format';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { describeGaps, describePlaces, seekerLink } from './announce';
import { matches, seekersWhere, wouldCommute } from './matching';
import { recordEvent, type OpenShift, type Vacancy } from './vacancy';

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

export async function pushUrgent(tx: Context, vacancy: Vacancy, gaps: OpenShift[]): Promise<void> {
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
    onceKey: `urgent ${id}`,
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
