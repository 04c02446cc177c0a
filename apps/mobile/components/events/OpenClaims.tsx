import type { Claim } from '@loyalty/shared/contracts/events';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { useOpenClaims } from '@/hooks/events/claims';
import { useFormat, useT } from '@/i18n';
import { ClaimSheet } from './ClaimSheet';

/** The customer's claimed slots, pinned until they are used or run out. */
export function OpenClaims(): ReactElement {
  const t = useT();
  const format = useFormat();
  const claims = useOpenClaims();
  const [shown, setShown] = useState<Claim | null>(null);
  return (
    <>
      {claims.map((claim) => (
        <Card key={claim.id} tone="event" onPress={() => setShown(claim)}>
          <Row>
            <Icon icon={Zap} tone="event" size={24} />
            <Column fill gap="xxs">
              <Text variant="label">{claim.title}</Text>
              <Text variant="caption" tone="event">
                {t('events.claim.pinned', {
                  name: claim.businessName,
                  time: format.dateTime(claim.expiresAt),
                })}
              </Text>
            </Column>
            <Icon mirrored icon={ChevronRight} tone="event" />
          </Row>
        </Card>
      ))}
      {shown && <ClaimSheet claim={shown} onClose={() => setShown(null)} />}
    </>
  );
}
