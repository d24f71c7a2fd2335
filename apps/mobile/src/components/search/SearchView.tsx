import { searchRoutes, type SearchCriteria, type Work } from '@flexshift/contract/search';
import { formatTally, type SearchSort } from '@flexshift/rules/search';
import { useState, type ReactNode } from 'react';
import { Chips, ListScreen, optionsOf, Stack, type IconName } from '@/components/ui';
import { useApiList, useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';
import { createStore } from '@/services/store';
import { BookSheet } from './BookSheet';
import { paramsOf, type SearchParams } from './criteria';
import { FilterChips } from './FilterChips';
import { FilterButton } from './FilterSheet';
import { OffersNote } from './OffersNote';
import { RoleSearch } from './RoleSearch';
import { Suggestions } from './Suggestions';
import { useCriteria } from './useCriteria';
import { WorkCard } from './WorkCard';

const sorts = optionsOf<SearchSort>({
  bestMatch: 'Best match',
  soonest: 'Soonest',
  nearest: 'Nearest',
  bestPaid: 'Best paid',
});

interface SearchViewProps {
  title: string;
  params: SearchParams;
  defaultSort: SearchSort;
  /** Holds the view to some kinds of work. */
  kinds?: SearchCriteria['kinds'];
  empty: { icon: IconName; title: string };
}

/** The Shifts and Hub tabs are both views of the one search. */
export function SearchView({
  title,
  params,
  defaultSort,
  kinds,
  empty,
}: SearchViewProps): ReactNode {
  const nav = useNav();
  const [criteria, change] = useCriteria(title, params, defaultSort);
  // Not state, which would render the whole board before its sheet could open.
  const [chosen] = useState(() => createStore<Work | null>(null));
  const search = { ...criteria, kinds: kinds ?? criteria.kinds };
  const list = useApiList(searchRoutes.search, search);
  const tally = useApiQuery(
    searchRoutes.count,
    { ...search, sort: undefined },
    { keepPrevious: true },
  );
  const { origin, isApproximate = true } = list.data ?? {};

  function followSuggestion(next: SearchCriteria): void {
    if (kinds && String(next.kinds) !== String(kinds)) nav.go('ShiftBoard', paramsOf(next));
    else change(kinds ? { ...next, kinds: undefined } : next);
  }

  return (
    <ListScreen
      title={title}
      subtitle={
        origin && tally.data ? `${formatTally(tally.data)} open · distances from ${origin}` : ' '
      }
      toolbar={
        <RoleSearch
          role={criteria.role}
          onChange={(role) => change({ ...criteria, role })}
          onFilter={(filters) => followSuggestion({ ...search, ...filters })}
          end={<FilterButton criteria={criteria} kinds={kinds} onApply={change} />}
        />
      }
      header={
        <Stack gap="xs">
          {!kinds && <OffersNote />}
          <Chips
            scroll
            label="Sort by"
            options={sorts}
            value={criteria.sort}
            onChange={(sort) => change({ ...criteria, sort })}
          />
          <FilterChips criteria={criteria} kinds={kinds} onChange={change} />
        </Stack>
      }
      list={list}
      loading="Finding work…"
      renderItem={(work) => (
        <WorkCard work={work} isApproximate={isApproximate} onBook={chosen.set} />
      )}
      empty={{
        ...empty,
        hint:
          criteria.role && 'Looking for a town? Type its postcode, or the first part, like LS1.',
        action: <Suggestions criteria={search} onChoose={followSuggestion} />,
      }}
    >
      <BookSheet chosen={chosen} />
    </ListScreen>
  );
}
