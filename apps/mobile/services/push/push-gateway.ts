import { notificationAdded, savePushToken, type PushEvent } from '@loyalty/shared/contracts/notifications';
import { api } from '@/services/api/api';
import { live } from '@/services/live/live';

export interface PushGateway {
  /** Stores the device's push token with the account. */
  register(token: string): Promise<void>;
  /** Returns the way to stop. */
  onEvent(handler: (event: PushEvent) => void): () => void;
}

/** With no vendor, events travel over the app's own live connection, so they reach only an open app. */
export const pushGateway: PushGateway = {
  register: (pushToken) => api(savePushToken, { body: { pushToken } }),
  onEvent: (handler) => live.on(notificationAdded, handler),
};
