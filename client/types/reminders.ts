export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The device's local notifications. */
export interface Reminders {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
