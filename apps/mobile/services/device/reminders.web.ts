import type { Reminders } from './reminders.types';

/** A browser cannot schedule a notification for after its tab is closed. */
export const reminders: Reminders = {
  permission: () => Promise.resolve('unavailable'),
  ask: () => Promise.resolve('unavailable'),
  replaceAll: () => Promise.resolve(),
  pushToken: () => Promise.resolve(null),
  onOpened: () => () => undefined,
};
