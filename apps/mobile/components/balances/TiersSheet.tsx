import { VISIT_GAP_MS } from '@loyalty/shared/rules/awards';
import { TIER_TERMS, TIERS, type Tier } from '@loyalty/shared/rules/tiers';
import { HOUR_MS } from '@loyalty/shared/rules/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, ListRow, Row, Sheet, Text, TIER_ICONS } from '@/components/ui';
import { useFormat, useT } from '@/i18n';

interface TiersSheetProps {
  visible: boolean;
  held: Tier;
  onClose: () => void;
}

export function TiersSheet({ held, ...sheet }: TiersSheetProps): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Sheet {...sheet} title={t('balances.tiers.title')}>
      <Text tone="muted">{t('balances.tiers.intro')}</Text>
      <View>
        {TIERS.map((tier, index) => {
          const { visits, percent } = TIER_TERMS[tier];
          return (
            <ListRow
              key={tier}
              divided={index > 0}
              icon={TIER_ICONS[tier]}
              tone={tier === held ? 'primary' : 'neutral'}
              title={t(`common.tiers.${tier}`)}
              subtitle={visits === 0 ? t('balances.tiers.fromStart') : t('common.visits', { count: visits })}
              trailing={
                <Row>
                  {tier === held && <Badge label={t('balances.tiers.yours')} />}
                  <Text variant="heading" tabular>
                    {format.multiplier(percent / 100)}
                  </Text>
                </Row>
              }
            />
          );
        })}
      </View>
      <Text variant="caption" tone="muted">
        {t('balances.tiers.visitRule', { hours: VISIT_GAP_MS / HOUR_MS })}
      </Text>
    </Sheet>
  );
}
