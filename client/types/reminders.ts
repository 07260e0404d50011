export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduleOptions {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  /** The screen path that a tap opens, such as `/health/<id>`. */
  link: string;
}

export interface ScheduledNotification extends ScheduleOptions {
  at: Date;
  title: string;
  body: string;
}

/** The device's local notifications. */
export interface Reminders {
  /** How many notifications to keep pending. It leaves a few spare below the system's limit. */
  capacity: number;
  /** Resolves to the id, or to null if `at` is in the past. */
  schedule(at: Date, title: string, body: string, options: ScheduleOptions): Promise<string | null>;
  cancel(id: string): Promise<void>;
  /** Removes pending and delivered notifications, and any unhandled tap. */
  clear(): Promise<void>;
  listPending(): Promise<ScheduledNotification[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (link: string) => void): () => void;
  openSettings(): void;
  /** Present where exact timing is a separate permission. Resolves when the user returns. */
  openExactAlarmSettings?(): Promise<void>;
}
