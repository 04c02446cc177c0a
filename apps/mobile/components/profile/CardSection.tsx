import type { ReactElement } from 'react';
import { useT } from '@/i18n';
import { CardSpendingSwitch } from './CardSpendingSwitch';
import { ProfileSection } from './ProfileSection';

export function CardSection(): ReactElement {
  const t = useT();
  return (
    <ProfileSection title={t('account.card')}>
      <CardSpendingSwitch />
    </ProfileSection>
  );
}
