import type { BusinessPage } from '@loyalty/shared/contracts/business-page';
import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Badge, Button, Card, Column, Row, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';

export function BalanceSummary({ page }: { page: BusinessPage }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { points, available, visits } = page.balance;
  const { boost } = page;
  const isNew = points === 0 && visits === 0;
  const boosted = page.branches.filter(({ id }) => boost?.branchIds.includes(id)).map(({ name }) => name);
  return (
    <Card>
      <Row>
        <Column fill gap="xxs">
          <Text variant="caption" tone="muted">
            {t('businessPage.balance')}
          </Text>
          <Row wrap gap="sm" align="baseline">
            <Text variant="hero" tone="primary" tabular testID="business-balance">
              {format.number(points)}
            </Text>
            <Text
              variant="caption"
              tone="muted"
            >{`${t('common.ptsUnit', { count: points })} · ${t('common.visits', { count: visits })}`}</Text>
          </Row>
        </Column>
        {!isNew && (
          <Button
            small
            variant="soft"
            label={t('businessPage.history')}
            onPress={() => router.push(`/history/${page.id}`)}
          />
        )}
      </Row>
      {isNew && (
        <Text variant="caption" tone="muted">
          {t('businessPage.firstPoints')}
        </Text>
      )}
      {available < points && (
        <Text variant="caption" tone="muted">
          {t('businessPage.setAside', { points: points - available })}
        </Text>
      )}
      {boost && (
        <Badge
          icon={Zap}
          label={[
            t('businessPage.boost', {
              multiplier: format.multiplier(boost.multiplier),
              time: format.dateTime(boost.endsAt),
            }),
            ...boosted,
          ].join(' · ')}
        />
      )}
    </Card>
  );
}
