import { Platform } from 'react-native';

// Replaces only the native modules of expo-notifications, so its JavaScript still runs.
// The differences between the platforms follow its Swift and Kotlin source.

export const notificationCenter = {
  permission: 'notAsked' as 'notAsked' | 'granted' | 'denied',
  promptAnswer: 'granted' as 'granted' | 'denied',
  scheduled: new Map<string, { content: any; trigger: any }>(),
  lastResponse: null as object | null,
};

export function resetNotificationCenter() {
  Object.assign(notificationCenter, {
    permission: 'notAsked',
    promptAnswer: 'granted',
    lastResponse: null,
  });
  notificationCenter.scheduled.clear();
}

async function getPermissionsAsync() {
  const { permission } = notificationCenter;
  const initialStatus = Platform.OS === 'android' ? 'denied' : 'undetermined';
  return {
    status: permission === 'notAsked' ? initialStatus : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied' || Platform.OS === 'android',
  };
}

export const permissionsModule = {
  getPermissionsAsync,
  requestPermissionsAsync: jest.fn(() => {
    notificationCenter.permission = notificationCenter.promptAnswer;
    return getPermissionsAsync();
  }),
};

export const channelManager = { setNotificationChannelAsync: jest.fn() };

function serializeContent({ data, ...content }) {
  return Platform.OS === 'android'
    ? { ...content, dataString: JSON.stringify(data) }
    : { ...content, data };
}

function listRequests() {
  return [...notificationCenter.scheduled].map(([identifier, { content }]) => ({
    identifier,
    content: serializeContent(content),
  }));
}

export const scheduler = {
  scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) => {
    notificationCenter.scheduled.set(identifier, { content, trigger });
    return identifier;
  }),
  getAllScheduledNotificationsAsync: async () => listRequests(),
  cancelScheduledNotificationAsync: async (identifier) =>
    notificationCenter.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => notificationCenter.scheduled.clear(),
};

export const presenter = { dismissAllNotificationsAsync: jest.fn() };

export const emitterModule = {
  addListener: () => ({ remove() {} }),
  removeListeners() {},
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse() {
    notificationCenter.lastResponse = null;
  },
};

/** Delivers the first scheduled notification and taps it while the app is closed. */
export function tapNotificationWhileClosed() {
  const [request] = listRequests();
  notificationCenter.scheduled.delete(request!.identifier);
  notificationCenter.lastResponse = { notification: { request } };
}

export const listScheduledTimes = () =>
  [...notificationCenter.scheduled.values()]
    .map(({ trigger }) => new Date(trigger.timestamp).toISOString().slice(0, 16))
    .sort();
