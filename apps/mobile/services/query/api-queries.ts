import { MAX_PAGE_SIZE, type Page } from '@loyalty/shared/contracts/fields';
import type { ReplyOf, RequestOf, Route } from '@loyalty/shared/contracts/route';
import { MINUTE_MS } from '@loyalty/shared/rules/time';
import type { QueryKey } from '@tanstack/react-query';
import { call } from '@/services/api/api';
import { queryKeyOf, type Keep, type PartialRequest } from './query-client';

export type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

export interface ApiQuery<Data> {
  queryKey: QueryKey;
  queryFn(context: { signal: AbortSignal }): Promise<Data>;
}

const GC_TIMES: Record<Keep, number> = { forever: Infinity, never: 5 * MINUTE_MS };

/** Keeps a query in memory for as long as its `meta` keeps it on disk, since only what is in memory is saved. */
export function lifetimeOf(options?: { meta?: { keep?: Keep } }): { gcTime?: number } {
  const keep = options?.meta?.keep;
  return keep ? { gcTime: GC_TIMES[keep] } : {};
}

/** The key and fetcher of one call, for `queryClient.fetchQuery` and the like. */
export function apiQuery<R extends Route>(route: R, request?: RequestOf<R>): ApiQuery<ReplyOf<R>> {
  const sent = request as PartialRequest | undefined;
  return {
    queryKey: queryKeyOf(route, sent),
    queryFn: ({ signal }) => call(route, sent, { signal }) as Promise<ReplyOf<R>>,
  };
}

export function fetchPage<R extends Route>(
  route: R,
  request: PartialRequest | undefined,
  paging: { cursor?: string; limit?: number },
  signal: AbortSignal,
): Promise<ReplyOf<R> & Page<ItemOf<R>>> {
  const page = call(route, { ...request, query: { ...paging, ...request?.query } }, { signal });
  return page as Promise<ReplyOf<R> & Page<ItemOf<R>>>;
}

/** As `apiQuery`, for every page of a list. */
export function apiAllQuery<R extends Route>(route: R, request?: RequestOf<R>): ApiQuery<ItemOf<R>[]> {
  const sent = request as PartialRequest | undefined;
  return {
    queryKey: [...queryKeyOf(route, sent), 'all'],
    async queryFn({ signal }) {
      const items: ItemOf<R>[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchPage(route, sent, { cursor, limit: MAX_PAGE_SIZE }, signal);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },
  };
}
