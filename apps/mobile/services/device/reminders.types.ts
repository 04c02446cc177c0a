export interface Reminder {
  id: string;
  businessId: string;
  title: string;
  body: string;
  at: number;
}

/** `askable` means that the system would still show its prompt. */
export type ReminderPermission = 'granted' | 'askable' | 'unavailable';

/** Notifications that the phone shows by itself, also while the app is closed. */
export interface Reminders {
  permission(): Promise<ReminderPermission>;
  ask(): Promise<ReminderPermission>;
  /** Makes these the only scheduled ones. It never fails. */
  replaceAll(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Null where the build has no push service. */
  pushToken(): Promise<string | null>;
  /** Also reports the tap that started the app. Returns the way to stop. */
  onOpened(listener: (businessId: string) => void): () => void;
}
