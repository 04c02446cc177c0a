import type { Notification, NotificationType } from '@loyalty/shared/contracts/notifications';
import { MINUTE_MS } from '@loyalty/shared/rules/time';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/feedback/QueryState';
import {
  Badge,
  Card,
  Column,
  EmptyState,
  IconTile,
  Notice,
  PagedList,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useInbox } from '@/hooks/notifications/inbox';
import { askForReminders, useReminderPermission } from '@/hooks/notifications/reminders';
import { useFormat, useT } from '@/i18n';
import type { Tone } from '@/theme';

const LOOKS: Record<NotificationType, { icon: typeof Zap; tone: Tone }> = {
  event_live: { icon: Zap, tone: 'event' },
  event_withdrawn: { icon: CalendarX, tone: 'neutral' },
  card_spent: { icon: CreditCard, tone: 'ready' },
  promotion: { icon: Megaphone, tone: 'primary' },
};

export function Inbox(): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useServerNow(MINUTE_MS);
  const { list, isNew } = useInbox();
  const askable = useReminderPermission() === 'askable';

  function renderItem(item: Notification): ReactElement {
    return (
      <Card onPress={() => router.push(`/business/${item.businessId}`)}>
        <Row>
          <IconTile {...LOOKS[item.type]} size={44} />
          <Column fill gap="xxs">
            <Text variant="label">{item.businessName}</Text>
            <Text>{t(`notifications.says.${item.type}`, { subject: item.subject })}</Text>
            <Text variant="caption" tone="muted">
              {format.ago(item.createdAt, now)}
            </Text>
          </Column>
          {isNew(item) && <Badge label={t('notifications.new')} />}
        </Row>
      </Card>
    );
  }

  return (
    <Screen scroll={false} title={t('account.tabs.notifications')}>
      <PagedList
        items={list.data ?? []}
        keyOf={(item) => item.id}
        renderItem={renderItem}
        paging={list}
        header={
          askable ? (
            <Notice
              tone="info"
              message={t('notifications.offer')}
              action={{ label: t('notifications.allow'), onPress: askForReminders }}
            />
          ) : undefined
        }
        empty={
          <QueryState query={list}>
            {() => (
              <EmptyState
                icon={Bell}
                title={t('notifications.empty')}
                hint={t('notifications.emptyHint')}
                action={{ label: t('notifications.discover'), onPress: () => router.navigate('/discover') }}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}
