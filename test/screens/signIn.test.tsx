import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { signUpOnboardedUser } from '../support/testUser';
import {
  api,
  closeApp,
  launchApp,
  launchSignedIn,
  restartApp,
  signOut,
  submitSignIn,
  user,
} from './support/app';
import { advanceTime, dumpStorage } from './support/device';
import { fillField, openTab, pressButton } from './support/interactions';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain } from './support/nativeSecureStore';

test.each([
  ['a wrong password', () => {}, /isn’t right/],
  ['no network', () => api.failWith('offline'), /offline/],
  [
    'too many tries',
    () => api.stubRoute('POST /auth/signin', { message: 'Too many tries.' }, 429),
    /Too many/,
  ],
])('%s shows inline and keeps the input', async (_cause, arrange, expectedMessage) => {
  arrange();
  await launchApp();

  await submitSignIn({ ...user.credentials, password: 'mistyped' });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('mistyped');
});

test('an e-mail that is in use shows at its field', async () => {
  await launchApp();
  await pressButton(/Create an account/);
  await fillField('Your name', 'Sam');
  await fillField('E-mail', user.credentials.email);
  await fillField('Password', user.credentials.password);

  await pressButton('Create account');

  expect(screen.getByText('This e-mail is already in use.')).toBeOnTheScreen();
});

test('the token is stored in the keychain, readable after the first unlock', async () => {
  await launchSignedIn();

  expect([...keychain.values()]).toEqual([
    {
      value: api.requests.at(-1)!.token,
      options: { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    },
  ]);
});

test('a keychain token that survives a reinstall is discarded', async () => {
  await launchSignedIn();
  await closeApp();
  await AsyncStorage.clear();

  await launchApp();

  expect(keychain.size).toBe(0);
});

test('signing out offline leaves nothing of the account on the device', async () => {
  await user.createHorse();
  await launchSignedIn();
  await advanceTime(2000);
  expect(await dumpStorage()).toContain('Juniper');
  api.failWith('offline');

  await signOut();
  await advanceTime(5000);

  expect(await dumpStorage()).not.toMatch(/account:|token/);
});

describe('a 401 in the middle of work', () => {
  beforeEach(async () => {
    await user.createRecord({ horseId: (await user.createHorse()).id, notes: 'Private note' });
    await launchSignedIn();
    await openTab('Health');
    await advanceTime(2000);
    api.routes.revokeAllTokens();
    await pressButton(/Trim/);
  });

  test('leads to sign-in with the reason', async () => {
    expect(await screen.findByText(/Signing in brings your reminders back/)).toBeOnTheScreen();
  });

  test('clears the cached records', async () => {
    await advanceTime(5000);

    expect(await dumpStorage()).not.toContain('Private note');
  });

  test('returns the same user to the same screen, even after a restart', async () => {
    await restartApp();
    await submitSignIn();

    expect(await screen.findByText('Private note')).toBeOnTheScreen();
  });

  test('starts another user on the Dashboard', async () => {
    await submitSignIn((await signUpOnboardedUser(api.transport)).credentials);

    expect(await screen.findByText('Add a horse to get started')).toBeOnTheScreen();
  });
});
