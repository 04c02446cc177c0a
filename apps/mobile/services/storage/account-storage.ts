import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'account:';
/** Android cannot read back an entry over 2 MB, and a character takes up to three bytes. */
const PIECE_LENGTH = 500_000;

/** What the device keeps for one account. It is read whole when the account opens, so reads need no wait. */
export interface AccountStorage {
  getItem(name: string): string | null;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
  /** Later writes are dropped, so that a delayed save cannot bring wiped data back. */
  close(): void;
}

function split(value: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < value.length;) {
    const last = start + PIECE_LENGTH - 1;
    // Half of a surrogate pair does not survive storage.
    const end = last + ((value.codePointAt(last) ?? 0) > 0xffff ? 2 : 1);
    pieces.push(value.slice(start, end));
    start = end;
  }
  return pieces;
}

async function keysStartingWith(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function openAccountStorage(userId: string): Promise<AccountStorage> {
  const prefix = `${PREFIX}${userId}:`;
  const entries = new Map(await AsyncStorage.multiGet(await keysStartingWith(prefix)));
  const keyOf = (name: string, piece: number): string => prefix + name + (piece ? `#${piece}` : '');
  let closed = false;

  function piecesOf(name: string): string[] {
    const pieces: string[] = [];
    for (let piece; (piece = entries.get(keyOf(name, pieces.length)));) pieces.push(piece);
    return pieces;
  }

  async function setItem(name: string, value: string): Promise<void> {
    if (closed) return;
    // An empty piece ends the value. Writing those in the same batch makes shortening it atomic.
    const pieces = split(value);
    const count = Math.max(pieces.length, piecesOf(name).length);
    const batch = Array.from({ length: count }, (_, index): [string, string] => [
      keyOf(name, index),
      pieces[index] ?? '',
    ]);
    for (const [key, piece] of batch) entries.set(key, piece);
    if (batch.length > 0) await AsyncStorage.multiSet(batch);
  }

  return {
    getItem: (name) => piecesOf(name).join('') || null,
    setItem,
    removeItem: (name) => setItem(name, ''),
    close() {
      closed = true;
      entries.clear();
    },
  };
}

/** Removes what every account left. The award queue and the device's preferences have keys of their own. */
export async function wipeAccountStorage(): Promise<void> {
  const keys = await keysStartingWith(PREFIX);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
