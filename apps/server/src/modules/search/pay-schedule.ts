import { basePayFor } from '@flexshift/rules/pay-rate';
import { ukDateOf, ukInstant, type Instant } from '@flexshift/rules/time/instants';
import type { Searcher } from './load-searcher';

/** What one seeker would be paid in each role, so that SQL can sort and filter on it without the rules. */
export interface PaySchedule {
  /** When each period of unchanging pay begins. The first has begun. */
  starts: Instant[];
  /** By role id, the hourly pay in each period. */
  pence: Record<string, number[]>;
}

export function payScheduleOf({ now, worker, catalogue }: Searcher): PaySchedule {
  const { payTables, roles } = catalogue;
  const today = ukDateOf(now);
  const birthdays = [18, 21].map(
    (age) => Number(worker.dob.slice(0, 4)) + age + worker.dob.slice(4).replace('02-29', '03-01'),
  );
  const changes = [...payTables.minimumWages, ...payTables.rates].map((row) => row.effectiveFrom);
  const dates = [...new Set([today, ...birthdays, ...changes])]
    .filter((date) => date >= today)
    .sort();
  return {
    starts: dates.map((date) => ukInstant(date)),
    pence: Object.fromEntries(
      Array.from(roles.keys(), (id) => [
        id,
        dates.map((date) => basePayFor(payTables, worker, id, date)),
      ]),
    ),
  };
}

interface PayPeriod {
  role: string;
  pence: number;
  since: Instant | undefined;
  until: Instant | 'infinity';
}

/** Each stretch of time over which a role's pay does not change. */
export function payPeriodsOf(
  { starts, pence }: PaySchedule,
  roles = Object.keys(pence),
): PayPeriod[] {
  return roles.flatMap((role) =>
    (pence[role] ?? []).flatMap((amount, at, amounts) => {
      if (amount === amounts[at - 1]) return [];
      const change = amounts.findIndex((other, later) => later > at && other !== amount);
      return { role, pence: amount, since: starts[at], until: starts[change] ?? 'infinity' };
    }),
  );
}
