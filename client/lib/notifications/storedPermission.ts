import type { NotificationPermission } from '@/types/reminders';
import { deviceStorage } from '../storage';

const STORAGE_KEY = 'notificationPermission';

export async function readStoredPermission(): Promise<NotificationPermission> {
  return (await deviceStorage.read<NotificationPermission>(STORAGE_KEY)) ?? 'undetermined';
}

export function storePermission(permission: NotificationPermission): Promise<void> {
  return deviceStorage.write(STORAGE_KEY, permission);
}
