import { getBusinessPage } from '@loyalty/shared/contracts/business-page';
import {
  claimEvent,
  claimsChanged,
  eventsChanged,
  getClaim,
  listOpenClaims,
  listUpcomingEvents,
  type Claim,
} from '@loyalty/shared/contracts/events';
import { SECOND_MS, toMillis } from '@loyalty/shared/rules/time';
import { useLiveMessage } from '@/hooks/api/live';
import { useApiMutation, type ApiMutation } from '@/hooks/api/mutations';
import { useApiAll, useApiQuery } from '@/hooks/api/queries';
import { useServerNow } from '@/hooks/api/server-now';
import { haptics } from '@/services/device/haptics';
import { invalidate } from '@/services/query/query-client';

export function useClaimEvent(onFailure: (error: Error) => void): ApiMutation<typeof claimEvent> {
  return useApiMutation(claimEvent, {
    invalidates: [getBusinessPage, listOpenClaims],
    onSuccess: () => haptics.success(),
    onError: onFailure,
  });
}

/** Kept on the device, so that a code can be shown with no connection. */
export function useOpenClaims(): Claim[] {
  const { data = [] } = useApiAll(listOpenClaims, {}, { meta: { keep: 'forever' } });
  const now = useServerNow(SECOND_MS);
  return data.filter((claim) => toMillis(claim.expiresAt) > now);
}

/** Keeps slots and claims current. The business page itself watches its business's room. */
export function useEventSync(): void {
  useLiveMessage(eventsChanged, ({ businessId }) => {
    void invalidate(getBusinessPage, { params: { businessId } });
    void invalidate(listUpcomingEvents);
  });
  useLiveMessage(claimsChanged, ({ businessId }) => {
    void invalidate(getBusinessPage, { params: { businessId } });
    void invalidate(listOpenClaims);
    void invalidate(getClaim);
  });
}

/** Follows a claim that is on screen, so that the customer sees staff fulfil it or the owner withdraw it. */
export function useCurrentClaim(opened: Claim): Claim {
  return (
    useApiQuery(getClaim, { params: { claimId: opened.id } }, { meta: { keep: 'never' } }).data ?? opened
  );
}
