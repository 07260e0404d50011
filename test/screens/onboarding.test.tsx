import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { readStoredPermission } from '@/lib/notifications/storedPermission';
import { signUpUser, type TestUser } from '../support/testUser';
import { api, launchApp, restartApp, submitSignIn } from './support/app';
import { fillField, pressButton } from './support/interactions';
import {
  channelManager,
  notificationCenter,
  permissionsModule,
} from './support/nativeNotifications';

let newUser: TestUser;

beforeEach(async () => {
  newUser = await signUpUser(api.transport);
  await launchApp();
  await submitSignIn(newUser.credentials);
});

test('step 1 corrects the e-mail and reads the phone in the device’s region', async () => {
  await fillField('E-mail', 'Fixed@Example.com ');
  await fillField('Phone', '020 7946 0958');

  await pressButton('Next');

  expect((await newUser.get('/me')).body).toMatchObject({
    email: 'fixed@example.com',
    phone: '+442079460958',
  });
});

test('closing the app midway brings onboarding back with what was saved', async () => {
  await fillField('Yard name', 'Oak Yard');
  await pressButton('Next');

  await restartApp();

  expect(await screen.findByLabelText('Yard name')).toHaveDisplayValue('Oak Yard');
});

test.each(['granted', 'denied'] as const)(
  'the answer "%s" is kept on the device',
  async (answer) => {
    notificationCenter.promptAnswer = answer;
    await pressButton('Next');

    await pressButton('Allow notifications');

    expect(await readStoredPermission()).toBe(answer);
  },
);

test('a notification channel exists before the prompt, on Android only', async () => {
  await pressButton('Next');
  channelManager.setNotificationChannelAsync.mockClear();

  await pressButton('Allow notifications');

  const [channelCallIndex = Infinity] =
    channelManager.setNotificationChannelAsync.mock.invocationCallOrder;
  const promptCallIndex =
    permissionsModule.requestPermissionsAsync.mock.invocationCallOrder.at(-1)!;
  expect(channelCallIndex < promptCallIndex).toBe(Platform.OS === 'android');
});

test('"Not now" shows no system prompt', async () => {
  await pressButton('Next');

  await pressButton('Not now');

  expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
  expect(notificationCenter.permission).toBe('notAsked');
});

test('step 3 can be retried after its response was lost', async () => {
  await pressButton('Next');
  await pressButton('Not now');
  api.failWith('lostResponse', ({ method }) => method === 'PATCH');
  await pressButton('Add my horse');
  api.clearFault();

  await pressButton('Add my horse');

  expect(await screen.findByLabelText('Breed')).toBeOnTheScreen();
});
