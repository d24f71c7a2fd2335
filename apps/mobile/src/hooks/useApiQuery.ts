import type { Page } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf, Route } from '@flexshift/contract/core/route';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { ScreenContext } from '@/contexts/ScreenContext';
import { callApi } from '@/services/api/client';
import type { ApiError } from '@/services/api/errors';
import { Pager, type Pages } from '@/services/api/pager';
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

function useQuerySettings({
  enabled = true,
  keepPrevious,
  isPrivate,
  ...settings
}: QueryOptions = {}): object {
  const { isFocused } = use(ScreenContext);
  return {
    ...settings,
    // A covered screen fetches nothing until it is shown again.
    enabled: () => enabled && isFocused.get(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { isPrivate },
  };
}

function useRefetchWhenShown(
  { refetch }: UseQueryResult | UseInfiniteQueryResult,
  { enabled = true }: QueryOptions = {},
): void {
  const { isFocused } = use(ScreenContext);
  useEffect(
    () =>
      isFocused.subscribe(() => enabled && isFocused.get() && refetch({ cancelRefetch: false })),
    [isFocused, enabled, refetch],
  );
}

export interface ApiQuery<Reply> {
  data: Reply | undefined;
  error: ApiError | null;
  /** The last attempt failed, and another is under way. */
  isRetrying: boolean;
  /** The data is the last input's, kept on show by `keepPrevious`. */
  isPlaceholderData: boolean;
  isFetchedAfterMount: boolean;
  refetch: () => unknown;
}

// React Query renders again only for what has been read, so a refetch that changes nothing is free.
function shownPartOf<Reply>(
  query: UseQueryResult<Reply> | UseInfiniteQueryResult<Reply>,
): ApiQuery<Reply> {
  const { data, error, isPlaceholderData, isFetchedAfterMount, refetch } = query;
  return {
    data,
    error,
    isPlaceholderData,
    isFetchedAfterMount,
    refetch,
    isRetrying: !!error && query.isFetching,
  };
}

export function useApiQuery<R extends Route>(
  route: R,
  ...[input = {} as InputOf<R>, options]: Arguments<R>
): ApiQuery<ReplyOf<R>> {
  const query = useQuery({
    ...useQuerySettings(options),
    queryKey: queryKeyOf(route, input),
    queryFn: () => callApi(route, input),
  });
  useRefetchWhenShown(query, options);
  return shownPartOf(query);
}

/** Its data is the first page's fields, with the items of every page so far. */
export interface ApiList<Reply> extends ApiQuery<Reply> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  /** Says which rows are on screen, so that a refetch of a long list can leave out the rest. */
  showRows: (first: number, last: number) => void;
}

export function useApiList<R extends Route>(
  route: R,
  ...[input = {} as InputOf<R>, options]: Arguments<R>
): ApiList<ReplyOf<R>> {
  const client = useQueryClient();
  const [pager] = useState(() => new Pager());
  const queryKey = [...queryKeyOf(route, input), 'pages'];
  const held = (): Pages | undefined => client.getQueryData(queryKey);
  const list = useInfiniteQuery({
    ...useQuerySettings(options),
    queryKey,
    queryFn: ({ pageParam }) =>
      pager.pageAt(
        pageParam,
        held(),
        () =>
          callApi(route, { ...input, cursor: pageParam ?? undefined }) as Promise<Page<unknown>>,
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page, pages) => (pager.wantsMoreThan(pages) ? page.nextCursor : null),
    select: joinPages,
  });
  useRefetchWhenShown(list, options);
  return {
    ...(shownPartOf(list) as ApiQuery<ReplyOf<R>>),
    hasNextPage: !!list.data?.nextCursor && !list.isPlaceholderData,
    isFetchingNextPage: list.isFetchingNextPage,
    async fetchNextPage() {
      pager.showEnd();
      // A refetch that is under way finishes first, or its news would be lost.
      const query = client.getQueryCache().find({ queryKey });
      if (query?.state.fetchStatus === 'fetching' && !query.state.fetchMeta)
        await query.promise?.catch(() => {});
      await list.fetchNextPage({ cancelRefetch: false });
    },
    showRows(first, last) {
      if (pager.show(first, last)) void list.refetch();
    },
  };
}

function joinPages({ pages }: Pages): Page<unknown> {
  return {
    ...pages[0],
    items: pages.flatMap((page) => page.items),
    nextCursor: pages.at(-1)?.nextCursor ?? null,
  };
}
