import type { Page } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf, Route } from '@flexshift/contract/core/route';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';
import { ScreenContext } from '@/contexts/ScreenContext';
import { callApi } from '@/services/api/client';
import { queryKeyOf } from '@/services/api/query-cache';

interface QueryOptions {
  enabled?: boolean;
  /** Shows the last input's reply until this one's arrives. */
  keepPrevious?: boolean;
  refetchInterval?: number | false;
  /** Never written to the device. */
  isPrivate?: boolean;
}

type Arguments<R extends Route> =
  object extends InputOf<R>
    ? [input?: InputOf<R>, options?: QueryOptions]
    : [input: InputOf<R>, options?: QueryOptions];

function useQuerySettings({ keepPrevious, isPrivate, ...settings }: QueryOptions = {}): object {
  return {
    ...settings,
    // A covered screen neither renders nor refetches until it is shown again.
    subscribed: use(ScreenContext).isFocused,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { isPrivate },
  };
}

export function useApiQuery<R extends Route>(
  route: R,
  ...[input = {} as InputOf<R>, options]: Arguments<R>
): UseQueryResult<ReplyOf<R>> {
  return useQuery({
    ...useQuerySettings(options),
    queryKey: queryKeyOf(route, input),
    queryFn: () => callApi(route, input),
  });
}

/** The first page's fields, with the items of every page so far. */
export type ApiList<Reply> = UseInfiniteQueryResult<Reply>;

export function useApiList<R extends Route>(
  route: R,
  ...[input = {} as InputOf<R>, options]: Arguments<R>
): ApiList<ReplyOf<R>> {
  return useInfiniteQuery({
    ...useQuerySettings(options),
    queryKey: [...queryKeyOf(route, input), 'pages'],
    queryFn: ({ pageParam }) =>
      callApi(route, { ...input, cursor: pageParam ?? undefined }) as Promise<Page<unknown>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  }) as ApiList<ReplyOf<R>>;
}

function joinPages({ pages }: { pages: Page<unknown>[] }): unknown {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}
