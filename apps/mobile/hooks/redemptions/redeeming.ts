import type { Redemption } from '@loyalty/shared/contracts/redemptions';
import { useState } from 'react';
import type { ApiError } from '@/services/api/api-error';
import { useCreateCode, useOpenCodes } from './codes';

export interface Redeeming {
  openCodes: Redemption[];
  /** The code in the sheet, or null while it is closed. */
  shown: Redemption | null;
  show(code: Redemption | null): void;
  /** The server answers a repeat with the code that is already open. */
  redeem(rewardId: string): void;
  busyRewardId: string | null;
}

/** One screen's way from a tap on Redeem to the code sheet. */
export function useRedeeming(onFailure: (error: ApiError) => void): Redeeming {
  const [shown, show] = useState<Redemption | null>(null);
  const { mutate, isPending, variables } = useCreateCode();
  return {
    openCodes: useOpenCodes(),
    shown,
    show,
    redeem: (rewardId) =>
      mutate({ body: { rewardId } }, { onSuccess: (code) => show(code), onError: onFailure }),
    busyRewardId: isPending ? variables.body.rewardId : null,
  };
}
