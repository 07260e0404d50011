import { screen } from '@testing-library/react-native';
import { setTimeZone } from '../support/timeZones';
import { launchSignedIn, listServerRows, user } from './support/app';
import { pickDate } from './support/datePicker';
import { resumeApp } from './support/device';
import { fillField, openTab, pressButton } from './support/interactions';

let horseId: string;

beforeEach(async () => {
  horseId = (await user.createHorse({ birthYear: 2020 })).id;
});

test('in Los Angeles, a record keeps its day after two saves', async () => {
  setTimeZone('America/Los_Angeles');
  await user.createRecord({ horseId, date: '2027-03-10' });
  await launchSignedIn();
  await openTab('Health');
  await pressButton(/Trim/);

  for (const notes of ['First save', 'Second save']) {
    await pressButton('Edit');
    await fillField('Notes', notes);
    await pressButton('Save');
  }

  expect(await screen.findByText(/Wednesday,? 10 March 2027/)).toBeOnTheScreen();
  expect(await listServerRows('/health-records')).toMatchObject([
    { date: '2027-03-10', notes: 'Second save' },
  ]);
});

test('in Melbourne at 08:00 on 8 February, a new form offers 8 February', async () => {
  setTimeZone('Australia/Melbourne');
  jest.setSystemTime(new Date('2027-02-08T08:00:00+11:00'));
  await launchSignedIn();

  await pressButton('Log training');

  expect(screen.getByRole('button', { name: 'Date: 8 Feb 2027' })).toBeOnTheScreen();
});

describe('left open on 31 December and resumed on 1 January', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2026-12-31T22:00:00Z'));
    await launchSignedIn();
  });

  test('a new form offers 1 January', async () => {
    await resumeApp('2027-01-01T08:00:00Z');
    await pressButton('Log health');

    expect(screen.getByRole('button', { name: 'Date: 1 Jan 2027' })).toBeOnTheScreen();
  });

  test('ages rise by one', async () => {
    await openTab('My Horses');
    await screen.findByText('6 yrs');

    await resumeApp('2027-01-01T08:00:00Z');

    expect(screen.getByText('7 yrs')).toBeOnTheScreen();
  });
});

test('the native picker sets the local day that was picked', async () => {
  setTimeZone('America/Los_Angeles');
  await launchSignedIn();
  await pressButton('Log training');

  await pickDate('Date', new Date('2027-01-05T23:30:00-08:00'));

  expect(screen.getByRole('button', { name: 'Date: 5 Jan 2027' })).toBeOnTheScreen();
});

test('cancelling the native picker leaves an empty date empty', async () => {
  await launchSignedIn();
  await pressButton('Log health');

  await pickDate('Follow-up date', null);

  expect(screen.getByRole('button', { name: 'Follow-up date: Pick a date' })).toBeOnTheScreen();
});
