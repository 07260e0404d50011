import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';
import { firebaseFiles, hasFirebaseFiles } from './firebase.config';

const APP_ID = 'com.trotwell.app';
const BRAND_GREEN = '#17402F';

// Fails the build. The web app needs no URL, so a missing one fails in the phone entry instead.
if (process.env.EXPO_PUBLIC_API_URL?.startsWith('https://') === false) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL.');
}

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** expo-notifications sets up remote push on both platforms. All of our notifications are local. */
function disablePush(config: ExpoConfig): ExpoConfig {
  const configWithoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(configWithoutEntitlement, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });
}

export default disablePush({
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
    googleServicesFile: hasFirebaseFiles ? firebaseFiles.ios : undefined,
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_GREEN },
    googleServicesFile: hasFirebaseFiles ? firebaseFiles.android : undefined,
  },
  web: { favicon: './assets/favicon.png', themeColor: BRAND_GREEN },
  experiments: { baseUrl: '/app' },
  extra: { hasFirebaseFiles },
  plugins: [
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_GREEN },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Trotwell uses the camera to take your horse’s profile photo.',
        photosPermission: 'Trotwell uses the photo you choose as your horse’s profile photo.',
        microphonePermission: false,
      },
    ],
    ...(hasFirebaseFiles ? FIREBASE_PLUGINS : []),
  ],
});
