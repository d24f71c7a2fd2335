import type { SearchCriteria } from '@flexshift/contract/search';
import { timesToKeepClear } from '@flexshift/rules/eligibility/keep-clear';
import { ALL_SLOTS, slotsOf, type WorkKind } from '@flexshift/rules/search';
import { addDays } from '@flexshift/rules/time/dates';
import { ukInstant, type Instant } from '@flexshift/rules/time/instants';
import type { Nation } from '@flexshift/rules/vocabulary';
import { LRUCache } from 'lru-cache';
import { meantAmong } from '#modules/roles/role-matcher';
import { invalid } from '#platform/refusal';
import type { Searcher } from './load-searcher';
import { payScheduleOf, type PaySchedule } from './pay-schedule';

/** One pass over the listings, in one order. */
export interface Pass {
  order: 'soonest' | 'nearest' | 'bestPaid';
  kinds: WorkKind[];
  roles?: string[];
  miles?: number;
  beyondMiles?: number;
  nation?: Nation;
  from?: Instant;
  before?: Instant;
  slots: number;
  /** Like `slots`, but for a role or a trip it looks only at the next shift. */
  startSlots?: number;
  urgent?: boolean;
  minPayPence?: number;
  pay?: PaySchedule;
  listedAfter?: Instant;
  /** Times that a Flex shift must not overlap, as a multirange. */
  keepClear?: string;
}

/** By role id, the name that the role text matched. */
type MatchedNames = ReadonlyMap<string, string>;

export interface SearchPlan {
  /** No listing is in two of them. Results come pass by pass. */
  passes: Pass[];
  canTake: boolean;
  matchedNames: MatchedNames;
}

const BOARD_KINDS: WorkKind[] = ['flex', 'partTime', 'fullTime'];

// A search's count, pages and suggestions all ask about the same text.
const meanings = new LRUCache<string, MatchedNames>({ max: 2000 });

/** Best first. A role's own id means that role alone. */
export function rolesMeant({ catalogue, edition }: Searcher, text: string): MatchedNames {
  const role = catalogue.roles.get(text);
  if (role) return new Map([[role.id, role.name]]);
  const key = `${edition} ${text}`;
  const meant =
    meanings.get(key) ??
    new Map(meantAmong(catalogue.match(text)).map((match) => [match.role.id, match.matchedName]));
  meanings.set(key, meant);
  return meant;
}

/** Near work at a time that suits comes first, the seeker's own roles before others; then the rest. */
function bestMatchPasses(searcher: Searcher, pass: Pass, isByText: boolean): Pass[] {
  const { travelMiles, availability, skills, catalogue } = searcher;
  const roles = pass.roles ?? [...catalogue.roles.keys()];
  const isFavoured = (id: string, rank: number): boolean =>
    skills.includes(id) || (isByText && rank === 0);
  const near: Pass = {
    ...pass,
    order: 'soonest',
    miles: Math.min(pass.miles ?? Infinity, travelMiles),
  };
  const suits = { ...near, startSlots: availability ?? ALL_SLOTS };
  return [
    { ...suits, roles: roles.filter(isFavoured) },
    { ...suits, roles: roles.filter((id, rank) => !isFavoured(id, rank)) },
    { ...near, startSlots: ALL_SLOTS & ~(availability ?? ALL_SLOTS) },
    { ...pass, order: 'nearest', beyondMiles: travelMiles },
  ];
}

function keepClearFor({ worker, now }: Searcher): string {
  return `{${timesToKeepClear(worker, now).map(([from, until]) => `[${from},${until})`)}}`;
}

export function planSearch(searcher: Searcher, criteria: SearchCriteria): SearchPlan {
  const {
    role,
    postcode,
    miles,
    nation,
    from,
    to,
    urgent,
    minPayPence,
    canTake = false,
  } = criteria;
  const { sort = postcode ? 'nearest' : 'soonest' } = criteria;
  if (from && to && to < from)
    throw invalid('bad_dates', 'The last date is before the first', 'to');

  const matchedNames = role ? rolesMeant(searcher, role) : new Map<string, string>();
  const pay = sort === 'bestPaid' || minPayPence ? payScheduleOf(searcher) : undefined;
  let roles = role ? [...matchedNames.keys()] : undefined;
  if (canTake) {
    const held = searcher.worker.qualifications.map(({ code }) => code);
    roles = (roles ?? [...searcher.catalogue.roles.keys()]).filter((id) =>
      searcher.catalogue.roles.get(id)?.qualifications.every((code) => held.includes(code)),
    );
  }
  const pass: Pass = {
    order: sort === 'bestMatch' ? 'soonest' : sort,
    kinds: criteria.kinds?.length ? criteria.kinds : BOARD_KINDS,
    from: from && ukInstant(from),
    before: to && ukInstant(addDays(to, 1)),
    slots: slotsOf(criteria.weekdays, criteria.times),
    keepClear: canTake ? keepClearFor(searcher) : undefined,
    roles,
    miles,
    nation,
    urgent,
    minPayPence,
    pay,
  };
  const passes = sort === 'bestMatch' ? bestMatchPasses(searcher, pass, !!role) : [pass];
  return { passes, canTake, matchedNames };
}

export function cannotMatch({
  kinds,
  roles,
  startSlots,
  miles = Infinity,
  beyondMiles = -1,
}: Pass): boolean {
  return kinds.length === 0 || roles?.length === 0 || startSlots === 0 || miles <= beyondMiles;
}
