import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Reminders, ScheduledNotification, ScheduleOptions } from '@/types/reminders';
import { getPermission, promptForPermission } from './notificationPermission';

const CHANNEL_ID = 'reminders';
// iOS keeps 64 pending notifications, and Android throws at 500 alarms.
const CAPACITY = Platform.OS === 'ios' ? 60 : 400;
// iOS truncates the time to whole seconds, and throws if the result is not in the future.
const MIN_LEAD_TIME_MS = 1000;

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  // Expo Go can refuse to create it. Notifications then use the library's default channel.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(() => null);
}

async function scheduleNotification(
  at: Date,
  title: string,
  body: string,
  { id, link }: ScheduleOptions,
): Promise<string | null> {
  if (at.getTime() - Date.now() < MIN_LEAD_TIME_MS) return null;
  await createAndroidChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reads a date trigger back as an interval, so `data` keeps the time.
    content: { title, body, sound: true, data: { link, at: at.toISOString() } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
    },
  });
}

async function listPending(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    at: new Date(String(content.data?.at)),
    title: content.title ?? '',
    body: content.body ?? '',
    link: String(content.data?.link),
  }));
}

async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}

function subscribeToTaps(listener: (link: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const link = response?.notification.request.content.data?.link;
    if (typeof link !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(link);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}

export function createExpoReminders(): Reminders {
  // Nothing shows in the foreground without a handler, and Android shows no pop-up without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmPermission = Platform.OS === 'android' && Platform.Version >= 31;

  return {
    capacity: CAPACITY,
    schedule: scheduleNotification,
    cancel: Notifications.cancelScheduledNotificationAsync,
    clear: clearNotifications,
    listPending,
    permission: getPermission,
    // Android 13 shows no prompt until a channel exists.
    requestPermission: () => createAndroidChannel().then(promptForPermission),
    subscribeToTaps,
    openSettings: () => void Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmPermission ? openExactAlarmSettings : undefined,
  };
}
