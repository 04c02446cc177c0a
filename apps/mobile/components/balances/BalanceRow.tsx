import type { BalanceCard } from '@loyalty/shared/contracts/balances';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, CATEGORY_ICONS, Column, IconTile, ProgressBar, Row, Text } from '@/components/ui';
import { useFormat, useT, type Translate } from '@/i18n';
import { progressOf, type CardProgress } from '@/services/balances/arrange';
import { makeStyles } from '@/theme';
import { CountUp } from './CountUp';

function describe(progress: CardProgress, t: Translate): string {
  switch (progress.kind) {
    case 'closed':
      return t('balances.closed');
    case 'no_rewards':
      return t('balances.noRewards');
    case 'ready':
      return t('balances.rewardsReady', { count: progress.count });
    case 'saving':
      return `${t('common.pointsToGo', { count: progress.pointsToGo })} · ${progress.reward}`;
  }
}

interface BalanceRowProps {
  card: BalanceCard;
  /** In metres; shown when it is finite. */
  distance: number;
}

export function BalanceRow({ card, distance }: BalanceRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { businessId, name, points, closed } = card;
  const progress = progressOf(card);
  const ready = progress.kind === 'ready';
  const status = [Number.isFinite(distance) && format.distance(distance), describe(progress, t)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      striped={!closed}
      aria-label={[name, t('common.points', { count: points }), status].join(', ')}
      onPress={() => router.push(closed ? `/history/${businessId}` : `/business/${businessId}`)}
      style={styles.card}
    >
      <IconTile icon={CATEGORY_ICONS[card.category]} tone={closed ? 'neutral' : 'primary'} />
      <Column key={businessId} fill gap="xs">
        <Row gap="sm" align="baseline">
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            <Text variant="heading" tone={closed ? 'muted' : 'primary'} tabular>
              <CountUp value={points} />
            </Text>{' '}
            {t('common.ptsUnit', { count: points })}
          </Text>
        </Row>
        {ready && <ProgressBar tone="ready" value={1} />}
        {progress.kind === 'saving' && <ProgressBar value={progress.fraction} />}
        <Text
          variant="caption"
          tone={ready ? 'ready' : 'muted'}
          weight={ready ? 'semibold' : 'regular'}
          numberOfLines={2}
        >
          {status}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md + 2 },
  name: { flex: 1 },
}));
