import { managers, workers } from '@flexshift/contract/core/route';
import type { Context, SignedIn } from '#platform/context';
import { invalid, notFound } from '#platform/refusal';

export function isManager({ actor }: Context): boolean {
  return managers.some((role) => role === actor?.role);
}

export function isWorker({ actor }: Context): boolean {
  return workers.some((role) => role === actor?.role);
}

/** The id of the worker whom a manager names, or else the caller's own. */
export function workerMeant(ctx: SignedIn, named: string | undefined): string {
  if (isManager(ctx) && !named) throw invalid('invalid_input', 'Choose a worker', 'workerId');
  const id = named ?? ctx.actor.id;
  if (!isManager(ctx) && id !== ctx.actor.id) throw notFound('person');
  return id;
}
