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
