import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  type Notification,
} from '@loyalty/shared/contracts/notifications';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApiMutation } from '@/hooks/api/mutations';
import { useApiPages, useApiQuery, type PagesResult } from '@/hooks/api/queries';
import { pushGateway } from '@/services/push/push-gateway';
import { invalidate } from '@/services/query/query-client';

export function useUnreadCount(): number | undefined {
  return useApiQuery(countUnreadNotifications).data?.count;
}

export function useInboxSync(): void {
  useEffect(
    () =>
      pushGateway.onEvent(() => {
        void invalidate(listNotifications);
        void invalidate(countUnreadNotifications);
      }),
    [],
  );
}

/** Seeing the list reads it. Rows keep their "new" mark until the customer has left the tab. */
export function useInbox(): { list: PagesResult<Notification>; isNew: (item: Notification) => boolean } {
  const list = useApiPages(listNotifications, {});
  const focused = useIsFocused();
  const { mutate } = useApiMutation(markNotificationsRead, {
    invalidates: [countUnreadNotifications, listNotifications],
  });
  const [seenUnread, setSeenUnread] = useState<string[]>([]);
  const unread = (list.data ?? []).filter((item) => !item.read);
  const arrived = unread.map((item) => item.id).filter((id) => !seenUnread.includes(id));
  if (focused && arrived.length > 0) setSeenUnread([...seenUnread, ...arrived]);
  if (!focused && seenUnread.length > 0) setSeenUnread([]);

  const upTo = unread[0]?.createdAt;
  useEffect(() => {
    if (focused && upTo) mutate({ body: { upTo } });
  }, [focused, upTo, mutate]);

  return { list, isNew: (item) => !item.read || seenUnread.includes(item.id) };
}
