import { checkShift, checkShifts } from '@flexshift/rules/eligibility/check';
import type { Ineligible, ShiftFacts } from '@flexshift/rules/eligibility/facts';
import { groupBy } from '@flexshift/rules/group';
import { loadWorkerFacts } from '#modules/bookings/facts';
import type { Context } from '#platform/context';
import { conflict } from '#platform/refusal';
import { loadDrafts, type Draft } from './drafts';
import { loadDiaries } from './load-diaries';

function asShift(draft: Draft): ShiftFacts {
  const { startsAt, endsAt, breakMinutes, providerId, qualifications, compensatoryRest } = draft;
  return {
    startsAt,
    endsAt,
    breakMinutes,
    providerId,
    qualifications,
    compensatoryRest,
    shiftId: draft.id,
    requestId: draft.id,
    blocksUntil: draft.endsAt,
    tripDays: null,
    cancelled: false,
    placesLeft: 1,
    favouritesUntil: null,
  };
}

function wordFor({ code, message }: Ineligible): string {
  return code === 'not_active' ? 'No longer works here' : message;
}

/** Why each draft that cannot be published cannot, by id. Each counts as booked for those after it. */
export async function problemsOf(ctx: Context, drafts: Draft[]): Promise<Map<string, string>> {
  const problems = new Map<string, string>();
  for (const { id, workerId, startsAt } of drafts) {
    if (startsAt <= ctx.now) problems.set(id, 'Its start passed before it was published');
    else if (!workerId) problems.set(id, 'Needs somebody');
  }
  const rest = drafts.filter(({ id }) => !problems.has(id));
  const [first, last] = [rest[0], rest.at(-1)];
  if (!first || !last) return problems;

  const byWorker = groupBy(rest, ({ workerId }) => workerId as string);
  const workers = await loadDiaries(ctx, [...byWorker.keys()], first.startsAt, last.startsAt);
  for (const worker of workers) {
    const own: Draft[] = byWorker.get(worker.id) ?? [];
    const refusals = checkShifts(worker, own.map(asShift), { now: ctx.now, byManager: true });
    own.forEach(({ id }, index) => refusals[index] && problems.set(id, wordFor(refusals[index])));
  }
  return problems;
}

/** Refuses a new draft that its employee could not work, beside their bookings and other drafts to come. */
export async function requireWorkable(ctx: Context, workerId: string, id: string): Promise<Draft> {
  const drafts = await loadDrafts(ctx, { workerId });
  const draft = drafts.find((one) => one.id === id) as Draft;
  const others = drafts.filter((one) => one !== draft && one.startsAt > ctx.now).map(asShift);
  for (const worker of await loadWorkerFacts(ctx, [workerId], draft.startsAt, draft.startsAt)) {
    const refusal = checkShift(
      { ...worker, bookings: [...worker.bookings, ...others] },
      asShift(draft),
      { now: draft.startsAt, byManager: true },
    );
    if (refusal) throw conflict(refusal.code, wordFor(refusal));
  }
  return draft;
}
