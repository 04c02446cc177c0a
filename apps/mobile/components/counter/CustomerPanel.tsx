import type { CardReference } from '@loyalty/shared/rules/codes';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import { CounterOffers } from '@/components/redemptions/CounterOffers';
import { Badge, Button, Column, IconButton, Row, Text, TierBadge } from '@/components/ui';
import { useCardHolder } from '@/hooks/counter/queries';
import { useFormat, useT } from '@/i18n';
import { useWorkplace } from '@/stores/mode';
import type { KnownCustomer } from '@/stores/recent-customers';

interface CustomerPanelProps {
  branchId: string;
  card: CardReference;
  onClose(): void;
  /** The award buttons, which do not wait for the lookup. */
  children(customer: KnownCustomer['customer'] | undefined): ReactNode;
}

export function CustomerPanel({ branchId, card, onClose, children }: CustomerPanelProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { isOwner } = useWorkplace();
  const { lookup, known, refusal, checking, refresh } = useCardHolder(branchId, card);
  const close = <IconButton icon={X} label={t('counter.nextCustomer')} onPress={onClose} />;

  if (refusal) {
    return (
      <Row gap="xs" align="flex-start">
        <Column fill>
          <RequestError error={refusal} />
        </Column>
        {close}
      </Row>
    );
  }
  const unknownHint = t(checking ? 'counter.checking' : 'counter.unverifiedHint');
  const visits = t('common.visits', { count: known?.balance.visits ?? 0 });
  const knownHint = lookup || checking ? visits : t('counter.remembered', { visits });
  return (
    <Column testID="counter-customer">
      <Row gap="xs" aria-live="polite">
        <Column fill gap="xxs">
          <Row gap="sm" wrap>
            <Text level={2} variant="subtitle" style={{ flexShrink: 1 }}>
              {known?.customer.displayName ?? t('counter.customer')}
            </Text>
            {known ? (
              <TierBadge tier={known.customer.tier} />
            ) : (
              <Badge tone="neutral" label={t('counter.unverified')} />
            )}
          </Row>
          <Text variant="caption" tone="muted">
            {known ? knownHint : unknownHint}
          </Text>
        </Column>
        {known && (
          <Text variant="title" tone="primary" tabular>
            {format.number(known.balance.points)}{' '}
            <Text variant="caption" tone="muted">
              {t('common.ptsUnit', { count: known.balance.points })}
            </Text>
          </Text>
        )}
        {close}
      </Row>
      {children(known?.customer)}
      {/* Below the brackets, so that a late lookup never moves them under the cashier's thumb. */}
      {lookup && <CounterOffers branchId={branchId} card={card} lookup={lookup} onChanged={refresh} />}
      {isOwner && known && (
        <Button
          small
          variant="ghost"
          icon={History}
          label={t('counter.openCustomer')}
          onPress={() => router.push(`/manage/customers/${known.customer.id}`)}
        />
      )}
    </Column>
  );
}
