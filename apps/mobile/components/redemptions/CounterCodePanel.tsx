import type { ReactElement } from 'react';
import { Button, Column, Row, SkeletonList, Text, TierBadge } from '@/components/ui';
import { useCodeLookup, useHandOver } from '@/hooks/redemptions/hand-over';
import { useT } from '@/i18n';
import { CounterFailure, HandOverOutcome, OpenCodeRow } from './CounterParts';

interface CounterCodePanelProps {
  branchId: string;
  code: string;
  onDone: () => void;
}

/** A scanned or typed redemption or claim code: what to hand over, and one tap to confirm. */
export function CounterCodePanel(props: CounterCodePanelProps): ReactElement {
  return <CodePanel key={props.code} {...props} />;
}

function CodePanel({ branchId, code, onDone }: CounterCodePanelProps): ReactElement {
  const t = useT();
  const { data: found, error, refetch } = useCodeLookup(branchId, code);
  const handOver = useHandOver(branchId);
  // Once Confirm is tapped its answer rules: a second lookup would call our own confirmation "already used".
  const lookupError = handOver.isIdle ? error : null;
  const confirmable = handOver.isPending || (handOver.isIdle && !error);

  return (
    <Column>
      {found && (
        <Row gap="sm" wrap>
          <Text level={2} variant="title">
            {found.customer.displayName}
          </Text>
          <TierBadge tier={found.customer.tier} />
        </Row>
      )}
      {!found && !error && <SkeletonList rows={1} />}
      {found && confirmable && <OpenCodeRow open={found} handOver={handOver} />}
      {lookupError && <CounterFailure error={lookupError} onRetry={() => void refetch()} />}
      <HandOverOutcome handOver={handOver} />
      <Button
        variant={handOver.isSuccess ? 'primary' : 'soft'}
        label={t(handOver.isSuccess ? 'common.done' : 'common.close')}
        onPress={onDone}
      />
    </Column>
  );
}
