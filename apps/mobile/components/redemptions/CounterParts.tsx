import type { OpenCode } from '@loyalty/shared/contracts/counter';
import Ticket from 'lucide-react-native/icons/ticket';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button, Card, Column, Icon, Notice, Row, Text } from '@/components/ui';
import type { HandOver } from '@/hooks/redemptions/hand-over';
import { useT } from '@/i18n';
import type { ApiError } from '@/services/api/api-error';

export function OpenCodeRow({ open, handOver }: { open: OpenCode; handOver: HandOver }): ReactElement {
  const t = useT();
  const price =
    open.kind === 'claim' ? t('rewards.counter.claim') : t('common.pts', { count: open.costPoints });
  return (
    <Card tone="ready">
      <Row>
        <Icon icon={Ticket} tone="ready" size={24} />
        <Column fill gap="xxs">
          <Text variant="label">{open.title}</Text>
          <Text variant="caption">{`${open.code} · ${price}`}</Text>
        </Column>
        <Button
          small
          variant="ready"
          label={t('common.confirm')}
          aria-label={t('rewards.counter.confirmNamed', { title: open.title })}
          loading={handOver.isPending && handOver.variables.id === open.id}
          onPress={() => handOver.mutate(open)}
        />
      </Row>
    </Card>
  );
}

export function CounterFailure({ error, onRetry }: { error: ApiError; onRetry: () => void }): ReactElement {
  const t = useT();
  const action = error.transient ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return error.unreachable ? (
    <Notice tone="warn" icon={WifiOff} message={t('rewards.counter.needsConnection')} action={action} />
  ) : (
    <Notice tone="error" message={error.message} action={action} />
  );
}

/** How the last confirmation went. It outlives the code's row, which a refetch may remove. */
export function HandOverOutcome({ handOver }: { handOver: HandOver }): ReactElement | null {
  const t = useT();
  if (handOver.isError)
    return <CounterFailure error={handOver.error} onRetry={() => handOver.mutate(handOver.variables)} />;
  if (!handOver.isSuccess) return null;
  return (
    <Notice
      tone="success"
      title={t('rewards.counter.handOver', { title: handOver.variables.title })}
      message={t('rewards.counter.confirmed')}
    />
  );
}
