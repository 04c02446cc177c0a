import * as z from 'zod';
import { category, chosenTime, id, line, pageOf, pageQuery, timestamp } from './fields';
import { liveMessage } from './live';
import { route } from './route';

export const notificationType = z.enum(['event_live', 'event_withdrawn', 'card_spent', 'promotion']);
export type NotificationType = z.infer<typeof notificationType>;

export const notification = z.object({
  id,
  type: notificationType,
  businessId: id,
  businessName: z.string(),
  category,
  /** The title of the event or reward, or the promotion's message. */
  subject: z.string(),
  createdAt: timestamp,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notification>;

export const listNotifications = route({
  method: 'GET',
  path: '/notifications',
  summary: 'The customer’s notifications, newest first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(notification),
});

export const countUnreadNotifications = route({
  method: 'GET',
  path: '/notifications/unread',
  summary: 'How many notifications are unread',
  access: 'user',
  reply: z.object({ count: z.int() }),
});

export const markNotificationsRead = route({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark as read every notification created up to and including a time',
  access: 'user',
  body: z.object({ upTo: chosenTime }),
  status: 204,
});

export const savePushToken = route({
  method: 'PUT',
  path: '/me/push-token',
  summary: 'Store the device’s push token, or clear it with null',
  access: 'user',
  body: z.object({ pushToken: line(4096).nullable() }),
  status: 204,
});

export interface PushEvent {
  type: NotificationType;
  businessId: string;
  subject: string;
}

/** To a customer: their Notifications list has a new item. */
export const notificationAdded = liveMessage<PushEvent>('notification.added');
