import type { OwnedReward } from '@loyalty/shared/contracts/rewards';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { RewardCard } from '@/components/rewards/RewardCard';
import { REWARD_GLYPHS } from '@/components/rewards/rewardGlyphs';
import { Badge, Button, Chip, ChipRow, EmptyState, Screen, SectionHeader, TierBadge } from '@/components/ui';
import { useOwnedRewards, useTypicalBracket } from '@/hooks/rewards/managing';
import { useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { RewardEditor } from './RewardEditor';
import { ASSUMED_POINTS_A_PURCHASE, STARTERS } from './starters';

export function ManageRewards(): ReactElement {
  const t = useT();
  const { businessId, workplace } = useWorkplace();
  const rewards = useOwnedRewards(businessId);
  const typical = useTypicalBracket();
  const [editing, setEditing] = useState<Partial<OwnedReward> | null>(null);
  const suggestions = STARTERS[workplace.category]
    .map(([icon, purchases]) => ({
      icon,
      title: t(`rewards.starters.${icon}`),
      costPoints: purchases * (typical?.basePoints ?? ASSUMED_POINTS_A_PURCHASE),
    }))
    .filter(({ title }) => !rewards.data?.some((reward) => reward.title === title));

  return (
    <Screen
      back="/programme"
      title={t('rewards.manage.title')}
      footer={<Button icon={Plus} label={t('rewards.manage.add')} onPress={() => setEditing({})} />}
    >
      <QueryState query={rewards}>
        {(items) => (
          <>
            {items.map((reward) => (
              <OwnedRewardCard key={reward.id} reward={reward} onPress={() => setEditing(reward)} />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon={Gift}
                title={t('rewards.manage.empty')}
                hint={t('rewards.manage.emptyHint')}
              />
            )}
            {suggestions.length > 0 && (
              <>
                <SectionHeader quiet title={t('rewards.manage.suggestions')} />
                <ChipRow wrap label={t('rewards.manage.suggestions')}>
                  {suggestions.map((draft) => (
                    <Chip
                      key={draft.icon}
                      icon={REWARD_GLYPHS[draft.icon]}
                      label={draft.title}
                      onPress={() => setEditing(draft)}
                    />
                  ))}
                </ChipRow>
              </>
            )}
          </>
        )}
      </QueryState>
      {editing && (
        <RewardEditor
          businessId={businessId}
          start={editing}
          typical={typical}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

function OwnedRewardCard({ reward, onPress }: { reward: OwnedReward; onPress: () => void }): ReactElement {
  const t = useT();
  const tierLock = reward.minTier !== 'bronze' && <TierBadge tier={reward.minTier} show="only" />;
  return (
    <RewardCard
      icon={REWARD_GLYPHS[reward.icon]}
      tone={reward.active ? 'primary' : 'neutral'}
      title={reward.title}
      caption={t('common.pts', { count: reward.costPoints })}
      note={t('rewards.manage.timesRedeemed', { count: reward.timesRedeemed })}
      action={reward.active ? tierLock : <Badge tone="neutral" label={t('rewards.manage.paused')} />}
      onPress={onPress}
    />
  );
}
