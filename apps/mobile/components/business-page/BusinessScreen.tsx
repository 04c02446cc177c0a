import type { BusinessPage } from '@loyalty/shared/contracts/business-page';
import type { Reward } from '@loyalty/shared/contracts/rewards';
import { meetsTier } from '@loyalty/shared/rules/tiers';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { BusinessEvents } from '@/components/events/BusinessEvents';
import { QueryState } from '@/components/feedback/QueryState';
import { CodeSheet } from '@/components/redemptions/CodeSheet';
import { OpenCodes } from '@/components/redemptions/OpenCodes';
import { showRedeemFailure } from '@/components/redemptions/redeemFailure';
import { RewardDetails } from '@/components/rewards/RewardDetails';
import { RewardTile } from '@/components/rewards/RewardTile';
import { Column, EmptyState, Screen, SectionHeader } from '@/components/ui';
import { useRedeeming } from '@/hooks/redemptions/redeeming';
import { useBusinessPage } from '@/hooks/rewards/browsing';
import { useT } from '@/i18n';
import { useKnownPosition } from '@/services/device/location';
import { useMe } from '@/stores/session';
import { makeStyles } from '@/theme';
import { BalanceSummary } from './BalanceSummary';
import { Branches, nearestFirst } from './Branches';
import { Cover } from './Cover';

export function BusinessScreen({ businessId }: { businessId: string }): ReactElement {
  const query = useBusinessPage(businessId);
  // The cover brings its own way back, and reaches under the status bar.
  const covered = query.data !== undefined && (!query.error || query.error.transient);
  return (
    <Screen bleed={covered} back={!covered}>
      {covered ? (
        <Shopfront page={query.data} />
      ) : (
        <QueryState query={{ ...query, data: undefined }}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

function Shopfront({ page }: { page: BusinessPage }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const redeeming = useRedeeming(showRedeemFailure);
  const branches = nearestFirst(page.branches, useKnownPosition());
  const { tier } = useMe();
  const lockedLast = [...page.rewards].sort(
    (a, b) => Number(meetsTier(tier, b.minTier)) - Number(meetsTier(tier, a.minTier)),
  );
  const [detailed, setDetailed] = useState<Reward | null>(null);
  return (
    <>
      <Cover page={page} nearest={branches[0]} />
      <Column style={styles.body}>
        <BalanceSummary page={page} />
        <OpenCodes
          codes={redeeming.openCodes.filter(({ businessId }) => businessId === page.id)}
          onShow={redeeming.show}
        />
        <BusinessEvents events={page.events} />
        <SectionHeader title={t('businessPage.rewards')} />
        {lockedLast.map((reward) => (
          <RewardTile
            key={reward.id}
            reward={reward}
            purse={page.balance}
            redeeming={redeeming}
            onPress={() => setDetailed(reward)}
          />
        ))}
        {page.rewards.length === 0 && (
          <EmptyState
            icon={Gift}
            title={t('businessPage.noRewards')}
            hint={t('businessPage.noRewardsHint')}
          />
        )}
        {branches.length > 0 && <Branches branches={branches} />}
      </Column>
      {detailed && <RewardDetails reward={detailed} onClose={() => setDetailed(null)} />}
      <CodeSheet redeeming={redeeming} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ body: { paddingHorizontal: space.gutter } }));
