import type { SearchCriteria } from '@flexshift/contract/search';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useNav } from '@/navigation/useNav';
import { paramsOf, readCriteria, type SearchParams } from './criteria';

export type ChangeCriteria = (criteria: SearchCriteria) => void;

/**
 * A screen's criteria: those in its address, or else the last ones used. They are remembered in the
 * account's query cache, so that signing out erases them.
 */
export function useCriteria(
  view: string,
  params: SearchParams,
  sort: SearchCriteria['sort'],
): [SearchCriteria, ChangeCriteria] {
  const nav = useNav();
  const client = useQueryClient();
  const remembered = useQuery<SearchParams>({
    queryKey: ['criteria', view],
    queryFn: skipToken,
  }).data;
  const current = JSON.stringify(Object.values(params).some(Boolean) ? params : (remembered ?? {}));

  useEffect(() => {
    if (current !== '{}') client.setQueryData(['criteria', view], JSON.parse(current));
  }, [client, view, current]);

  return [
    useMemo(() => ({ sort, ...readCriteria(JSON.parse(current)) }), [sort, current]),
    (criteria) => nav.setParams(paramsOf({ ...criteria, sort: criteria.sort ?? sort })),
  ];
}
