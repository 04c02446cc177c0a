import * as Notifications from 'expo-notifications';
import { reminders } from '@/services/device/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const phone = jest.mocked(Notifications);
const upcoming = {
  id: 'event',
  businessId: 'shop',
  title: 'Linden',
  body: 'Cold brew',
  at: Date.UTC(2199, 0),
};

beforeEach(() => jest.clearAllMocks());

test('only events still to come are scheduled, in place of the earlier list', async () => {
  phone.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
  await reminders.replaceAll([upcoming, { ...upcoming, id: 'begun', at: 0 }], 'Events');
  expect(phone.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(phone.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'event', trigger: { date: upcoming.at } }],
  ]);
});

test('with permission denied nothing is scheduled, and nothing fails', async () => {
  phone.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false } as never);
  phone.getDevicePushTokenAsync.mockRejectedValue(new Error('No push service'));
  await reminders.replaceAll([upcoming], 'Events');
  expect(phone.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect([await reminders.permission(), await reminders.pushToken()]).toEqual(['unavailable', null]);
});

test('the tap that started the app opens its business', () => {
  phone.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { businessId: 'shop' } } } },
  } as never);
  const open = jest.fn();
  reminders.onOpened(open)();
  expect(open.mock.calls).toEqual([['shop']]);
  expect(phone.clearLastNotificationResponse).toHaveBeenCalled();
});
