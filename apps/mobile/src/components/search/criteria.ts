import { searchCriteria, type SearchCriteria } from '@flexshift/contract/search';
import { formatDay, formatPence } from '@flexshift/rules/format';
import { describeDays } from '@flexshift/rules/pattern';
import { dayPartNames, workKindNames } from '@flexshift/rules/search';
import { nationNames } from '@flexshift/rules/vocabulary';
import { reach, type Schema } from 'yup';

/** Criteria as they travel in a link. */
export type SearchParams = { [Name in keyof SearchCriteria]?: string };

const names = Object.keys(searchCriteria.fields) as (keyof SearchCriteria)[];

/** Leaves out whatever is blank, switched off or, in a damaged link, not valid. */
export function readCriteria(
  given: Partial<Record<keyof SearchCriteria, unknown>>,
): SearchCriteria {
  const entries = names.flatMap((name) => {
    const [value, rule] = [given[name], reach(searchCriteria, name) as Schema];
    const isSet = value && String(value) !== '' && rule.isValidSync(value);
    return isSet ? [[name, rule.cast(value)]] : [];
  });
  return Object.fromEntries(entries);
}

/** Names every field, so that it also clears those that are not set. */
export function paramsOf(criteria: SearchCriteria): SearchParams {
  const set = readCriteria(criteria);
  return Object.fromEntries(names.map((name) => [name, set[name]?.toString()]));
}

/** Each filter in words, but for the role and the sort, which have controls of their own. */
export function filtersOf(
  criteria: SearchCriteria,
): { name: keyof SearchCriteria; label: string }[] {
  const { postcode, miles, nation, from, to, weekdays, times, kinds, minPayPence } = criteria;
  const labels = {
    postcode: postcode && `Near ${postcode.toUpperCase()}`,
    miles: miles && `Within ${miles} miles`,
    nation: nation && nationNames[nation],
    from: from && `From ${formatDay(from)}`,
    to: to && `To ${formatDay(to)}`,
    weekdays: weekdays && describeDays({ weekdays }),
    times: times?.map((part) => dayPartNames[part]).join(', '),
    kinds: kinds?.map((kind) => workKindNames[kind]).join(', '),
    minPayPence: minPayPence && `${formatPence(minPayPence)} or more`,
    urgent: criteria.urgent && 'Urgent',
    canTake: criteria.canTake && 'Only what I can take',
  };
  return Object.entries(labels).flatMap(([name, label]) =>
    label ? { name: name as keyof SearchCriteria, label } : [],
  );
}
