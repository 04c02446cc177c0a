import type { HistoryEntry } from '@loyalty/shared/contracts/balances';
import { isSameDay } from 'date-fns/isSameDay';

/** Only the owner is told who made an entry. */
export type LedgerEntry = HistoryEntry & { operatorName?: string | null };

export interface HistoryRow {
  entry: LedgerEntry;
  opensDay: boolean;
  closesDay: boolean;
}

/** Keeps the ledger's order, which the running balance follows, even where an award was synced days late. */
export function historyRows(entries: readonly LedgerEntry[]): HistoryRow[] {
  return entries.map((entry, index) => {
    const otherDay = (neighbour: LedgerEntry | undefined): boolean =>
      !neighbour || !isSameDay(neighbour.occurredAt, entry.occurredAt);
    return { entry, opensDay: otherDay(entries[index - 1]), closesDay: otherDay(entries[index + 1]) };
  });
}
