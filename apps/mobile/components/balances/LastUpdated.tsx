import { MINUTE_MS } from '@loyalty/shared/rules/time';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useFormat, useT } from '@/i18n';

export function LastUpdated({ at }: { at: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useServerNow(MINUTE_MS);
  return (
    <Text variant="caption" tone="muted">
      {t('balances.updated', { when: format.ago(at, now) })}
    </Text>
  );
}
