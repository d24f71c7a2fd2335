import { invalid } from '#platform/refusal';
import type { Worker } from './find-worker';

const CHECKED = ['name', 'dob', 'rtwType'] as const;

/** These decide who is paid, how much, and for what work, so a seeker cannot undo their ID check. */
export function keepCheckedFacts(
  worker: Worker,
  changes: Partial<Pick<Worker, (typeof CHECKED)[number]>>,
): void {
  const changed = CHECKED.find((fact) => (changes[fact] ?? worker[fact]) !== worker[fact]);
  if (changed && worker.idVerifiedAt) {
    const message = 'Your ID has been checked, so ask your coordinator to change this';
    throw invalid('already_verified', message, changed);
  }
}
