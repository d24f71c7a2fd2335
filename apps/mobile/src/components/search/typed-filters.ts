import type { SearchCriteria } from '@flexshift/contract/search';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';

const POSTCODE = /\b[a-z]{1,2}\d[a-z\d]?(\s*\d[a-z]{2})?\b/i;
const FILLER = /\b(jobs?|work|shifts?|only|near|in|on|at|this|and|or)\b|[,&]/gi;

function phrasesOn(today: PlainDate): [RegExp, SearchCriteria][] {
  const tomorrow = addDays(today, 1);
  return [
    [/\bmornings?\b|\bearlies\b/i, { times: ['morning'] }],
    [/\bafternoons?\b|\blates\b/i, { times: ['afternoon'] }],
    [/\b(over)?nights?\b|\bevenings?\b/i, { times: ['night'] }],
    [/\bweekends?\b/i, { weekdays: [6, 7] }],
    [/\bweekdays?\b/i, { weekdays: [1, 2, 3, 4, 5] }],
    [/\bpart[ -]?time\b/i, { kinds: ['partTime'] }],
    [/\bfull[ -]?time\b/i, { kinds: ['fullTime'] }],
    [/\btoday\b/i, { from: today, to: today }],
    [/\btonight\b/i, { from: today, to: today, times: ['night'] }],
    [/\btomorrow\b/i, { from: tomorrow, to: tomorrow }],
    [/\burgent\b|\basap\b/i, { urgent: true }],
    [/\bnear ?(me|by)\b|\blocal\b/i, { miles: 10 }],
  ];
}

/** Reads `warehouse nights LS10` as a role and two filters. Null when the text names no filter. */
export function typedFilters(text: string, today: PlainDate): SearchCriteria | null {
  const found = phrasesOn(today).filter(([phrase]) => phrase.test(text));
  const postcode = POSTCODE.exec(text)?.[0];
  if (found.length === 0 && !postcode) return null;

  const filters: SearchCriteria = postcode ? { postcode, sort: 'nearest' } : {};
  for (const [, next] of found) {
    const { times, weekdays, kinds, from } = filters;
    Object.assign(filters, next, {
      ...(times && { times: union(times, next.times) }),
      ...(weekdays && { weekdays: union(weekdays, next.weekdays) }),
      ...(kinds && { kinds: union(kinds, next.kinds) }),
      ...(from && { from }),
    });
  }
  const role = [POSTCODE, ...found.map(([phrase]) => phrase), FILLER]
    .reduce((rest, words) => rest.replace(words, ' '), text)
    .replace(/\s+/g, ' ')
    .trim();
  return { ...filters, role };
}

function union<Item>(first: Item[], second: Item[] = []): Item[] {
  return [...new Set([...first, ...second])];
}
