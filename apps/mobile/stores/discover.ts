import type { ListedBusiness, MapView } from '@loyalty/shared/contracts/discovery';
import type { Category } from '@loyalty/shared/rules/categories';
import type { Camera } from '@/services/device/map/map.types';
import { createAccountStore } from './account-store';

interface Filters {
  /** Empty means all. */
  categories: Category[];
  hasEvent: boolean;
}

const NO_FILTERS: Filters = { categories: [], hasEvent: false };

export const useDiscoverFilters = createAccountStore('discover-filters', NO_FILTERS);

export function clearFilters(): void {
  useDiscoverFilters.setState(NO_FILTERS);
}

export function toggleCategory(category: Category): void {
  useDiscoverFilters.setState(({ categories }) => ({
    categories: categories.includes(category)
      ? categories.filter((each) => each !== category)
      : [...categories, category],
  }));
}

/** The city that the customer last chose, where the map opens unless they have since asked for their position. */
export const useChosenCity = createAccountStore<{ camera: Camera | null }>('discover-city', { camera: null });

/** Shown while newer results load, and offline. */
export const useLastResults = createAccountStore<{ view?: MapView; shops?: ListedBusiness[] }>(
  'discover-results',
  {},
);
