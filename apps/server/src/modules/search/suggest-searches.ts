import type { ReplyOf } from '@flexshift/contract/core/route';
import type { SearchCriteria, searchRoutes } from '@flexshift/contract/search';
import { RADIUS_STEPS, workKinds } from '@flexshift/rules/search';
import type { SignedIn } from '#platform/context';
import { wholeList } from '#platform/paging';
import { loadSearcher, type Searcher } from './load-searcher';
import { rolesMeant } from './plan-search';
import { tallyOf } from './search-work';

type Suggestions = ReplyOf<typeof searchRoutes.suggestions>;
type Change = [label: string, change: SearchCriteria];

const MAX_SUGGESTIONS = 5;
const RELATED_ROLES_TRIED = 4;

/** Roles that the text nearly fits, then others in the best one's sector. */
function relatedRoles(searcher: Searcher, text: string): Change[] {
  const { roles, match } = searcher.catalogue;
  const meant = rolesMeant(searcher, text);
  const sector = roles.get([...meant.keys()][0] ?? '')?.sector;
  const isInSector = (role: { sector: string }): boolean => !sector || role.sector === sector;
  const candidates = new Set([
    ...match(text)
      .map(({ role }) => role)
      .filter(isInSector),
    ...[...roles.values()].filter((role) => role.sector === sector),
  ]);
  const related = [...candidates].filter(({ id }) => !meant.has(id)).slice(0, RELATED_ROLES_TRIED);
  return [
    ...related.map(({ id, name }): Change => [name, { role: id }]),
    ...(sector ? [[`Other ${sector.toLowerCase()} work`, { role: sector }] satisfies Change] : []),
  ];
}

/** Each inner list is one way to loosen the search, in steps from the smallest. */
function waysToLoosen(searcher: Searcher, criteria: SearchCriteria): Change[][] {
  const { role, miles, nation, from, to, weekdays, times, kinds, minPayPence, urgent, canTake } =
    criteria;
  const anywhere = { miles: undefined, nation: undefined };
  const when = (isSet: unknown, ...changes: Change[]): Change[] => (isSet ? changes : []);
  const wider = RADIUS_STEPS.filter((step) => step > (miles ?? Infinity));
  return [
    when(
      miles ?? nation,
      ...wider.map((step): Change => [`Within ${step} miles`, { miles: step }]),
      ['Anywhere in the UK', anywhere],
    ),
    when(from ?? to, ['Other dates', { from: undefined, to: undefined }]),
    when(weekdays ?? times, ['Any day or time', { weekdays: undefined, times: undefined }]),
    role ? [...relatedRoles(searcher, role), ['Any role', { role: undefined }]] : [],
    when(minPayPence, ['Any pay', { minPayPence: undefined }]),
    when(urgent, ['Not only urgent work', { urgent: undefined }]),
    when(canTake, ['Include work that I cannot take yet', { canTake: undefined }]),
    when(kinds, ['Every kind of work', { kinds: [...workKinds] }]),
    when(!kinds?.includes('hub'), [
      'Hub trips, with travel and a room',
      { ...anywhere, kinds: ['hub'] },
    ]),
  ];
}

export async function suggestSearches(ctx: SignedIn, given: SearchCriteria): Promise<Suggestions> {
  const searcher = await loadSearcher(ctx, ctx.actor.id, given.postcode);
  async function firstThatHelps(steps: [string, SearchCriteria][]): Promise<Suggestions['items']> {
    for (const [label, criteria] of steps) {
      const tally = await tallyOf(ctx, searcher, criteria);
      if (tally.count > 0) return [{ label, criteria, ...tally }];
    }
    return [];
  }

  const found = await Promise.all(
    waysToLoosen(searcher, given).map((steps) =>
      firstThatHelps(steps.map(([label, change]) => [label, { ...given, ...change }])),
    ),
  );
  const items = found.flat().slice(0, MAX_SUGGESTIONS);
  return wholeList(
    items.length > 0 ? items : await firstThatHelps([['All open work', { sort: given.sort }]]),
  );
}
