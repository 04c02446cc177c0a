import { listUpcomingEvents } from '@loyalty/shared/contracts/events';
import { toMillis } from '@loyalty/shared/rules/time';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useApiAll } from '@/hooks/api/queries';
import { useT } from '@/i18n';
import { onForegroundChange } from '@/services/device/foreground';
import { reminders } from '@/services/device/reminders';
import type { ReminderPermission } from '@/services/device/reminders.types';
import { pushGateway } from '@/services/push/push-gateway';

export const useReminderPermission = create<ReminderPermission>(() => 'unavailable');

function adopt(answer: Promise<ReminderPermission>): void {
  void answer
    .catch(() => 'unavailable' as const)
    .then((permission) => useReminderPermission.setState(permission, true));
}

export function askForReminders(): void {
  adopt(reminders.ask());
}

/** Has the phone announce the upcoming events that it knows of, since no push reaches a closed app. */
export function useEventReminders(): void {
  const t = useT();
  const granted = useReminderPermission() === 'granted';
  const { data: upcoming } = useApiAll(listUpcomingEvents, {}, { enabled: granted });

  useEffect(() => {
    const readPermission = (): void => adopt(reminders.permission());
    readPermission();
    const stops = [
      onForegroundChange(readPermission),
      reminders.onOpened((businessId) => router.push(`/business/${businessId}`)),
      // The next person to sign in must not hear of this one's shops.
      () => void reminders.replaceAll([], ''),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (!granted) return;
    // A failure costs nothing: the token is sent again at the next start.
    void reminders
      .pushToken()
      .then((token) => (token ? pushGateway.register(token) : undefined))
      .catch(() => undefined);
  }, [granted]);

  useEffect(() => {
    if (!granted || !upcoming) return;
    const wanted = upcoming.map(({ id, businessId, businessName, title, startsAt }) => ({
      id,
      businessId,
      title: businessName,
      body: t('notifications.says.event_live', { subject: title }),
      at: toMillis(startsAt),
    }));
    void reminders.replaceAll(wanted, t('events.title'));
  }, [granted, upcoming, t]);
}
