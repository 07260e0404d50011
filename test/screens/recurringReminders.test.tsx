import { fireEvent, screen } from '@testing-library/react-native';
import { setTimeZone } from '../support/timeZones';
import { launchSignedIn, user } from './support/app';
import { advanceTime, resumeApp } from './support/device';
import { fillField, pressButton, selectChip } from './support/interactions';
import { listScheduledTimes, notificationCenter } from './support/nativeNotifications';

const listTenMornings = (firstDayOfMonth: number) =>
  Array.from(
    { length: 10 },
    (_, index) => `2027-01-${String(firstDayOfMonth + index).padStart(2, '0')}T07:00`,
  );

beforeEach(async () => {
  notificationCenter.permission = 'granted';
  await user.createRow('/reminders', { horseId: (await user.createHorse()).id, repeat: 'daily' });
  await launchSignedIn();
});

test('the next ten occurrences are scheduled', () => {
  expect(listScheduledTimes()).toEqual(listTenMornings(9));
});

test('opening the app tops them up', async () => {
  await resumeApp('2027-01-12T10:00:00Z');

  expect(listScheduledTimes()).toEqual(listTenMornings(13));
});

test('switching a reminder off cancels them', async () => {
  await pressButton('Recurring reminders');

  fireEvent(await screen.findByLabelText('Hoof oil active'), 'valueChange', false);
  await advanceTime(100);

  expect(listScheduledTimes()).toEqual([]);
});

test('a reminder set for 09:00 in London fires at 09:00 in New York', async () => {
  await pressButton('New reminder');
  await fillField('Title', 'Weigh tape');
  await selectChip('Monthly');
  await pressButton('Save');

  setTimeZone('America/New_York');
  await resumeApp();

  expect(listScheduledTimes()).toContain('2027-02-09T14:00');
});
