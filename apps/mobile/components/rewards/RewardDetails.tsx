import type { Reward } from '@loyalty/shared/contracts/rewards';
import type { ReactElement, ReactNode } from 'react';
import { Column, IconTile, Row, Sheet, Text, TierBadge } from '@/components/ui';
import { useT } from '@/i18n';
import { REWARD_GLYPHS } from './rewardGlyphs';

interface RewardDetailsProps {
  reward: Reward;
  footer?: ReactNode;
  onClose: () => void;
}

export function RewardDetails({ reward, footer, onClose }: RewardDetailsProps): ReactElement {
  const t = useT();
  return (
    <Sheet visible title={reward.title} footer={footer} onClose={onClose}>
      <Row wrap>
        <IconTile icon={REWARD_GLYPHS[reward.icon]} />
        <Text variant="subtitle" tone="primary" tabular>
          {t('common.points', { count: reward.costPoints })}
        </Text>
        {reward.minTier !== 'bronze' && <TierBadge tier={reward.minTier} show="only" />}
      </Row>
      {reward.description ? <Text>{reward.description}</Text> : null}
      {reward.terms ? (
        <Column gap="xxs">
          <Text level={3} variant="label">
            {t('rewards.terms')}
          </Text>
          <Text tone="muted">{reward.terms}</Text>
        </Column>
      ) : null}
    </Sheet>
  );
}
