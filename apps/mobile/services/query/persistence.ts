import { DAY_MS } from '@loyalty/shared/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { AccountStorage } from '@/services/storage/account-storage';

export const ORDINARY_MAX_AGE_MS = 7 * DAY_MS;
/** In characters. Android gives the app 6 MB in all, and the award queue must always find room. */
export const ORDINARY_MAX_SIZE = 600_000;
const SAVE_INTERVAL_MS = 250;

type SavedQuery = DehydratedState['queries'][number];

/** Everything kept for ever, and the newest of the rest that fit. */
function worthKeeping(queries: SavedQuery[]): SavedQuery[] {
  let room = ORDINARY_MAX_SIZE;
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      if (query.meta?.keep === 'forever') return true;
      if (Date.now() - query.state.dataUpdatedAt > ORDINARY_MAX_AGE_MS) return false;
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

/** Data whose last refetch failed is saved as the good data that it still is. */
function withoutFailure(query: SavedQuery): SavedQuery {
  const settled = { error: null, fetchFailureReason: null, fetchFailureCount: 0 };
  return { ...query, state: { ...query.state, ...settled, status: 'success', fetchStatus: 'idle' } };
}

function withQueries(saved: PersistedClient, change: (all: SavedQuery[]) => SavedQuery[]): PersistedClient {
  return { ...saved, clientState: { mutations: [], queries: change(saved.clientState.queries) } };
}

/** Fills the cache from an account's storage and keeps it saved there. Resolves to the way to stop. */
export async function persistQueries(queryClient: QueryClient, storage: AccountStorage): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queries',
    throttleTime: SAVE_INTERVAL_MS,
    serialize: (saved) => JSON.stringify(withQueries(saved, (all) => worthKeeping(all.map(withoutFailure)))),
    deserialize: (text) => withQueries(JSON.parse(text) as PersistedClient, worthKeeping),
    // When the disk is full, the ordinary queries give way.
    retry: ({ persistedClient, errorCount }) =>
      errorCount > 1
        ? undefined
        : withQueries(persistedClient, (all) => all.filter((query) => query.meta?.keep === 'forever')),
  });
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.keep !== 'never',
    },
  });
  // The library discards a damaged cache, and the account opens without it.
  await restored.catch(() => undefined);
  return stop;
}
