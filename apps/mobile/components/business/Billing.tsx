import type { ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import { Badge, Card, Column, Notice, Row, Screen, Text } from '@/components/ui';
import { useBusinessSettings } from '@/hooks/business/settings';
import { useFormat, useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import { describePlan } from './describePlan';

const STATUS_TONES = { trial: 'primary', active: 'ready', past_due: 'danger', canceled: 'danger' } as const;

export function Billing(): ReactElement {
  const t = useT();
  const format = useFormat();
  const settings = useBusinessSettings(useWorkplace().businessId);
  return (
    <Screen back="/programme" title={t('business.billing')}>
      <QueryState query={settings}>
        {({ planId, planStatus, lapsesAt }) => (
          <>
            <Card>
              <Column gap="sm">
                <Row wrap justify="space-between">
                  <Text variant="heading">{t(`business.plans.${planId}`)}</Text>
                  <Badge tone={STATUS_TONES[planStatus]} label={t(`business.status.${planStatus}`)} />
                </Row>
                <Text tone="muted">{describePlan(planId, t)}</Text>
                {lapsesAt && (
                  <Text>
                    {t(planStatus === 'trial' ? 'business.trialEnds' : 'business.lapsed', {
                      date: format.date(lapsesAt),
                    })}
                  </Text>
                )}
              </Column>
            </Card>
            <Notice tone="info" message={t('business.noCheckout')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
