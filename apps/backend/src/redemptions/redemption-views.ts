import type { Balance } from '@loyalty/shared/contracts/balances';
import type { OpenCode } from '@loyalty/shared/contracts/counter';
import {
  codeCanceled,
  codeExpired,
  type Redemption,
  type RedemptionReceipt,
} from '@loyalty/shared/contracts/redemptions';
import { usedBefore } from '../common/counter-codes';
import type { Outgoing } from '../common/http/handles';
import { Refused } from '../common/refused';
import type { RedemptionRow } from './redemptions.queries';

export function toRedemption(row: RedemptionRow): Redemption {
  return {
    id: row.id,
    code: row.code,
    status: row.status,
    businessId: row.businessId,
    businessName: row.businessName,
    category: row.category,
    rewardId: row.rewardId,
    title: row.title,
    costPoints: row.costPoints,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    settledAt: row.settledAt?.toISOString() ?? null,
    branchName: row.branchName,
  };
}

export function toReceipt(row: RedemptionRow, balance: Balance): RedemptionReceipt {
  return { ...toRedemption(row), balance };
}

export function toOpenCode({ id, code, title, costPoints, expiresAt }: RedemptionRow): Outgoing<OpenCode> {
  return { kind: 'redemption', id, code, title, costPoints, expiresAt };
}

/** Why a code that is no longer open cannot be used. */
export function whyClosed({ status, settledAt, branchName, timeZone }: RedemptionRow): Refused {
  if (status === 'canceled') return new Refused(codeCanceled);
  if (!settledAt || !branchName || !timeZone) return new Refused(codeExpired);
  return usedBefore(settledAt, branchName, timeZone);
}
