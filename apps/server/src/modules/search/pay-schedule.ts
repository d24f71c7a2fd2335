import { basePayFor } from '@flexshift/rules/pay-rate';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf, ukInstant, type Instant } from '@flexshift/rules/time/instants';
import { LRUCache } from 'lru-cache';
import type { Searcher } from './load-searcher';

/** A stretch of time over which a role's pay does not change. */
interface PayPeriod {
  role: string;
  pence: number;
  /** Its `role`, `pence`, `since` and `until`. */
  json: string;
}

/** What one seeker would be paid in each role, so that SQL can sort and filter on it without the rules. */
export interface PaySchedule {
  /** When each period of unchanging pay begins. The first has begun. */
  starts: Instant[];
  /** By role id, the hourly pay in each period. */
  pence: Record<string, number[]>;
  penceJson: string;
  periods: PayPeriod[];
  /** Each role and the most that it ever pays, as two SQL arrays. A role's id needs no escaping. */
  highest: { roles: string; pence: string };
}

function periodsOf(role: string, amounts: number[], starts: Instant[]): PayPeriod[] {
  return amounts.flatMap((pence, at) => {
    if (pence === amounts[at - 1]) return [];
    const change = amounts.findIndex((other, later) => later > at && other !== pence);
    const [since, until] = [starts[at], starts[change] ?? 'infinity'];
    return { role, pence, json: JSON.stringify({ role, pence, since, until }) };
  });
}

function scheduleFrom(
  { worker, catalogue }: Searcher,
  today: PlainDate,
  birthdays: PlainDate[],
): PaySchedule {
  const { payTables, roles } = catalogue;
  const changes = [...payTables.minimumWages, ...payTables.rates].map((row) => row.effectiveFrom);
  const dates = [...new Set([today, ...birthdays, ...changes])]
    .filter((date) => date >= today)
    .sort();
  const starts = dates.map((date) => ukInstant(date));
  const pence = Object.fromEntries(
    Array.from(roles.keys(), (id) => [
      id,
      dates.map((date) => basePayFor(payTables, worker, id, date)),
    ]),
  );
  const periods = Object.entries(pence).flatMap(([role, amounts]) =>
    periodsOf(role, amounts, starts),
  );
  const highest = {
    roles: `{${Object.keys(pence).map((id) => `"${id}"`)}}`,
    pence: `{${Object.values(pence).map((amounts) => Math.max(...amounts))}}`,
  };
  return { starts, pence, penceJson: JSON.stringify(pence), periods, highest };
}

// Everyone over 21 has the same schedule.
const schedules = new LRUCache<string, PaySchedule>({ max: 200 });

export function payScheduleOf(searcher: Searcher): PaySchedule {
  const { dob, ownPayPence } = searcher.worker;
  const today = ukDateOf(searcher.now);
  const birthdays = [18, 21]
    .map((age) => Number(dob.slice(0, 4)) + age + dob.slice(4).replace('02-29', '03-01'))
    .filter((birthday) => birthday > today);
  const key = [searcher.edition, today, ownPayPence, ...birthdays].join();
  const schedule = schedules.get(key) ?? scheduleFrom(searcher, today, birthdays);
  schedules.set(key, schedule);
  return schedule;
}
