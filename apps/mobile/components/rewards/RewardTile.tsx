import type { Reward } from '@loyalty/shared/contracts/rewards';
import { rewardStanding, type Purse } from '@loyalty/shared/rules/rewards';
import { visitsToTier } from '@loyalty/shared/rules/tiers';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button, TierBadge } from '@/components/ui';
import type { Redeeming } from '@/hooks/redemptions/redeeming';
import { useT } from '@/i18n';
import { useMe } from '@/stores/session';
import { RewardCard } from './RewardCard';
import { REWARD_GLYPHS } from './rewardGlyphs';

interface RewardTileProps {
  reward: Reward;
  purse: Purse;
  redeeming: Redeeming;
  /** Named in a list that mixes shops. */
  shopName?: string;
  onPress: () => void;
}

/** A reward with its one-tap Redeem, or the reason why it cannot be taken. */
export function RewardTile({ reward, purse, redeeming, shopName, onPress }: RewardTileProps): ReactElement {
  const t = useT();
  const { tier, totalVisits } = useMe();
  const standing = rewardStanding(reward, purse, tier);
  const openCode = redeeming.openCodes.find(({ rewardId }) => rewardId === reward.id);
  const cost = t('common.pts', { count: reward.costPoints });
  const card = {
    icon: REWARD_GLYPHS[reward.icon],
    title: reward.title,
    shopName,
    caption: cost,
    note: shopName ? undefined : reward.description,
    onPress,
  };

  if (openCode) {
    return (
      <RewardCard
        {...card}
        tone="ready"
        action={
          <Button
            small
            variant="soft"
            label={t('rewards.showCode')}
            onPress={() => redeeming.show(openCode)}
          />
        }
      />
    );
  }
  switch (standing.kind) {
    case 'ready':
      return (
        <RewardCard
          {...card}
          tone="ready"
          action={
            <Button
              small
              label={t('rewards.redeem')}
              aria-label={t('rewards.redeemNamed', { title: reward.title })}
              loading={redeeming.busyRewardId === reward.id}
              onPress={() => redeeming.redeem(reward.id)}
            />
          }
        />
      );
    case 'short':
      return (
        <RewardCard
          {...card}
          tone="primary"
          progress={purse.available / reward.costPoints}
          action={<Button small disabled label={t('common.pointsToGo', { count: standing.pointsToGo })} />}
        />
      );
    case 'set_aside':
      return (
        <RewardCard
          {...card}
          tone="primary"
          note={t('rewards.setAsideHint')}
          action={<Button small disabled label={t('rewards.setAside')} />}
        />
      );
    case 'locked':
      return (
        <RewardCard
          {...card}
          icon={Lock}
          tone="neutral"
          note={t('rewards.visitsToGo', { count: visitsToTier(totalVisits, reward.minTier) })}
          action={<TierBadge tier={reward.minTier} show="only" />}
        />
      );
  }
}
