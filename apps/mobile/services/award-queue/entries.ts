import type { AwardRequest, UndoRequest } from '@loyalty/shared/contracts/awards';

/** What the counter showed, so that a waiting award can be told from the others. */
export interface AwardNote {
  /** Null for an unverified customer. */
  customerName: string | null;
  label: string;
  points: number;
}

interface Queued {
  branchId: string;
  /** Entries are sent in this order, which no change of the clock can disturb. */
  position: number;
  note: AwardNote;
  /** The server's reason for refusing it. Null while it is pending. */
  failure: { code: string; message: string } | null;
}

export type QueueEntry =
  | (Queued & { kind: 'award'; request: AwardRequest })
  | (Queued & { kind: 'undo'; request: UndoRequest; awardId: string });

/** The part of AsyncStorage that the queue needs. */
export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function undoes(entry: QueueEntry, awardId: string): boolean {
  return entry.kind === 'undo' && entry.awardId === awardId;
}
