import type { ReactElement } from 'react';
import { CardSpendingSwitch } from '@/components/profile/CardSpendingSwitch';
import { Card, Screen } from '@/components/ui';
import { useT } from '@/i18n';
import { ExportableCard } from './ExportableCard';
import { ReplaceCard } from './ReplaceCard';

export function PrintCard(): ReactElement {
  const t = useT();
  return (
    <Screen back title={t('card.title')}>
      <ExportableCard />
      <Card list>
        <CardSpendingSwitch />
      </Card>
      <ReplaceCard />
    </Screen>
  );
}
