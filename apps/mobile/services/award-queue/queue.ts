import type { AwardRequest, EntryReceipt, UndoRequest } from '@loyalty/shared/contracts/awards';
import { ApiError } from '../api/api-error';
import { parseStored } from '../storage/parse-stored';
import { undoes, type AwardNote, type QueueEntry, type QueueStorage } from './entries';

const PREFIX = 'award-queue:';

export interface QueueParts {
  storage: QueueStorage;
  /** Rejects with an `ApiError`. Any other error counts as no answer. */
  send(entry: QueueEntry): Promise<EntryReceipt>;
  onChange?(entries: readonly QueueEntry[]): void;
  onAccepted?(entry: QueueEntry, receipt: EntryReceipt): void;
}

export interface AwardQueue {
  /** Every stored entry of every branch, oldest first. */
  entries(): Promise<readonly QueueEntry[]>;
  /** Resolves once the award is on the device, and rejects if it could not be stored. It sends nothing. */
  addAward(request: AwardRequest, note: AwardNote): Promise<void>;
  addUndo(award: { id: string; branchId: string; note: AwardNote }, request: UndoRequest): Promise<void>;
  /** Sends the pending entries of the branches that `worksAt` allows. False means: try again later. */
  sync(worksAt: (branchId: string) => boolean): Promise<boolean>;
  /** Makes a failed entry pending again, under the same id. */
  retry(id: string): Promise<void>;
  /** Drops a failed entry, and the undo that waits behind it. */
  dismiss(id: string): Promise<void>;
}

/** Each entry has a storage key of its own, so that no write can damage or overwrite another award. */
export function createAwardQueue({ storage, send, onChange, onAccepted }: QueueParts): AwardQueue {
  let held: readonly QueueEntry[] = [];
  let nextPosition = 0;
  let loading: Promise<void> | undefined;
  let lastSync: Promise<unknown> = Promise.resolve();

  const find = (id: string): QueueEntry | undefined => held.find((entry) => entry.request.id === id);
  const without = (id: string): QueueEntry[] => held.filter((entry) => entry.request.id !== id);

  function hold(next: QueueEntry[]): void {
    held = next.sort((a, b) => a.position - b.position);
    onChange?.(held);
  }

  async function read(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
    hold(texts.map(parseStored).filter(Boolean) as QueueEntry[]);
    nextPosition = (held[held.length - 1]?.position ?? -1) + 1;
  }

  async function entries(): Promise<readonly QueueEntry[]> {
    loading ??= read().catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    await loading;
    return held;
  }

  async function save(entry: QueueEntry): Promise<void> {
    await storage.setItem(PREFIX + entry.request.id, JSON.stringify(entry));
    hold([...without(entry.request.id), entry]);
  }

  async function remove(id: string): Promise<void> {
    await storage.removeItem(PREFIX + id);
    hold(without(id));
  }

  /** False when the entries behind this one would fare no better. */
  async function deliver(entry: QueueEntry): Promise<boolean> {
    try {
      const receipt = await send(entry);
      await remove(entry.request.id);
      onAccepted?.(entry, receipt);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) return false;
      // One award that the server trips over must not hold back the rest.
      if (error.transient) return error.status >= 500;
      await save({ ...entry, failure: { code: error.code, message: error.message } });
      return true;
    }
  }

  async function drain(worksAt: (branchId: string) => boolean): Promise<boolean> {
    await entries();
    const tried = new Set<QueueEntry>();
    const isDue = (entry: QueueEntry): boolean =>
      !entry.failure && worksAt(entry.branchId) && !(entry.kind === 'undo' && find(entry.awardId));
    for (let entry; (entry = held.find((each) => !tried.has(each) && isDue(each)));) {
      tried.add(entry);
      if (!(await deliver(entry))) return false;
    }
    return !held.some(isDue);
  }

  return {
    entries,
    async addAward(request, note) {
      await entries();
      const { branchId } = request;
      await save({ kind: 'award', request, branchId, note, position: nextPosition++, failure: null });
    },
    async addUndo({ id: awardId, branchId, note }, request) {
      await entries();
      await save({ kind: 'undo', request, awardId, branchId, note, position: nextPosition++, failure: null });
    },
    sync(worksAt) {
      // A storage fault leaves the entry where it is, and sending it again is safe.
      const run = lastSync.then(() => drain(worksAt)).catch(() => false);
      lastSync = run;
      return run;
    },
    async retry(id) {
      await entries();
      const entry = find(id);
      if (entry?.failure) await save({ ...entry, failure: null });
    },
    async dismiss(id) {
      await entries();
      if (!find(id)?.failure) return;
      for (const undo of held.filter((entry) => undoes(entry, id))) await remove(undo.request.id);
      await remove(id);
    },
  };
}
