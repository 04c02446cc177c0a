import { balanceChanged, listBalances, type BalanceChange } from '@loyalty/shared/contracts/balances';
import { meetsTier } from '@loyalty/shared/rules/tiers';
import { useEffect, useRef } from 'react';
import { showToast } from '@/components/ui';
import { useLiveMessage } from '@/hooks/api/live';
import { useFormat, useT } from '@/i18n';
import { applyBalanceChange, savedCard } from '@/services/balances/card-cache';
import { haptics } from '@/services/device/haptics';
import { invalidate } from '@/services/query/query-client';
import { useCelebration, useKnownTier } from '@/stores/balances';
import { patchMe, useUserStore } from '@/stores/session';

function celebrate(): void {
  useCelebration.setState({ running: true });
}

/** Also notices a tier that was reached while the app was closed. */
function useTierCelebration(): void {
  const tier = useUserStore((state) => state.user?.tier);
  const lastTier = useRef(tier);
  useEffect(() => {
    if (!tier) return;
    if (useKnownTier.getState().tier === null) useKnownTier.setState({ tier });
    if (lastTier.current && !meetsTier(lastTier.current, tier)) {
      celebrate();
      // A tier unlocks rewards at every shop.
      void invalidate(listBalances);
    }
    lastTier.current = tier;
  }, [tier]);
}

/** Brings each change of a balance to every open screen, and says what happened. */
export function useBalanceNews(): void {
  const t = useT();
  const format = useFormat();
  useTierCelebration();

  async function receive(change: BalanceChange): Promise<void> {
    const { businessId, businessName, entry, tier, totalVisits } = change;
    const before = savedCard(businessId);
    // Visits never go down, so a lower count is a message that was overtaken.
    if (totalVisits > (useUserStore.getState().user?.totalVisits ?? 0)) patchMe({ tier, totalVisits });
    const refreshed = applyBalanceChange(change);
    // The code's own sheet tells of a redemption.
    if (!entry || entry.kind === 'redemption' || entry.kind === 'closing') return;

    const news = t('balances.news.moved', { points: format.signed(entry.points), shop: businessName });
    showToast(news, { tone: entry.points > 0 ? 'success' : 'info' });
    if (entry.points < 0) return;
    haptics.success();

    const after = await refreshed;
    if (!after || after.rewardsReady <= (before?.rewardsReady ?? 0)) return;
    const reached = before?.nextReward;
    const reward =
      reached && reached.costPoints <= after.available
        ? t('balances.news.rewardReady', { reward: reached.title })
        : t('balances.rewardsReady', { count: after.rewardsReady });
    showToast(`${news} · ${reward}`);
    celebrate();
  }

  useLiveMessage(balanceChanged, (change) => void receive(change));
}
