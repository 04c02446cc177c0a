import type { User } from '@loyalty/shared/contracts/auth';
import { create } from 'zustand';
import type { Credentials } from '@/services/api/client';
import { createAccountStore } from './account-store';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  credentials: Credentials | null;
}

export const useSessionStore = create<SessionState>(() => ({ status: 'starting', credentials: null }));

export const useUserStore = createAccountStore<{ user: User | null }>('user', { user: null });

export function useSignedIn(): boolean {
  return useSessionStore((state) => state.status === 'signedIn');
}

/** The signed-in user, also offline. For screens under `app/(app)` only. */
export function useMe(): User {
  const user = useUserStore((state) => state.user);
  if (!user) throw new Error('useMe needs a signed-in user.');
  return user;
}

/** Takes a whole user from a reply, or the fields that a live message changed. */
export function patchMe(changes: Partial<User>): void {
  const { user } = useUserStore.getState();
  if (user && (changes.id ?? user.id) === user.id) useUserStore.setState({ user: { ...user, ...changes } });
}
