import type { RewardEvent } from '@loyalty/shared/contracts/events';
import { eventStatus, slotsLeft } from '@loyalty/shared/rules/events';
import { HOUR_MS, toMillis } from '@loyalty/shared/rules/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import { Badge, Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useFormat, useT } from '@/i18n';

/** Within this, a time needs no date beside it. */
const SOON_MS = 12 * HOUR_MS;

interface EventCardProps {
  event: RewardEvent;
  now: number;
  /** The device's unless given. */
  timeZone?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function EventCard({ event, now, timeZone, action, children }: EventCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const status = eventStatus(event, now);
  const live = status === 'live';
  const left = slotsLeft(event);
  const turnsAt = status === 'scheduled' ? event.startsAt : event.endsAt;
  const time = (Math.abs(toMillis(turnsAt) - now) < SOON_MS ? format.time : format.dateTime)(
    turnsAt,
    timeZone,
  );
  const slots =
    left === null ? t('events.unlimited') : t('events.slotsLeft', { left, count: left + event.slotsClaimed });
  return (
    <Card tone={live ? 'event' : undefined} testID="event-card">
      <Column gap="sm">
        <Row wrap justify="space-between">
          <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 175 }}>
            <Badge
              tone={live ? 'live' : 'neutral'}
              icon={live ? Zap : CalendarClock}
              label={t(`events.status.${status}`, { time })}
            />
            <Text variant="heading">{event.title}</Text>
            {event.rewardTitle !== null && <Text variant="caption">{event.rewardTitle}</Text>}
          </Column>
          {action}
        </Row>
        {live && event.slotCap !== null && (
          <ProgressBar tone="event" value={event.slotsClaimed / event.slotCap} label={slots} />
        )}
        {status !== 'ended' && (
          <Text variant="caption" weight="semibold" tone={live ? 'event' : 'muted'} tabular>
            {slots}
          </Text>
        )}
        {children}
      </Column>
    </Card>
  );
}
