import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { resetDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => {
  const netInfo = jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock');
  // The real configure() removes all listeners, which the library's mock omits.
  return { ...netInfo, configure: () => netInfo.addEventListener.mockClear() };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  jest.requireActual('./nativeDatePicker'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  jest.requireActual('./nativeDatePicker'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => jest.requireActual('./nativeNotifications').permissionsModule,
);
jest.mock(
  'expo-notifications/build/NotificationChannelManager',
  () => jest.requireActual('./nativeNotifications').channelManager,
);
jest.mock(
  'expo-notifications/build/NotificationScheduler',
  () => jest.requireActual('./nativeNotifications').scheduler,
);
jest.mock(
  'expo-notifications/build/NotificationPresenterModule',
  () => jest.requireActual('./nativeNotifications').presenter,
);
jest.mock(
  'expo-notifications/build/NotificationsEmitterModule',
  () => jest.requireActual('./nativeNotifications').emitterModule,
);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({ startActivity: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  ...jest.requireActual('./nativeSecureStore'),
}));

configure({ asyncUtilTimeout: 5000 });

beforeEach(resetDevice);
