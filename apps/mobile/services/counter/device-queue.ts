import { listBranchAwards, type EntryReceipt } from '@loyalty/shared/contracts/awards';
import { lookUpCustomer } from '@loyalty/shared/contracts/counter';
import type { CardReference } from '@loyalty/shared/rules/codes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { api } from '@/services/api/api';
import { serverNow } from '@/services/api/server-clock';
import { newId } from '@/services/device/ids';
import { invalidate } from '@/services/query/query-client';
import { createAccountStore } from '@/stores/account-store';
import { rememberBalance } from '@/stores/recent-customers';
import type { AwardNote, QueueEntry } from '@/services/award-queue/entries';
import { createAwardQueue } from '@/services/award-queue/queue';
import { senderThrough } from '@/services/award-queue/sender';

export interface MadeAward {
  id: string;
  branchId: string;
  occurredAt: number;
  note: AwardNote;
  undone: boolean;
}

export const useQueueStore = create<{ entries: readonly QueueEntry[] }>(() => ({ entries: [] }));

/** It belongs to the account, since only whoever made an award may undo it. */
export const useLastAwardStore = createAccountStore<{ last: MadeAward | null }>('last-award', { last: null });

function amendLastAward(id: string, amend: (last: MadeAward) => MadeAward | null): void {
  const { last } = useLastAwardStore.getState();
  if (last?.id === id) useLastAwardStore.setState({ last: amend(last) });
}

function showAccepted(entry: QueueEntry, { id, points, balance }: EntryReceipt): void {
  if (entry.kind === 'award') rememberBalance(entry.request, balance);
  amendLastAward(id, (last) => ({ ...last, note: { ...last.note, points } }));
  void invalidate(listBranchAwards);
  void invalidate(lookUpCustomer);
}

export const awardQueue = createAwardQueue({
  storage: AsyncStorage,
  send: senderThrough(api),
  onChange: (entries) => useQueueStore.setState({ entries }),
  onAccepted: showAccepted,
});

export async function queueAward(
  sale: CardReference & { branchId: string; bracketId: string },
  note: AwardNote,
): Promise<void> {
  const id = newId();
  const occurredAt = serverNow();
  await awardQueue.addAward({ ...sale, id, occurredAt: new Date(occurredAt).toISOString() }, note);
  useLastAwardStore.setState({ last: { id, branchId: sale.branchId, occurredAt, note, undone: false } });
}

/** A second tap finds the award marked as undone, and does nothing. */
export async function undoLastAward(): Promise<void> {
  const { last } = useLastAwardStore.getState();
  if (!last || last.undone) return;
  useLastAwardStore.setState({ last: { ...last, undone: true } });
  try {
    await awardQueue.addUndo(last, { id: newId(), occurredAt: new Date(serverNow()).toISOString() });
  } catch (error) {
    amendLastAward(last.id, () => last);
    throw error;
  }
}

export async function dismissFailure(entry: QueueEntry): Promise<void> {
  await awardQueue.dismiss(entry.request.id);
  amendLastAward(entry.kind === 'undo' ? entry.awardId : entry.request.id, () => null);
}
