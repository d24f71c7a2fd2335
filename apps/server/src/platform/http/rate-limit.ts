import { randomUUID } from 'node:crypto';
import type { Services } from '../context';
import { tooManyRequests } from '../refusal';

declare module '../database/events' {
  interface Topics {
    requestsCounted: { from: string; caller: string; count: number };
  }
}

/** Counts a request against an account or an address, and refuses past the minute's limit. */
export type LimitRate = (caller: string) => void;

/**
 * Each process counts in memory and tells the others of every twentieth of the limit that a caller
 * uses, so the limit is shared without a query on each request.
 */
export function createRateLimit({ events, pool, settings, log }: Services): LimitRate {
  const limit = settings.FLEXSHIFT_RATE_LIMIT;
  const step = Math.ceil(limit / 20);
  const self = randomUUID();
  const counts = new Map<string, { here: number; elsewhere: number }>();
  let minute = 0;

  function countOf(caller: string): { here: number; elsewhere: number } {
    const thisMinute = Math.floor(Date.now() / 60_000);
    if (thisMinute !== minute) counts.clear();
    minute = thisMinute;
    const count = counts.get(caller) ?? { here: 0, elsewhere: 0 };
    counts.set(caller, count);
    return count;
  }

  events.subscribe('requestsCounted', ({ from, caller, count }) => {
    if (from !== self) countOf(caller).elsewhere += count;
  });

  return (caller) => {
    const count = countOf(caller);
    if (count.here + count.elsewhere >= limit)
      throw tooManyRequests('Too many requests. Try again in a minute.');
    if (++count.here % step !== 0) return;
    events
      .publish(pool, 'requestsCounted', { from: self, caller, count: step })
      .catch((error: Error) => log.warn({ err: error }, 'could not share a request count'));
  };
}
