import * as Notifications from 'expo-notifications';
import { readStoredPermission } from '@/lib/notifications/storedPermission';
import type { NotificationPermission } from '@/types/reminders';

function isAllowed({ granted, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

export async function getPermission(): Promise<NotificationPermission> {
  const status = await Notifications.getPermissionsAsync();
  if (isAllowed(status)) return 'granted';
  if (status.status === Notifications.PermissionStatus.UNDETERMINED) return 'undetermined';
  // Android 13 reports "denied" before it has ever asked.
  const hasAsked = (await readStoredPermission()) !== 'undetermined';
  return status.canAskAgain && !hasAsked ? 'undetermined' : 'denied';
}

export async function promptForPermission(): Promise<NotificationPermission> {
  return isAllowed(await Notifications.requestPermissionsAsync()) ? 'granted' : 'denied';
}
