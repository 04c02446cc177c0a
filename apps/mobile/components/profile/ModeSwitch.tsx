import type { ReactElement } from 'react';
import { Segmented } from '@/components/ui';
import { useT } from '@/i18n';
import { enterBusinessMode, enterCustomerMode, useMode, useWorkplaces } from '@/stores/mode';

const MODES = ['customer', 'business'] as const;

export function ModeSwitch(): ReactElement | null {
  const t = useT();
  const mode = useMode();
  if (useWorkplaces().length === 0) return null;
  return (
    <Segmented
      label={t('account.mode.label')}
      options={MODES.map((value) => ({ value, label: t(`account.mode.${value}`) }))}
      value={mode}
      onChange={(chosen) => (chosen === 'business' ? enterBusinessMode() : enterCustomerMode())}
    />
  );
}
