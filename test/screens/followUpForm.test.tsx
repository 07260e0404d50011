import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchSignedIn, listServerRows, user } from './support/app';
import { pickDate } from './support/datePicker';
import { resumeApp } from './support/device';
import { fillField, pressButton, selectChip, selectRating } from './support/interactions';
import { listScheduledTimes, notificationCenter } from './support/nativeNotifications';

let horseId: string;

beforeEach(async () => {
  horseId = (await user.createHorse()).id;
});

async function startFarrierRecord() {
  await launchSignedIn();
  await pressButton('Log health');
  await selectChip('Farrier');
  await selectChip('Trim');
  await selectRating(8);
}

test('a saved follow-up reaches expo-notifications as a date trigger at 09:00', async () => {
  await startFarrierRecord();
  await selectChip('6 weeks');

  await pressButton('Save');

  const [{ id }] = await listServerRows('/health-records');
  const at = '2027-02-19T09:00:00.000Z';
  expect(Object.fromEntries(notificationCenter.scheduled)).toEqual({
    [`followUp:${id}:${Date.parse(at)}`]: {
      content: {
        title: 'Juniper: farrier follow-up today',
        body: 'Trim',
        sound: true,
        data: { at, link: `/health/${id}` },
      },
      trigger: { type: 'date', timestamp: Date.parse(at), channelId: 'reminders' },
    },
  });
});

test('advance notice adds an earlier notification', async () => {
  await startFarrierRecord();
  await selectChip('6 weeks');
  await selectChip('1 week before');

  await pressButton('Save');

  expect(listScheduledTimes()).toEqual(['2027-02-12T09:00', '2027-02-19T09:00']);
});

test('a chosen interval moves with the record’s date', async () => {
  await startFarrierRecord();
  await selectChip('6 weeks');

  await selectChip('Yesterday');

  expect(screen.getByText(/^Reminder on Thu,? 18 Feb at 09:00$/)).toBeOnTheScreen();
});

test('at 10:00, a follow-up for today saves, shows as due and schedules nothing', async () => {
  await startFarrierRecord();
  await pickDate('Follow-up date', new Date());
  expect(screen.getByText(/already past 09:00/)).toBeOnTheScreen();

  await pressButton('Save');

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
  expect(listScheduledTimes()).toEqual([]);
});

test('an interval that ends in the past is rejected', async () => {
  await startFarrierRecord();
  await pickDate('Date', new Date('2026-12-31T12:00:00Z'));
  await selectChip('1 week');

  await pressButton('Save');

  expect(screen.getByText('The follow-up date can’t be in the past.')).toBeOnTheScreen();
});

describe('with permission denied', () => {
  beforeEach(async () => {
    notificationCenter.promptAnswer = 'denied';
    await startFarrierRecord();
    await selectChip('1 week');
  });

  test('the banner links to system settings', async () => {
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('granting it later schedules on return to the app', async () => {
    await pressButton('Save');
    expect(listScheduledTimes()).toEqual([]);

    notificationCenter.permission = 'granted';
    await resumeApp();

    expect(listScheduledTimes()).toEqual(['2027-01-15T09:00']);
  });
});

describe('with an open follow-up of the same type', () => {
  let earlierRecord;

  beforeEach(async () => {
    earlierRecord = await user.createRecord({
      horseId,
      date: '2026-12-01',
      followUpDate: '2027-01-12',
    });
    await startFarrierRecord();
  });

  test('its interval is marked for the same title in any letter case', async () => {
    await fillField('Title', ' TRIM ');

    expect(screen.getByRole('radio', { name: '6 weeks, same as last time' })).not.toBeChecked();
  });

  test('a new record is not linked to it by default', async () => {
    await pressButton('Save');

    expect((await listServerRows('/health-records'))[0].recheckOfId).toBeNull();
  });

  test('the user can say that the new record deals with it', async () => {
    await selectChip(/^Trim · Due/);
    await pressButton('Save');

    expect((await listServerRows('/health-records'))[0].recheckOfId).toBe(earlierRecord.id);
  });
});

test('the past-date error clears when the record’s date is corrected', async () => {
  await startFarrierRecord();
  await pickDate('Date', new Date('2026-12-01T12:00:00Z'));
  await selectChip('1 week');
  await pressButton('Save');

  await selectChip('Today');

  expect(screen.queryByText('The follow-up date can’t be in the past.')).toBeNull();
});

test('a veterinary record can deal with the follow-up of an injury', async () => {
  await user.createRecord({ horseId, type: 'injury', title: 'Tendon', followUpDate: '2027-01-12' });
  await launchSignedIn();
  await pressButton('Log health');

  await selectChip('Veterinary');

  expect(screen.getByRole('radio', { name: /^Tendon · Due/ })).toBeOnTheScreen();
});
