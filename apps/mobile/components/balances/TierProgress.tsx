import { tierProgress } from '@loyalty/shared/rules/tiers';
import type { ReactElement } from 'react';
import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { useT } from '@/i18n';

/** For the brand gradient. */
export function TierProgress({ totalVisits }: { totalVisits: number }): ReactElement {
  const t = useT();
  const progress = tierProgress(totalVisits);
  return (
    <Column gap="xs">
      <ProgressBar tone="onGradient" value={progress?.fraction ?? 1} />
      <Row wrap justify="space-between" gap="xs">
        <Text variant="caption" tone="onGradient">
          {t('common.visits', { count: totalVisits })}
        </Text>
        <Text variant="caption" tone="onGradient">
          {progress
            ? t('balances.id.toNextTier', {
                visits: progress.visitsToGo,
                tier: t(`common.tiers.${progress.next}`),
              })
            : t('balances.id.topTier')}
        </Text>
      </Row>
    </Column>
  );
}
