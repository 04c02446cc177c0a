import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';
import { useT } from '@/i18n';

export default function RewardsRoute(): ReactElement {
  const t = useT();
  return <Screen title={t('account.tabs.rewards')} />;
}
