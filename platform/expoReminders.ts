import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { readStoredPermission } from '@/lib/notifications/storedPermission';
import type { NotificationPermission, Reminders } from '@/types/reminders';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function isAllowed({ granted, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

async function getPermission(): Promise<NotificationPermission> {
  const status = await Notifications.getPermissionsAsync();
  if (isAllowed(status)) return 'granted';
  if (status.status === Notifications.PermissionStatus.UNDETERMINED) return 'undetermined';
  // Android 13 reports "denied" before it has ever asked.
  const hasAsked = (await readStoredPermission()) !== 'undetermined';
  return status.canAskAgain && !hasAsked ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows no prompt until a channel exists.
  await createAndroidChannel();
  return isAllowed(await Notifications.requestPermissionsAsync()) ? 'granted' : 'denied';
}

export function createExpoReminders(): Reminders {
  return { permission: getPermission, requestPermission };
}
