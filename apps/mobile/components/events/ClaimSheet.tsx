import type { Claim } from '@loyalty/shared/contracts/events';
import { SECOND_MS, toMillis } from '@loyalty/shared/rules/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { CodeTicket } from '@/components/redemptions/CodeTicket';
import { Button, EmptyState, Sheet, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useCurrentClaim } from '@/hooks/events/claims';
import { useFormat, useT } from '@/i18n';

export function ClaimSheet({ claim: opened, onClose }: { claim: Claim; onClose: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const claim = useCurrentClaim(opened);
  const now = useServerNow(SECOND_MS);
  const open = claim.status === 'claimed' && now < toMillis(claim.expiresAt);
  return (
    <Sheet
      visible
      title={claim.title}
      onClose={onClose}
      footer={<Button variant="soft" label={t('common.done')} onPress={onClose} />}
    >
      {open && (
        <>
          <CodeTicket code={claim.code} expiresAt={claim.expiresAt} />
          <Text variant="label" align="center">
            {t('events.claim.show', { name: claim.businessName })}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {t('events.claim.terms', { time: format.dateTime(claim.expiresAt) })}
          </Text>
        </>
      )}
      {claim.status === 'fulfilled' && (
        <EmptyState icon={CircleCheck} tone="ready" title={t('events.claim.enjoy')} />
      )}
      {!open && claim.status !== 'fulfilled' && (
        <EmptyState icon={TimerOff} tone="neutral" title={t('events.claim.closed')} />
      )}
    </Sheet>
  );
}
