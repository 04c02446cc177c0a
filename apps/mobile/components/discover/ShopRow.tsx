import type { ListedBusiness } from '@loyalty/shared/contracts/discovery';
import { MINUTE_MS } from '@loyalty/shared/rules/time';
import type { ReactElement } from 'react';
import { Badge, CATEGORY_ICONS, ListRow, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useFormat, useT } from '@/i18n';

function EventLine({ event }: { event: NonNullable<ListedBusiness['event']> }): ReactElement | null {
  const t = useT();
  const minutes = Math.ceil((Date.parse(event.endsAt) - useServerNow(MINUTE_MS)) / MINUTE_MS);
  if (minutes <= 0) return null;
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  const parts = [
    event.title,
    event.slotsLeft !== null && t('discover.slotsLeft', { count: event.slotsLeft }),
    days > 1
      ? t('discover.endsInDays', { days })
      : hours > 1
        ? t('discover.endsInHours', { hours })
        : t('discover.endsInMinutes', { minutes }),
  ];
  return (
    <Text variant="caption" weight="semibold" tone="event">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

interface ShopRowProps {
  shop: ListedBusiness;
  divided: boolean;
  onPress: () => void;
}

export function ShopRow({ shop, divided, onPress }: ShopRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { name, category, distanceMeters, rating, points, event } = shop;
  const facts = [
    distanceMeters !== null && format.distance(distanceMeters),
    t(`common.categories.${category}`),
    rating && `★ ${format.number(Math.round(rating.average * 10) / 10)} (${format.number(rating.count)})`,
  ];
  return (
    <ListRow
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      icon={CATEGORY_ICONS[category]}
      tone={event ? 'event' : 'primary'}
      trailing={points ? <Badge label={t('common.pts', { count: points })} /> : undefined}
      divided={divided}
      onPress={onPress}
    >
      {event && <EventLine event={event} />}
    </ListRow>
  );
}
