import { configure as configureNetInfo } from '@react-native-community/netinfo';
import type { Services } from '@/types/services';
import { createAxiosApiClient } from './axiosApiClient';
import { createExpoReminders } from './expoReminders';
import { secureTokenStore } from './secureTokenStore';

export function createPhoneServices(apiUrl: string): Services {
  // By default NetInfo polls a Google URL on iOS. The app reads only `isConnected`.
  configureNetInfo({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityShouldRun: () => false });

  return {
    apiClient: createAxiosApiClient(apiUrl),
    tokenStore: secureTokenStore,
    reminders: createExpoReminders(),
  };
}
