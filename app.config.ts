import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.trotwell.app';
const BRAND_GREEN = '#17402F';

const config: ExpoConfig = {
  name: 'Trotwell',
  slug: 'trotwell',
  scheme: 'trotwell',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_GREEN },
  },
  web: { favicon: './assets/favicon.png', themeColor: BRAND_GREEN },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_GREEN }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_GREEN },
    ],
  ],
};

export default config;
