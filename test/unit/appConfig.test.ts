import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { hasFirebaseFiles } from '../../firebase.config';

async function runExpoTool(binName: string, args: string[], environment = {}) {
  const binPath = require.resolve(`expo/bin/${binName}`);
  const env = { ...process.env, EXPO_OFFLINE: '1', ...environment };
  const { stdout } = await promisify(execFile)(process.execPath, [binPath, ...args, '--json'], {
    env,
  });
  return JSON.parse(stdout);
}

let config;

beforeAll(async () => {
  config = await runExpoTool('cli', ['config', '--type', 'introspect']);
});

const getAndroidManifest = () => config._internal.modResults.android.manifest.manifest;

test('the identifiers and the URL scheme are set', () => {
  expect(config).toMatchObject({
    scheme: 'trotwell',
    ios: { bundleIdentifier: 'com.trotwell.app' },
    android: { package: 'com.trotwell.app' },
  });
});

test('the icon, adaptive icon, splash, notification icon and favicon exist', () => {
  const assetPaths = [...new Set(JSON.stringify(config).match(/\.\/assets\/[\w.-]+/g))];

  expect(assetPaths.filter((path) => existsSync(path))).toHaveLength(5);
});

test('iOS asks only for the camera and the photo library, with specific reasons', () => {
  const usageEntries = Object.entries(config.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('horse’s profile photo'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('horse’s profile photo'),
  });
});

test('iOS has no push entitlement', () => {
  expect(config._internal.modResults.ios.entitlements).toEqual({});
});

test('Android declares only the permissions that the app uses', () => {
  const permissions = getAndroidManifest()
    ['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  // The image picker needs WRITE_EXTERNAL_STORAGE for the camera on Android 9 and earlier.
  expect(permissions.sort()).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android does not register for push', () => {
  expect(getAndroidManifest().application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

test.each(['ios', 'android'])(
  'on %s, Firebase is linked only if its files exist',
  async (platform) => {
    const { dependencies } = await runExpoTool('autolinking', [
      'react-native-config',
      '--platform',
      platform,
    ]);

    expect(dependencies).toHaveProperty('react-native-svg');
    expect('@react-native-firebase/app' in dependencies).toBe(hasFirebaseFiles);
  },
);

test('a build refuses an API address that is not HTTPS', async () => {
  const build = runExpoTool('cli', ['config'], { EXPO_PUBLIC_API_URL: 'http://trotwell.example' });

  await expect(build).rejects.toMatchObject({ code: 1 });
});
