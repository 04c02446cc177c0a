import { randomUUID } from 'node:crypto';
import { notEnoughPoints, tierTooLow } from '@loyalty/shared/contracts/redemptions';
import { CODE_LIFETIME_MS, rewardStanding } from '@loyalty/shared/rules/rewards';
import { issueCounterCode } from '../common/counter-codes';
import { found, Refused } from '../common/refused';
import type { Account } from '../ledger/account';
import type { NewEntry } from '../ledger/entries';
import type { OfferedReward } from '../rewards/rewards.queries';
import { whyClosed } from './redemption-views';
import { findById, findOpen, insertPending, settleOpen, type RedemptionRow } from './redemptions.queries';

// Each step runs with the customer's account locked, which is what gives every race one winner.

export interface Step {
  row: RedemptionRow;
  /** False when an earlier request had already done the work. */
  changed: boolean;
}

export interface Confirmation {
  operatorId: string;
  branchId: string;
  confirmationId?: string;
}

export function deductionFor(row: RedemptionRow, { operatorId, branchId }: Confirmation): NewEntry {
  return {
    id: randomUUID(),
    kind: 'redemption',
    points: -row.costPoints,
    branchId,
    operatorId,
    label: row.title,
    sourceId: row.id,
  };
}

async function reread({ sql, now }: Account, id: string): Promise<RedemptionRow> {
  const [row] = await sql.query(findById, now, id);
  return found(row);
}

export async function issueCode(account: Account, userId: string, reward: OfferedReward): Promise<Step> {
  const { sql, now, balance, tier } = account;
  const { id, businessId, title, costPoints } = reward;
  const open = (await sql.query(findOpen, now, userId, businessId)).find((row) => row.rewardId === id);
  if (open) return { row: open, changed: false };

  const { kind } = rewardStanding(reward, balance, tier);
  if (kind === 'locked') throw new Refused(tierTooLow);
  if (kind !== 'ready') throw new Refused(notEnoughPoints, { pointsToGo: costPoints - balance.available });

  const code = await issueCounterCode(sql, businessId);
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MS);
  const [row] = await sql.query(
    insertPending,
    now,
    userId,
    businessId,
    id,
    code,
    title,
    costPoints,
    expiresAt,
  );
  account.setAside(costPoints);
  return { row: found(row), changed: true };
}

export async function confirmCode(
  account: Account,
  id: string,
  { operatorId, branchId, confirmationId }: Confirmation,
): Promise<Step> {
  const [row] = await account.sql.query(
    settleOpen,
    account.now,
    id,
    'confirmed',
    branchId,
    confirmationId ?? null,
  );
  if (!row) {
    const closed = await reread(account, id);
    if (closed.confirmationId !== confirmationId) throw whyClosed(closed);
    return { row: closed, changed: false };
  }
  account.setAside(-row.costPoints);
  await account.post(deductionFor(row, { operatorId, branchId }));
  return { row, changed: true };
}

export async function cancelCode(account: Account, id: string): Promise<Step> {
  const [row] = await account.sql.query(settleOpen, account.now, id, 'canceled', null, null);
  if (!row) {
    const closed = await reread(account, id);
    if (closed.status === 'confirmed') throw whyClosed(closed);
    return { row: closed, changed: false };
  }
  account.setAside(-row.costPoints);
  return { row, changed: true };
}
