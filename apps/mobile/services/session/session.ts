import { signOut as signOutRoute, type SignedIn } from '@loyalty/shared/contracts/auth';
import { api } from '@/services/api/api';
import type { Credentials } from '@/services/api/client';
import { tokenStorage } from '@/services/device/token-storage';
import { persistQueries } from '@/services/query/persistence';
import { queryClient } from '@/services/query/query-client';
import { openAccountStorage, wipeAccountStorage } from '@/services/storage/account-storage';
import { loadAccountStores } from '@/stores/account-store';
import { enterBusinessMode, type Mode } from '@/stores/mode';
import { patchMe, useSessionStore, useUserStore } from '@/stores/session';
import { refreshWorkplaces } from './workplaces';

let stopSaving: (() => void) | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

/** Changes of account run one at a time, so that a slow wipe cannot erase the sign-in that follows it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => undefined);
  return done;
}

function saveTokens({ user, accessToken, refreshToken }: SignedIn): Promise<void> {
  return tokenStorage.write({ userId: user.id, accessToken, refreshToken });
}

function credentialsOf(userId: string): Credentials {
  const credentials: Credentials = {
    async read() {
      const tokens = await tokenStorage.read();
      return tokens?.userId === userId ? tokens : null;
    },
    async save(renewed) {
      // Another tab may have signed out meanwhile.
      if (!(await credentials.read())) return;
      await saveTokens(renewed);
      patchMe(renewed.user);
    },
    onRevoked: () =>
      void inTurn(async () => {
        if (useSessionStore.getState().credentials === credentials) await forgetAccount();
      }),
    exclusively: tokenStorage.exclusively,
  };
  return credentials;
}

async function openAccount(userId: string): Promise<void> {
  const storage = await openAccountStorage(userId);
  loadAccountStores(storage);
  const stopPersisting = await persistQueries(queryClient, storage);
  stopSaving = () => {
    stopPersisting();
    storage.close();
  };
  useSessionStore.setState({ credentials: credentialsOf(userId) });
}

/** Empties memory in one step, so that no render sees half an account. */
function closeAccount(): void {
  stopSaving?.();
  useSessionStore.setState({ status: 'signedOut', credentials: null });
  loadAccountStores(null);
  queryClient.clear();
}

async function forgetAccount(): Promise<void> {
  closeAccount();
  // Either is enough to stay signed out, and the next start finishes whichever failed.
  await Promise.allSettled([tokenStorage.clear(), wipeAccountStorage()]);
}

/** Opens the account whose tokens the device holds, without the network. */
export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    try {
      const tokens = await tokenStorage.read();
      const openUserId = useUserStore.getState().user?.id;
      if (tokens && tokens.userId === openUserId) return;
      if (openUserId) closeAccount();
      if (tokens) await openAccount(tokens.userId);
      // Tokens without their user were left in the iOS keychain by an earlier installation.
      if (useUserStore.getState().user) useSessionStore.setState({ status: 'signedIn' });
      else await forgetAccount();
    } catch {
      // Storage that cannot be read now may be readable at the next start, so nothing is wiped.
      closeAccount();
    }
  });
}

/** Takes the reply of any route that signs in. The router then leaves the sign-in screens by itself. */
export function startSession(signedIn: SignedIn, mode: Mode = 'customer'): Promise<void> {
  return inTurn(async () => {
    if (useUserStore.getState().user?.id === signedIn.user.id) {
      patchMe(signedIn.user);
      return saveTokens(signedIn);
    }
    await forgetAccount();
    try {
      await openAccount(signedIn.user.id);
      useUserStore.setState({ user: signedIn.user });
      await saveTokens(signedIn);
    } catch (error) {
      await forgetAccount();
      throw error;
    }
    // Roles decide which screens exist, so they come first. If this fails, the app asks again once it is open.
    await refreshWorkplaces().catch(() => undefined);
    if (mode === 'business') enterBusinessMode();
    useSessionStore.setState({ status: 'signedIn' });
  });
}

/** Works offline too. The server is told if it can be reached; otherwise the forgotten tokens run out. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    const tokens = await useSessionStore.getState().credentials?.read();
    await forgetAccount();
    if (tokens) api(signOutRoute, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
  });
}
