import type { Page } from '@loyalty/shared/contracts/fields';
import type { ReplyOf, RequestOf, Route } from '@loyalty/shared/contracts/route';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from '@/services/api/api-error';
import type { RequestArgs } from '@/services/api/client';
import { apiAllQuery, apiQuery, fetchPage, lifetimeOf, type ItemOf } from '@/services/query/api-queries';
import { queryKeyOf, type PartialRequest } from '@/services/query/query-client';

export type ApiQueryOptions<Fetched, Data = Fetched> = Omit<
  UseQueryOptions<Fetched, ApiError, Data>,
  'queryKey' | 'queryFn'
>;

export function useApiQuery<R extends Route, Data = ReplyOf<R>>(
  route: R,
  ...[request, options]: RequestArgs<R, ApiQueryOptions<ReplyOf<R>, Data>>
): UseQueryResult<Data> {
  return useQuery({ ...apiQuery(route, request as RequestOf<R>), ...lifetimeOf(options), ...options });
}

/** Every page of a short list, as one array. */
export function useApiAll<R extends Route, Data = ItemOf<R>[]>(
  route: R,
  ...[request, options]: RequestArgs<R, ApiQueryOptions<ItemOf<R>[], Data>>
): UseQueryResult<Data> {
  return useQuery({ ...apiAllQuery(route, request as RequestOf<R>), ...lifetimeOf(options), ...options });
}

type PagesOptions<R extends Route> = Pick<
  UseInfiniteQueryOptions<Page<ItemOf<R>>, ApiError, ItemOf<R>[]>,
  'enabled' | 'meta' | 'staleTime' | 'placeholderData'
>;

export type PagesResult<Item> = UseInfiniteQueryResult<Item[]> & {
  /** For a list's `onEndReached`: safe to call at any time. */
  loadMore(): void;
};

function flatten<Item>({ pages }: InfiniteData<Page<Item>, unknown>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A long list, a page at a time. `data` holds the items loaded so far. */
export function useApiPages<R extends Route>(
  route: R,
  ...[request, options]: RequestArgs<R, PagesOptions<R>>
): PagesResult<ItemOf<R>> {
  const sent = request as PartialRequest | undefined;
  const query = useInfiniteQuery<Page<ItemOf<R>>, ApiError, ItemOf<R>[]>({
    queryKey: [...queryKeyOf(route, sent), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      fetchPage(route, sent, { cursor: (pageParam as string | null) ?? undefined }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten,
    ...lifetimeOf(options),
    ...options,
  });
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return { ...query, loadMore };
}
