import type { Tier } from '@loyalty/shared/rules/tiers';
import { create } from 'zustand';
import type { BalanceOrder } from '@/services/balances/arrange';
import { createAccountStore } from './account-store';

export const useBalanceOrder = createAccountStore<{ order: BalanceOrder }>('balance-order', {
  order: 'recent',
});

/** The last tier that the customer has acknowledged on this device, so that each is announced once. */
export const useKnownTier = createAccountStore<{ tier: Tier | null }>('known-tier', { tier: null });

export const useCelebration = create(() => ({ running: false }));
