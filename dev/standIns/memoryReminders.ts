import type { NotificationPermission, Reminders } from '@/types/reminders';

export class MemoryReminders implements Reminders {
  currentPermission: NotificationPermission = 'undetermined';

  async permission(): Promise<NotificationPermission> {
    return this.currentPermission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.currentPermission === 'undetermined') this.currentPermission = 'granted';
    return this.currentPermission;
  }
}
