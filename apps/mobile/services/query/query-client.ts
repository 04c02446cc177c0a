import type { Route } from '@loyalty/shared/contracts/route';
import { DAY_MS } from '@loyalty/shared/rules/time';
import { QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { ApiError } from '@/services/api/api-error';

/** How long a query is kept on the device. Without it, a query expires and may be dropped to make room. */
export type Keep = 'forever' | 'never';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { keep?: Keep };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // With 'always', a call made offline fails and says so. The default would pause it behind a spinner.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      // Timers overflow past 24 days, so what must outlast this uses Infinity, which sets none.
      gcTime: DAY_MS,
      retry: (failures, error) => failures === 0 && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Any part of a route's request. */
export interface PartialRequest {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** The key of `useApiQuery`. The keys of `useApiPages` and `useApiAll` start with it. */
export function queryKeyOf(route: Route, request: PartialRequest = {}): QueryKey {
  return [`${route.method} ${route.path}`, request];
}

/** Marks queries as stale and refetches those on screen. */
export async function invalidateMatching(filters: QueryFilters = {}): Promise<void> {
  // A first load is joined rather than restarted, though it may have been answered before the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries(filters);
  if (firstLoads.length === 0) return;
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** Refreshes every query of a route, or those whose request includes `request`. */
export function invalidate(route: Route, request?: PartialRequest): Promise<void> {
  return invalidateMatching({ queryKey: queryKeyOf(route, request) });
}
