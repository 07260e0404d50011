import { screen } from '@testing-library/react-native';
import { api, closeApp, launchApp, launchSignedIn, listServerRows, user } from './support/app';
import { pickDate } from './support/datePicker';
import { openTab, pressButton, selectChip, selectRating } from './support/interactions';
import { listScheduledTimes, notificationCenter } from './support/nativeNotifications';

let horseId: string;

beforeEach(async () => {
  notificationCenter.permission = 'granted';
  horseId = (await user.createHorse()).id;
});

async function launchWithAppointment(fields = {}) {
  await user.createRow('/appointments', {
    horseId,
    provider: 'Tom',
    startsAt: '2027-01-12T16:00:00Z',
    reminderOn: true,
    ...fields,
  });
  await launchSignedIn();
  await openTab('Appointments');
}

test('moving one from 16:00 to 18:00 leaves one reminder, at the new time', async () => {
  await launchWithAppointment();
  await pressButton(/Tom/);
  await pressButton('Edit');

  await pickDate('Time', new Date('2020-01-15T18:00:00Z'));
  await pressButton('Save');

  expect(listScheduledTimes()).toEqual(['2027-01-11T18:00']);
});

test('marking one done cancels its reminder', async () => {
  await launchWithAppointment();
  await pressButton(/Tom/);

  await pressButton('Mark done');

  expect(listScheduledTimes()).toEqual([]);
});

test('one that passes while offline moves to Past', async () => {
  await launchWithAppointment();
  await closeApp();
  jest.setSystemTime(new Date('2027-01-13T10:00:00Z'));
  api.failWith('offline');
  await launchApp();

  await openTab('Appointments');
  await selectChip('Past');

  expect(await screen.findByText('Past — mark done?')).toBeOnTheScreen();
});

test('a done farrier visit offers a prefilled health record', async () => {
  await launchWithAppointment({ startsAt: '2027-01-06T16:00:00Z' });
  await selectChip('Past');
  await pressButton(/Tom/);
  await pressButton('Mark done');

  await pressButton('Log health record');
  await selectRating(8);
  await pressButton('Save');

  expect(await listServerRows('/health-records')).toMatchObject([
    { horseId, type: 'farrier', title: 'Farrier visit', date: '2027-01-06' },
  ]);
});

test('a done trainer visit offers a training session', async () => {
  await launchWithAppointment({ type: 'trainer' });
  await pressButton(/Tom/);
  await pressButton('Mark done');

  await pressButton('Log training session');

  expect(await screen.findByRole('adjustable', { name: 'Performance rating' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('With Tom.');
});

test('a follow-up books an appointment with its horse, type, day and contact', async () => {
  await user.patch('/me', {
    contacts: [{ role: 'veterinarian', name: 'Ann', phone: '+442079460958' }],
  });
  await user.createRecord({ horseId, type: 'injury', followUpDate: '2027-01-20' });
  await launchSignedIn();

  await pressButton('Book appointment');
  await pressButton('Save');

  expect(await listServerRows('/appointments')).toMatchObject([
    { horseId, type: 'veterinarian', provider: 'Ann', startsAt: '2027-01-20T09:00:00.000Z' },
  ]);
});
