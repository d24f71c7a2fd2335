import { slotEdges } from '@flexshift/rules/availability';
import { positionOf } from '@flexshift/rules/distance';
import { ALL_SLOTS } from '@flexshift/rules/search';
import { addMinutes, DAY, instantAt, latest, type Instant } from '@flexshift/rules/time/instants';
import type { Searcher } from './load-searcher';
import type { Pass } from './plan-search';

/** A listing's place in a pass. The rank is its miles, its pay negated, or zero. */
export type SortKey = [rank: number, startsAt: Instant, id: string];

export interface Batch {
  after: SortKey | null;
  limit: number;
  /** For counting: a row for each listing, with nothing in it. */
  isForCounting?: boolean;
}

/** The SQL type of each value that a search can send. */
export const VALUE_TYPES = {
  now: 'timestamptz',
  earliest: 'timestamptz',
  before: 'timestamptz',
  urgentBefore: 'timestamptz',
  listedAfter: 'timestamptz',
  slots: 'int',
  startSlots: 'int',
  windows: 'tstzmultirange',
  keepClear: 'tstzmultirange',
  kinds: 'text[]',
  roles: 'text[]',
  plainRoles: 'text[]',
  blocked: 'uuid[]',
  favourites: 'uuid[]',
  origin: 'cube',
  miles: 'float8',
  beyondMiles: 'float8',
  nation: 'text',
  minPayPence: 'int',
  payStarts: 'timestamptz[]',
  payByRole: 'jsonb',
  payPeriods: 'json',
  highestPayRoles: 'text[]',
  highestPayPence: 'int[]',
  afterRank: 'float8',
  afterStart: 'timestamptz',
  afterId: 'uuid',
  limit: 'int',
} as const;

export type ValueName = keyof typeof VALUE_TYPES;

/** A filter that is not set is undefined. */
export type SearchValues = Record<ValueName, unknown> & { plainRoles: string[] | undefined };

/** A plain listing pays its role's rate, so a least pay rules out whole roles. */
function plainRolesOf({ roles, pay, minPayPence }: Pass): string[] | undefined {
  if (!pay || !minPayPence) return roles;
  return (roles ?? Object.keys(pay.pence)).filter((id) =>
    pay.pence[id]?.some((pence) => pence >= minPayPence),
  );
}

function payPeriodsOf({ pay, roles, minPayPence = 0 }: Pass, afterRank = -Infinity): string {
  const periods = (pay?.periods ?? []).filter(
    ({ role, pence }) =>
      (roles?.includes(role) ?? true) && pence >= minPayPence && -pence >= afterRank,
  );
  return `[${periods.map(({ json }) => json)}]`;
}

/** The stretches of time in which a wanted shift can start. Nothing if any time will do. */
function windowsOf(pass: Pass, from: Instant): string | undefined {
  const { slots, startSlots = ALL_SLOTS, keepClear } = pass;
  if ((slots & startSlots) === ALL_SLOTS && !keepClear) return undefined;
  const edges = slotEdges(slots & startSlots, from);
  const spans = edges.flatMap((edge, at) =>
    at % 2 ? [] : `[${edge},${edges[at + 1] ?? 'infinity'})`,
  );
  return `{${spans}}`;
}

export function searchValues(
  { now, origin, worker: { standings } }: Searcher,
  pass: Pass,
  { after, limit }: Batch,
): SearchValues {
  const { order, pay } = pass;
  const earliest = latest(pass.from ?? '', instantAt(Date.parse(now) + 1));
  const resumeAt = after && order === 'soonest' ? latest(earliest, after[1]) : earliest;
  const providers = Object.keys(standings);
  return {
    now,
    earliest,
    before: pass.before,
    urgentBefore: pass.urgent ? addMinutes(now, DAY) : undefined,
    listedAfter: pass.listedAfter,
    slots: pass.slots === ALL_SLOTS ? undefined : pass.slots,
    startSlots: pass.startSlots,
    windows: order === 'nearest' ? undefined : windowsOf(pass, resumeAt),
    keepClear: pass.keepClear,
    kinds: pass.kinds,
    roles: pass.roles,
    plainRoles: plainRolesOf(pass),
    blocked: providers.filter((id) => standings[id] === 'blocked'),
    favourites: providers.filter((id) => standings[id] === 'favourite'),
    origin: `(${positionOf(origin)})`,
    miles: pass.miles,
    beyondMiles: pass.beyondMiles,
    nation: pass.nation,
    minPayPence: pass.minPayPence,
    payStarts: pay?.starts,
    payByRole: pay?.penceJson,
    payPeriods: order === 'bestPaid' ? payPeriodsOf(pass, after?.[0]) : undefined,
    highestPayRoles: pay?.highest.roles,
    highestPayPence: pay?.highest.pence,
    afterRank: after?.[0],
    afterStart: after?.[1],
    afterId: after?.[2],
    limit,
  };
}
