import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { AccountStorage } from '@/services/storage/account-storage';
import { parseStored } from '@/services/storage/parse-stored';

let storage: AccountStorage | null = null;
const loaders = new Map<string, () => void>();

/**
 * A zustand store of plain JSON that belongs to the signed-in account. It holds its saved state from the first
 * render, saves on every `setState`, never expires, and returns to `initial` at sign-out.
 */
export function createAccountStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const read = (): State => ({ ...initial, ...(parseStored(storage?.getItem(name) ?? null) as object) });
  let loaded = read();
  const store = create(() => loaded);

  loaders.set(name, () => {
    loaded = read();
    store.setState(loaded, true);
  });
  store.subscribe((state) => {
    // On a full disk the state still holds in memory, and the next change tries again.
    if (state !== loaded) storage?.setItem(name, JSON.stringify(state)).catch(() => undefined);
  });
  return store;
}

/** Points every account store at an account's storage, or at none. */
export function loadAccountStores(next: AccountStorage | null): void {
  storage = next;
  loaders.forEach((load) => load());
}
