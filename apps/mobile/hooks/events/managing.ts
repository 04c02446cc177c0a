import { eventsChanged, listEvents, type RewardEvent } from '@loyalty/shared/contracts/events';
import { useLiveMessage } from '@/hooks/api/live';
import { useApiPages, type PagesResult } from '@/hooks/api/queries';
import { invalidate } from '@/services/query/query-client';

/** The owner's events, with claims counted as they arrive. */
export function useOwnedEvents(businessId: string): PagesResult<RewardEvent> {
  useLiveMessage(eventsChanged, () => void invalidate(listEvents));
  return useApiPages(listEvents, { params: { businessId } });
}
