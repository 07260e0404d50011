import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { setTimeZone } from '../../support/timeZones';
import { resetNotificationCenter } from './nativeNotifications';
import { keychain } from './nativeSecureStore';

/** Every screen test starts on a new phone in London, at 10:00 on Friday 8 January 2027. */
export async function resetDevice() {
  setTimeZone('Europe/London');
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00Z') });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  onlineManager.setOnline(true);

  resetNotificationCenter();
  keychain.clear();
  await AsyncStorage.clear();
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends the app to the background, optionally sets the clock, and brings the app back. */
export async function resumeApp(now?: string) {
  const emitAppState = (state) => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') act(() => listener(state));
    }
  };
  emitAppState('background');
  if (now) jest.setSystemTime(new Date(now));
  emitAppState('active');
  await advanceTime(100);
}

export async function reportConnectivity(isConnected: boolean) {
  const [listener] = jest.mocked(addNetworkListener).mock.lastCall!;
  act(() => listener({ isConnected } as any));
  await advanceTime(100);
}

/** Returns everything that the app has stored, as one string. */
export async function dumpStorage() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([...entries, ...keychain]);
}
