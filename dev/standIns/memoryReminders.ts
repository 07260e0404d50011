import type {
  NotificationPermission,
  Reminders,
  ScheduledNotification,
  ScheduleOptions,
} from '@/types/reminders';

/** Keeps notifications in memory, with the capacity of iOS. */
export class MemoryReminders implements Reminders {
  readonly capacity = 60;
  private readonly pending = new Map<string, ScheduledNotification>();
  private readonly tapListeners = new Set<(link: string) => void>();

  constructor(private currentPermission: NotificationPermission) {}

  async schedule(
    at: Date,
    title: string,
    body: string,
    options: ScheduleOptions,
  ): Promise<string | null> {
    if (at <= new Date()) return null;
    this.pending.set(options.id, { ...options, at, title, body });
    return options.id;
  }

  async cancel(id: string): Promise<void> {
    this.pending.delete(id);
  }

  async clear(): Promise<void> {
    this.pending.clear();
  }

  async listPending(): Promise<ScheduledNotification[]> {
    return [...this.pending.values()];
  }

  async permission(): Promise<NotificationPermission> {
    return this.currentPermission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.currentPermission === 'undetermined') this.setPermission('granted');
    return this.currentPermission;
  }

  subscribeToTaps(listener: (link: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  /** Stands in for a visit to system settings that toggles the permission. */
  openSettings(): void {
    this.setPermission(this.currentPermission === 'granted' ? 'denied' : 'granted');
  }

  setPermission(permission: NotificationPermission): void {
    this.currentPermission = permission;
  }

  /** Removes and returns the notifications whose time has come. */
  deliverDue(): ScheduledNotification[] {
    const due = [...this.pending.values()].filter(({ at }) => at <= new Date());
    for (const { id } of due) this.pending.delete(id);
    return due;
  }

  emitTap(link: string): void {
    for (const listener of this.tapListeners) listener(link);
  }
}
