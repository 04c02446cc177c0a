import * as SecureStore from 'expo-secure-store';
import { parseTokens, TOKENS_KEY, type StoredTokens, type TokenStorage } from './token-storage.types';

/** Readable while the phone is locked, so that a queue can finish sending, and never copied to a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Every request asks for the tokens, and the keychain is slow. */
let remembered: StoredTokens | null | undefined;

export const tokenStorage: TokenStorage = {
  async read() {
    if (remembered !== undefined) return remembered;
    const stored = parseTokens(await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS));
    if (remembered === undefined) remembered = stored;
    return remembered;
  },
  write(tokens) {
    remembered = tokens;
    return SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS);
  },
  clear() {
    remembered = null;
    return SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS);
  },
  exclusively: (task) => task(),
  onChangeElsewhere: () => () => undefined,
};
