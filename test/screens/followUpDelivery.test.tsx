import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setTimeZone } from '../support/timeZones';
import {
  api,
  closeApp,
  launchApp,
  launchSignedIn,
  listServerRows,
  restartApp,
  signOut,
  user,
} from './support/app';
import { resumeApp } from './support/device';
import { fillField, openTab, pressButton, selectChip, selectRating } from './support/interactions';
import {
  listScheduledTimes,
  notificationCenter,
  scheduler,
  tapNotificationWhileClosed,
} from './support/nativeNotifications';

const DUE_TIME = '2027-02-16T09:00';
let record;

beforeEach(async () => {
  notificationCenter.permission = 'granted';
  await user.patch('/me', { contacts: [{ role: 'farrier', name: 'Tom', phone: '+442079460958' }] });
  const horseId = (await user.createHorse()).id;
  record = await user.createRecord({ horseId, followUpDate: '2027-02-16', notes: 'Near fore' });
  await launchSignedIn();
  expect(listScheduledTimes()).toEqual([DUE_TIME]);
});

describe('when the network fails right after the write', () => {
  beforeEach(() => api.failWith('offline', ({ method }) => method === 'GET'));

  test('Mark done cancels the notification, also after a restart', async () => {
    await pressButton('Mark done');
    await restartApp();

    expect(listScheduledTimes()).toEqual([]);
  });

  test('Undo restores it', async () => {
    await pressButton('Mark done');
    await pressButton('Undo');

    expect(listScheduledTimes()).toEqual([DUE_TIME]);
  });

  test('Reopen restores it', async () => {
    await pressButton(/Trim/);
    await pressButton('Mark done');
    await pressButton('Reopen');

    expect(listScheduledTimes()).toEqual([DUE_TIME]);
  });

  test('Move date reschedules it', async () => {
    await pressButton('Move date');
    await selectChip('Tomorrow');
    await pressButton('Save');

    expect(listScheduledTimes()).toEqual(['2027-01-09T09:00']);
  });

  test('a recheck replaces it with the next one', async () => {
    await pressButton('Log recheck');
    await selectRating(8);
    await selectChip('1 week');
    await pressButton('Save');

    expect(listScheduledTimes()).toEqual(['2027-01-15T09:00']);
  });

  test('deleting the recheck restores it', async () => {
    await pressButton('Log recheck');
    await selectRating(8);
    await selectChip('New shoes');
    await pressButton('Save');
    const [recheck, parent] = await listServerRows('/health-records');
    api.stubRoute(`GET /health-records/${recheck.id}/rechecks`, { items: [parent, recheck] });
    api.clearFault();
    await openTab('Health');
    await pressButton(/New shoes/);
    api.failWith('offline', ({ method }) => method === 'GET');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(listScheduledTimes()).toEqual([DUE_TIME]);
  });

  test('renaming the horse renames it', async () => {
    await openTab('My Horses');
    await pressButton(/^Juniper/);
    await pressButton('Edit');
    await fillField('Name', 'Juno');
    await pressButton('Save');

    expect([...notificationCenter.scheduled.values()]).toMatchObject([
      { content: { title: 'Juno: farrier follow-up today' } },
    ]);
  });

  test('deleting the horse cancels it', async () => {
    await openTab('My Horses');
    await pressButton(/^Juniper/);
    await pressButton('Delete');
    await pressButton('Delete');

    expect(listScheduledTimes()).toEqual([]);
  });
});

test('a start in New York with no network moves it to 09:00 New York time', async () => {
  await closeApp();
  setTimeZone('America/New_York');
  api.failWith('offline');

  await launchApp();

  expect(listScheduledTimes()).toEqual(['2027-02-16T14:00']);
});

test('a cold start arms a notification again although the system still lists it', async () => {
  scheduler.scheduleNotificationAsync.mockClear();

  await restartApp();

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('signing out cancels it', async () => {
  await signOut();

  expect(listScheduledTimes()).toEqual([]);
});

test('a 401 cancels it', async () => {
  api.routes.revokeAllTokens();

  await resumeApp();

  expect(listScheduledTimes()).toEqual([]);
});

test('signing in after a reinstall schedules the same id', async () => {
  const expectedIds = [...notificationCenter.scheduled.keys()];
  await closeApp();
  await AsyncStorage.clear();
  notificationCenter.scheduled.clear();

  await launchSignedIn();

  expect([...notificationCenter.scheduled.keys()]).toEqual(expectedIds);
});

describe('a tap from a cold start', () => {
  beforeEach(async () => {
    await closeApp();
    tapNotificationWhileClosed();
  });

  test('opens the record', async () => {
    await launchApp();

    expect(await screen.findByText('Near fore')).toBeOnTheScreen();
  });

  test('is handled only once', async () => {
    await launchApp();
    await restartApp();

    expect(screen.queryByText('Near fore')).toBeNull();
  });

  test('says so if the record has been deleted', async () => {
    await user.delete(`/health-records/${record.id}`);

    await launchApp();

    expect(await screen.findByText('This has been deleted')).toBeOnTheScreen();
  });
});

describe('in March', () => {
  beforeEach(() => resumeApp('2027-03-02T10:00:00Z'));

  test('it stays as overdue, and the Health tab counts it', () => {
    expect(screen.getByText('14 days overdue')).toBeOnTheScreen();
    expect(screen.getByLabelText('Health, 1 due')).toBeOnTheScreen();
  });

  test('a typo in its record can be fixed', async () => {
    await pressButton(/Trim/);
    await pressButton('Edit');
    await fillField('Notes', 'Off fore');
    await pressButton('Save');

    expect(await listServerRows('/health-records')).toMatchObject([
      { notes: 'Off fore', followUpDate: '2027-02-16' },
    ]);
  });
});

test('Call dials the contact that fits the type', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);

  await pressButton('Call Tom');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460958');
});
