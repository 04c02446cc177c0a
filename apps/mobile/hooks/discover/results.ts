import { listCitiesInBox, type City } from '@loyalty/shared/contracts/cities';
import {
  areaChanged,
  getMap,
  listBusinesses,
  type ListedBusiness,
  type MapView,
} from '@loyalty/shared/contracts/discovery';
import { rooms } from '@loyalty/shared/contracts/live';
import { areasCovering, WORLD, type Box, type LatLng } from '@loyalty/shared/rules/geo';
import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useLiveMessage, useLiveRooms } from '@/hooks/api/live';
import { useApiPages, useApiQuery } from '@/hooks/api/queries';
import type { ApiError } from '@/services/api/api-error';
import { invalidate } from '@/services/query/query-client';
import { useDiscoverFilters, useLastResults } from '@/stores/discover';

const BURST_MS = 250;
const SAVED_SHOPS = 20;
const PLACE_NAMES = 14;
const UNSAVED = { meta: { keep: 'never' } } as const;

export interface Results {
  view: MapView | undefined;
  shops: {
    data: ListedBusiness[] | undefined;
    error: ApiError | null;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    loadMore(): void;
    refetch(): void;
  };
}

function useFilterQuery(): { category?: string; hasEvent?: boolean } {
  const { categories, hasEvent } = useDiscoverFilters();
  return { category: categories.join() || undefined, hasEvent: hasEvent || undefined };
}

/** Refreshes the results when something changes in the box, once for each burst of news. */
function useAreaNews(box: Box | null, refresh: () => void): void {
  const waiting = useRef(false);
  useLiveRooms(box ? areasCovering(box).map(rooms.area) : []);
  useLiveMessage(areaChanged, () => {
    if (waiting.current) return;
    waiting.current = true;
    setTimeout(() => {
      waiting.current = false;
      refresh();
    }, BURST_MS);
  });
}

function refetch(): void {
  void invalidate(getMap);
  void invalidate(listBusinesses);
}

/** The pins and the list for a box. Each box has a query of its own, so a slow old reply replaces nothing. */
export function useResults(box: Box | null, position: LatLng | null): Results {
  const enabled = useIsFocused() && box !== null;
  const query = { ...(box ?? WORLD), ...useFilterQuery() };
  const map = useApiQuery(getMap, { query }, { ...UNSAVED, enabled });
  const list = useApiPages(listBusinesses, { query: { ...query, ...position } }, { ...UNSAVED, enabled });
  const last = useLastResults();
  useAreaNews(enabled ? box : null, refetch);

  useEffect(() => {
    if (map.data) useLastResults.setState({ view: map.data });
  }, [map.data]);
  useEffect(() => {
    if (list.data) useLastResults.setState({ shops: list.data.slice(0, SAVED_SHOPS) });
  }, [list.data]);

  return {
    view: map.data ?? last.view,
    shops: {
      data: list.data ?? last.shops,
      error: list.error ?? map.error,
      isFetching: list.isFetching,
      isFetchingNextPage: list.isFetchingNextPage,
      loadMore: list.loadMore,
      refetch,
    },
  };
}

/** The closest shop that passes the filters, however far away. */
export function useNearestMatch({ lat, lng }: LatLng): ListedBusiness | undefined {
  const query = { lat, lng, limit: 1, ...useFilterQuery() };
  return useApiQuery(listBusinesses, { query }, UNSAVED).data?.items[0];
}

export function usePlaceNames(box: Box | null): City[] {
  const query = { ...(box ?? WORLD), limit: PLACE_NAMES };
  const options = {
    ...UNSAVED,
    enabled: box !== null,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  };
  return useApiQuery(listCitiesInBox, { query }, options).data?.items ?? [];
}
