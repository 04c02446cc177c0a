import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder, ReminderPermission, Reminders } from './reminders.types';

const CHANNEL = 'events';

let lastChange = Promise.resolve();

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'unavailable';
}

async function schedule(wanted: readonly Reminder[], channelName: string): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (wanted.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // iOS rejects a date that has passed.
  for (const { id, businessId, title, body, at } of wanted.filter((one) => one.at > Date.now())) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { businessId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}

export const reminders: Reminders = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  ask: async () => toPermission(await Notifications.requestPermissionsAsync()),

  replaceAll(wanted, channelName) {
    // In turn, so that an older list cannot outlive a newer one. If the phone refuses, the in-app list still fills.
    lastChange = lastChange.then(() => schedule(wanted, channelName)).catch(() => undefined);
    return lastChange;
  },

  pushToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => (typeof data === 'string' ? data : null),
      () => null,
    ),

  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const businessId = response?.notification.request.content.data?.businessId;
      if (typeof businessId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(businessId);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
