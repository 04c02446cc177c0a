import { parseTokens, TOKENS_KEY, type TokenStorage } from './token-storage.types';

export const tokenStorage: TokenStorage = {
  read: async () => parseTokens(localStorage.getItem(TOKENS_KEY)),
  write: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
  // Browsers offer locks on https and localhost only.
  exclusively: async (task) => (window.isSecureContext ? navigator.locks.request(TOKENS_KEY, task) : task()),
  onChangeElsewhere(listener) {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key === TOKENS_KEY || key === null) listener();
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
