import type { Claim, EventSummary } from '@loyalty/shared/contracts/events';
import { eventStatus } from '@loyalty/shared/rules/events';
import { meetsTier } from '@loyalty/shared/rules/tiers';
import { SECOND_MS } from '@loyalty/shared/rules/time';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { messageOf } from '@/components/feedback/messageOf';
import { Badge, Button, showToast, TierBadge } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useClaimEvent } from '@/hooks/events/claims';
import { useT } from '@/i18n';
import { useMe } from '@/stores/session';
import { ClaimSheet } from './ClaimSheet';
import { EventCard } from './EventCard';

/** A business's live and upcoming events. Each starts and ends by the clock, with no refetch. */
export function BusinessEvents({ events }: { events: readonly EventSummary[] }): ReactElement {
  const t = useT();
  const { tier } = useMe();
  const now = useServerNow(SECOND_MS);
  const [shown, setShown] = useState<Claim | null>(null);
  const claiming = useClaimEvent((error) => showToast(messageOf(error, t), { tone: 'error' }));

  function actionFor(event: EventSummary): ReactElement | null {
    const { myClaim } = event;
    if (myClaim?.status === 'fulfilled')
      return <Badge tone="ready" icon={Check} label={t('events.claim.used')} />;
    if (myClaim)
      return (
        <Button small variant="ready" label={t('events.claim.showCode')} onPress={() => setShown(myClaim)} />
      );
    if (!meetsTier(tier, event.minTier)) return <TierBadge tier={event.minTier} show="only" />;
    if (eventStatus(event, now) !== 'live') return null;
    return (
      <Button
        small
        label={t('events.claim.action')}
        aria-label={t('events.claim.actionFor', { title: event.title })}
        loading={claiming.isPending && claiming.variables.params.eventId === event.id}
        onPress={() =>
          claiming.mutate({ params: { eventId: event.id } }, { onSuccess: (claim) => setShown(claim) })
        }
      />
    );
  }

  return (
    <>
      {events
        .filter((event) => eventStatus(event, now) !== 'ended')
        .map((event) => (
          <EventCard key={event.id} event={event} now={now} action={actionFor(event)} />
        ))}
      {shown && <ClaimSheet claim={shown} onClose={() => setShown(null)} />}
    </>
  );
}
