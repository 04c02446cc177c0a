import { searchCities, type City } from '@loyalty/shared/contracts/cities';
import { listBusinesses, type ListedBusiness } from '@loyalty/shared/contracts/discovery';
import type { LatLng } from '@loyalty/shared/rules/geo';
import { useQuery, keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { lifetimeOf } from '@/services/query/api-queries';
import { queryClient, type Keep } from '@/services/query/query-client';

const EACH_KIND = 4;
const meta: { keep: Keep } = { keep: 'never' };

export interface Suggestions {
  shops: ListedBusiness[];
  cities: City[];
}

function suggestionsQuery(
  text: string,
  shopsNear: LatLng | null,
): {
  queryKey: unknown[];
  queryFn(context: { signal: AbortSignal }): Promise<Suggestions>;
} {
  const query = { q: text.trim(), limit: EACH_KIND };
  const near = shopsNear && { lat: shopsNear.lat, lng: shopsNear.lng };
  return {
    queryKey: ['place suggestions', query.q, near],
    async queryFn({ signal }) {
      const [cities, shops] = await Promise.all([
        api(searchCities, { query }, { signal }),
        near && api(listBusinesses, { query: { ...query, ...near } }, { signal }),
      ]);
      return { cities: cities.items, shops: shops?.items ?? [] };
    },
  };
}

/** Cities for some text, and shops too when given a place to order them from. */
export function useSuggestions(text: string, shopsNear: LatLng | null): UseQueryResult<Suggestions> {
  return useQuery({
    ...suggestionsQuery(text, shopsNear),
    ...lifetimeOf({ meta }),
    meta,
    placeholderData: keepPreviousData,
  });
}

/** For Enter pressed before the suggestions have caught up. Null on a failure, which the suggestions show. */
export function fetchSuggestions(text: string, shopsNear: LatLng | null): Promise<Suggestions | null> {
  return queryClient.fetchQuery({ ...suggestionsQuery(text, shopsNear), meta }).catch(() => null);
}
