import { screen } from '@testing-library/react-native';
import {
  api,
  closeApp,
  launchApp,
  launchSignedIn,
  listServerRows,
  restartApp,
  user,
} from './support/app';
import { advanceTime, reportConnectivity } from './support/device';
import { fillField, openTab, pressButton } from './support/interactions';

beforeEach(async () => {
  await user.createRecord({ horseId: (await user.createHorse()).id, title: 'Trim' });
  await launchSignedIn();
  await openTab('Health');
  await screen.findByText('Trim');
});

test('two offline launches three days later show the last lists under the banner', async () => {
  await closeApp();
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  api.failWith('offline');
  await launchApp();
  await openTab('Health');

  await restartApp();
  await openTab('Health');

  expect(await screen.findByText('Trim')).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a 500 from /me at launch keeps the session', async () => {
  api.failWith(500, ({ path }) => path === '/me');

  await restartApp();
  await advanceTime(1000);

  expect(await screen.findByText('Alex')).toBeOnTheScreen();
});

test('the banner follows the connectivity that the system reports', async () => {
  await reportConnectivity(false);
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await reportConnectivity(true);
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a list that never loaded shows a failure, not the empty state', async () => {
  api.failWith(503);

  await pressButton('Filter by horse: All horses');
  await pressButton('Juniper');
  await openTab('Training');

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText('No sessions yet')).toBeNull();
});

describe('a blocked save', () => {
  beforeEach(async () => {
    api.failWith('offline');
    await reportConnectivity(false);
    await pressButton(/Trim/);
    await pressButton('Edit');
    await fillField('Title', 'New shoes');
    await pressButton('Save');
  });

  test('keeps the input and shows the retry message', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('New shoes');
    expect(screen.getByText(/Not saved\. You’re offline/)).toBeOnTheScreen();
  });

  test('is not sent after reconnecting', async () => {
    api.clearFault();
    await reportConnectivity(true);
    await advanceTime(60_000);

    expect(await listServerRows('/health-records')).toMatchObject([{ title: 'Trim' }]);
  });
});

test('a database outage keeps the data and the session, and ends without user action', async () => {
  api.failWith(503);
  await restartApp();
  await openTab('Health');
  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(screen.getByText('Trim')).toBeOnTheScreen();

  api.clearFault();
  await advanceTime(16_000);

  expect(screen.queryByText('Couldn’t refresh')).toBeNull();
});

test('a returning user sees the cached Dashboard before any response', async () => {
  api.delayResponses(() => 60_000);

  await restartApp();

  expect(screen.getByRole('radio', { name: 'Juniper' })).toBeOnTheScreen();
});
