import { countOf } from '@flexshift/rules/format';
import { nextStep, WIDER_MILES, type Ladder, type LadderStep } from '@flexshift/rules/ladder';
import { notify } from '#modules/notices/notify';
import { inviteWorkers } from '#modules/placements/invite';
import type { Context } from '#platform/context';
import { describeGaps, describePlaces, onceADay, seekerLink } from './announce';
import { isFavourite, seekersWhere } from './matching';
import { raisePay } from './raise-pay';
import { tellSeekers } from './tell-seekers';
import { recordEvent, type Vacancy } from './vacancy';

/** A step that reaches nobody has nothing to wait for. */
interface Outcome {
  summary?: string;
  reachedNobody?: boolean;
}

async function inviteFavourites(
  tx: Context,
  { request, providerId, gaps }: Vacancy,
): Promise<Outcome> {
  const favourites = await seekersWhere(tx, isFavourite(providerId));
  const shiftIds = gaps.map((gap) => gap.id);
  const invited = await inviteWorkers(
    tx,
    favourites.map((workerId) => ({ workerId, requestId: request.id, shiftIds })),
  );
  return invited
    ? { summary: `Invited ${countOf(invited, 'favourite')}` }
    : { summary: 'No favourites were free to invite', reachedNobody: true };
}

async function widenTo(tx: Context, vacancy: Vacancy, area: 'nearby' | 'wider'): Promise<Outcome> {
  const { title, gaps } = vacancy;
  const told = await tellSeekers(tx, vacancy, gaps, area, {
    kind: 'shift',
    title: `Staff needed: ${title}`,
    body: `${describeGaps(gaps)}. It matches your skills and availability.`,
    link: seekerLink(vacancy, gaps),
    ...onceADay(tx, vacancy, 'needed'),
  });
  const where = area === 'nearby' ? 'nearby' : `further off, within ${WIDER_MILES} miles`;
  return told > 0
    ? { summary: `Told ${countOf(told, 'matching seeker')} ${where}` }
    : { summary: `No matching seekers ${where}`, reachedNobody: true };
}

async function handToCoordinator(tx: Context, vacancy: Vacancy): Promise<Outcome> {
  const { title, gaps, request } = vacancy;
  await notify(tx, 'managers', {
    kind: 'urgent',
    title: `Needs a coordinator: ${title}`,
    body: `${describePlaces(gaps)} still unfilled. ${describeGaps(gaps)}.`,
    link: `/requests/${request.id}`,
    ...onceADay(tx, vacancy, 'coordinator'),
  });
  return { summary: `Handed to a coordinator, with ${describePlaces(gaps)} unfilled` };
}

async function takeStep(tx: Context, vacancy: Vacancy, step: LadderStep): Promise<Outcome> {
  switch (step) {
    case 'favourites':
      return inviteFavourites(tx, vacancy);
    case 'nearby':
    case 'wider':
      return widenTo(tx, vacancy, step);
    case 'coordinator':
      return handToCoordinator(tx, vacancy);
    default:
      // `raisePay` acts on these, since later gaps earn the uplift as they come close.
      return {};
  }
}

/** Takes whatever is due, and `early` even if it is not. Gives the ladder as it then stands. */
export async function climbLadder(
  tx: Context,
  vacancy: Vacancy,
  from: Ladder,
  early?: LadderStep,
): Promise<Ladder> {
  const { id } = vacancy.request;
  const [firstGap] = vacancy.gaps;
  if (!firstGap) return { ...from, step: null, stepAt: null };
  let ladder = from;
  for (;;) {
    const next = nextStep(ladder, firstGap.startsAt, tx.now);
    if (!next || (next.dueAt > tx.now && next.step !== early)) break;
    const { summary, reachedNobody } = await takeStep(tx, vacancy, next.step);
    if (summary) await recordEvent(tx, id, next.step, summary);
    ladder = { ...ladder, step: next.step, stepAt: reachedNobody ? null : tx.now };
  }
  await raisePay(tx, vacancy, ladder);
  return ladder;
}
