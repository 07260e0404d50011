import { screen } from '@testing-library/react-native';
import { signUpOnboardedUser } from '../support/testUser';
import {
  api,
  closeApp,
  launchApp,
  launchSignedIn,
  listServerRows,
  restartApp,
  signOut,
  submitSignIn,
  user,
} from './support/app';
import { advanceTime, dumpStorage } from './support/device';
import { fillField, pressButton, selectChip, selectRating } from './support/interactions';
import { listScheduledTimes, notificationCenter } from './support/nativeNotifications';

describe.each([
  { action: 'Log training', path: '/training-sessions', chips: ['Hack'] },
  { action: 'Log health', path: '/health-records', chips: ['Dentist', 'Rasping'] },
])('$action', ({ action, path, chips }) => {
  const listSavedDrafts = async () =>
    (await listServerRows(path)).filter(({ notes }) => notes.startsWith('Typed'));

  beforeEach(async () => {
    notificationCenter.permission = 'granted';
    await user.createRecord({ horseId: (await user.createHorse()).id, followUpDate: '2027-03-01' });
    await launchSignedIn();
    await pressButton(action);
    for (const chip of chips) await selectChip(chip);
    await selectRating(7);
    await fillField('Notes', 'Typed at the yard');
  });

  async function saveWithFault(fault) {
    api.failWith(fault);
    await pressButton('Save');
    api.clearFault();
  }

  test('a draft survives a closed app and keeps its own date', async () => {
    await closeApp();
    jest.setSystemTime(new Date('2027-01-10T10:00:00Z'));
    await launchApp();

    await pressButton(/Resume draft/);
    await pressButton('Save');

    expect(await listSavedDrafts()).toMatchObject([{ date: '2027-01-08', rating: 7 }]);
  });

  test('saving removes the draft', async () => {
    await pressButton('Save');

    expect(await dumpStorage()).not.toContain(':draft:');
  });

  test('a blocked save is kept as a draft and never sent by itself', async () => {
    await saveWithFault('offline');

    await restartApp();
    await advanceTime(60_000);

    expect(await screen.findByText('Resume draft')).toBeOnTheScreen();
    expect(await listSavedDrafts()).toEqual([]);
  });

  test('a draft that turns out to be saved is dropped', async () => {
    await saveWithFault('lostResponse');

    await restartApp();
    await advanceTime(1000);

    expect(await dumpStorage()).not.toContain(':draft:');
  });

  test('a draft that changed after it was saved updates the same row', async () => {
    await saveWithFault('lostResponse');
    await fillField('Notes', 'Typed later');
    await restartApp();

    await pressButton(/Resume draft/);
    await pressButton('Save');

    expect(await listSavedDrafts()).toMatchObject([{ notes: 'Typed later' }]);
  });

  test('starting another entry does not overwrite the draft', async () => {
    await restartApp();
    await pressButton(action);
    await fillField('Notes', 'A second entry');

    await restartApp();

    expect(await screen.findAllByText('Resume draft')).toHaveLength(2);
  });

  test('a draft can be discarded', async () => {
    await restartApp();

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await dumpStorage()).not.toContain(':draft:');
  });

  test('after a 401 the draft waits for the same user', async () => {
    await saveWithFault(401);
    await submitSignIn();

    await pressButton(/Resume draft/);

    expect(await screen.findByDisplayValue('Typed at the yard')).toBeOnTheScreen();
  });

  test('after a 401 another user’s sign-in deletes the draft', async () => {
    await saveWithFault(401);

    await submitSignIn((await signUpOnboardedUser(api.transport)).credentials);

    expect(await dumpStorage()).not.toContain('Typed');
  });

  test('after a blocked save and a sign-out, the next user gets no row, draft or notification', async () => {
    const nextUser = await signUpOnboardedUser(api.transport);
    await saveWithFault('offline');
    await restartApp();
    await signOut();

    await submitSignIn(nextUser.credentials);
    await advanceTime(5000);

    expect(await dumpStorage()).not.toMatch(new RegExp(`Typed|Juniper|${user.profile.id}`));
    expect(await nextUser.listAll(path)).toEqual([]);
    expect(listScheduledTimes()).toEqual([]);
  });
});
