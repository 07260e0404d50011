import { screen } from '@testing-library/react-native';
import { api, launchSignedIn, listServerRows, restartApp, user } from './support/app';
import { advanceTime } from './support/device';
import {
  fillField,
  getSelectedChips,
  openTab,
  pressButton,
  selectChip,
  selectRating,
} from './support/interactions';

beforeEach(async () => {
  const juniper = await user.createHorse({ name: 'Juniper' });
  const bramble = await user.createHorse({ name: 'Bramble' });
  await user.createSession({
    horseId: bramble.id,
    date: '2027-01-05',
    type: 'hack',
    durationMin: 60,
    notes: 'Spooky',
  });
  await user.createSession({
    horseId: juniper.id,
    date: '2027-01-07',
    type: 'poles',
    durationMin: 30,
    notes: 'More leg',
  });
  await user.createSession({ horseId: bramble.id, date: '2027-02-01', type: 'competition' });
  api.stubRoute('GET /training-sessions/stats', { count: 2, minutes: 60, byPeriod: [] });
  await launchSignedIn();
});

test('the form opens on the last past session’s horse, type and duration, even offline', async () => {
  api.failWith('offline');
  await restartApp();

  await pressButton('Log training');

  expect(getSelectedChips()).toEqual(['Juniper', 'Poles', '30', 'Today']);
});

test('picking another horse brings its own defaults and last note', async () => {
  await pressButton('Log training');

  await selectChip('Bramble');

  expect(getSelectedChips()).toEqual(['Bramble', 'Hack', '60', 'Today']);
  expect(screen.getByText('Spooky')).toBeOnTheScreen();
});

test('a type that the user chose survives a change of horse', async () => {
  await pressButton('Log training');
  await selectChip('Clinic');

  await selectChip('Bramble');

  expect(getSelectedChips()).toContain('Clinic');
});

describe('after saving', () => {
  beforeEach(async () => {
    await pressButton('Log training');
    await selectRating(8);
    await pressButton('Save');
  });

  test('the summary compares the rating with the recent average', async () => {
    expect(
      await screen.findByText('Rated 8, above the recent Poles average of 6.'),
    ).toBeOnTheScreen();
  });

  test('the summary closes by itself', async () => {
    await advanceTime(10_000);

    expect(screen.queryByText('Session saved')).toBeNull();
  });

  test('"Log for another horse" opens the form on the other horse', async () => {
    await pressButton('Log for another horse');

    expect(getSelectedChips()).toEqual(['Bramble', 'Hack', '60', 'Today']);
  });
});

test('"Log again" repeats the horse, type and duration on today', async () => {
  await openTab('Training');
  await pressButton(/Spooky/);
  await pressButton('Log again');
  await selectRating(5);

  await pressButton('Save');

  expect((await listServerRows('/training-sessions'))[1]).toMatchObject({
    date: '2027-01-08',
    type: 'hack',
    durationMin: 60,
    notes: '',
  });
});

test('a slow search response does not overwrite a newer one', async () => {
  await openTab('Training');
  api.delayResponses(({ query }) => ((query as any)?.q === 'spooky' ? 3000 : 0));
  await fillField('Search notes', 'spooky');
  await advanceTime(500);

  await fillField('Search notes', 'leg');
  await screen.findByText('More leg');
  await advanceTime(3000);

  expect(screen.getByText('More leg')).toBeOnTheScreen();
  expect(screen.queryByText('Spooky')).toBeNull();
});

test('week totals are still shown offline on the next day', async () => {
  api.stubRoute('GET /training-sessions/stats', {
    byPeriod: [{ start: '2027-01-04', count: 2, minutes: 90 }],
  });
  await openTab('Training');
  await screen.findByText('2 sessions · 90 min');
  api.failWith('offline');
  jest.setSystemTime(new Date('2027-01-09T10:00:00Z'));

  await restartApp();
  await openTab('Training');

  expect(await screen.findByText('2 sessions · 90 min')).toBeOnTheScreen();
});
