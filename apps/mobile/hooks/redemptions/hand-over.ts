import type { OpenCode } from '@loyalty/shared/contracts/counter';
import { fulfilClaim } from '@loyalty/shared/contracts/events';
import {
  confirmRedemption,
  lookUpCode,
  redeemWithCard,
  type CodeAtCounter,
} from '@loyalty/shared/contracts/redemptions';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApiQuery } from '@/hooks/api/queries';
import { api } from '@/services/api/api';
import type { ApiError } from '@/services/api/api-error';
import { haptics } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';

/** An open code, or a reward paid for with a scanned card. */
export type Offer = OpenCode | { kind: 'card'; id: string; title: string; qrToken: string };

export type HandOver = UseMutationResult<unknown, ApiError, Offer>;

function send(offer: Offer, branchId: string, confirmationId: string): Promise<unknown> {
  if (offer.kind === 'card') {
    return api(redeemWithCard, {
      body: { id: confirmationId, branchId, qrToken: offer.qrToken, rewardId: offer.id },
    });
  }
  const body = { branchId, code: offer.code, confirmationId };
  return offer.kind === 'claim'
    ? api(fulfilClaim, { params: { claimId: offer.id }, body })
    : api(confirmRedemption, { params: { redemptionId: offer.id }, body });
}

/** Confirms offers. Each keeps its id until it succeeds, so a retry after a lost reply deducts nothing more. */
export function useHandOver(branchId: string, onVerdict?: () => void): HandOver {
  const attempts = useRef(new Map<string, string>());
  return useMutation({
    mutationFn(offer: Offer) {
      const confirmationId = attempts.current.get(offer.id) ?? newId();
      attempts.current.set(offer.id, confirmationId);
      return send(offer, branchId, confirmationId);
    },
    onSuccess(_reply, offer) {
      if (offer.kind === 'card') attempts.current.delete(offer.id);
      haptics.success();
      onVerdict?.();
    },
    onError(error) {
      haptics.error();
      if (!error.transient) onVerdict?.();
    },
  });
}

export function useCodeLookup(branchId: string, code: string): UseQueryResult<CodeAtCounter> {
  // An earlier answer would offer a code that has been used since.
  return useApiQuery(lookUpCode, { body: { branchId, code } }, { meta: { keep: 'never' }, gcTime: 0 });
}
