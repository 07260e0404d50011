import { render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createPhoneServices } from '../../../platform/phoneServices';
import { FakeApi } from '../../fake/fakeApi';
import { signUpOnboardedUser, type TestUser } from '../../support/testUser';
import { advanceTime } from './device';
import { fillField, openTab, pressButton } from './interactions';

const CACHE_WRITE_DELAY_MS = 2000;

export let api: FakeApi;
export let user: TestUser;

beforeEach(async () => {
  api = new FakeApi();
  api.stubRoute('GET /calendar', { items: [] });
  user = await signUpOnboardedUser(api.transport);
});

/** Mounts the app with the production phone services, apart from the API client. */
export async function launchApp(serviceOverrides = {}) {
  const services = createPhoneServices('https://trotwell.example');
  render(<App services={{ ...services, apiClient: api, ...serviceOverrides }} />);
  await advanceTime(100);
  if (screen.queryByText('Skip')) await pressButton('Skip');
}

export async function closeApp() {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
}

export async function restartApp() {
  await closeApp();
  await launchApp();
}

export async function submitSignIn({ email, password } = user.credentials) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
  await advanceTime(100);
}

export async function launchSignedIn(serviceOverrides = {}) {
  await launchApp(serviceOverrides);
  await submitSignIn();
  await screen.findByLabelText('Dashboard');
  await advanceTime(100);
}

export async function signOut() {
  await openTab('Dashboard');
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

export const listServerRows = async (path: string) => (await user.get(path)).body.items;
