import type { NotificationPermission } from '@/types/reminders';
import { MemoryReminders } from './memoryReminders';

const PERMISSION_KEY = 'dev.notificationPermission';

/** Keeps the permission across reloads, as an operating system does. */
export class BrowserReminders extends MemoryReminders {
  constructor() {
    super((localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission);
  }

  override setPermission(permission: NotificationPermission): void {
    super.setPermission(permission);
    localStorage.setItem(PERMISSION_KEY, permission);
    // On a phone, a change of permission is followed by a return to the app.
    window.dispatchEvent(new Event('visibilitychange'));
  }
}
