import { getDayFromToday } from '../support/testUser';
import { expect, test } from './support/fixtures';

test('check 2: sign-up leads through onboarding to Add Horse, and the Dashboard is empty until a horse is saved', async ({
  app,
}) => {
  await app.signUp();
  await app.pressButton('Next');
  await app.pressButton('Not now');
  await app.pressButton('Add my horse');
  await expect(app.getText('Add Horse')).toBeVisible();

  await app.goBack();
  await app.pressButton('Add a horse to get started');
  await app.fillField('Name', 'Fern');
  await app.selectChip('Mare');
  await app.saveForm();

  await expect(app.getButton('Log training')).toBeVisible();
  await expect(app.getButton('Add a horse to get started')).toBeHidden();
});

test('check 3: with no horses, Add on the Health tab routes to Add Horse', async ({
  app,
  user,
}) => {
  await app.signIn(user);
  await app.getButton('Add a horse to get started').waitFor();
  await app.openTab('Health');

  await app.pressButton('Add health record');

  await expect(app.getText('Add Horse')).toBeVisible();
});

test('check 4: a horse born two years ago shows "2 yrs"', async ({ app, user }) => {
  await app.signIn(user);
  await app.openTab('My Horses');
  await app.pressButton('Add horse');
  await app.fillField('Name', 'Fern');
  await app.selectChip('Mare');
  await app.fillField('Birth year', String(new Date().getUTCFullYear() - 2));

  await app.saveForm();

  await expect(app.getText('2 yrs')).toBeVisible();
});

test('check 5: a follow-up for tomorrow is pending for 09:00, and clearing the date removes it', async ({
  app,
  user,
}) => {
  await user.createHorse();
  await app.signIn(user);
  await app.pressButton('Log health');
  await app.selectChip('Farrier');
  await app.selectChip('Trim');
  await app.selectRating(7);
  await app.fillField('Follow-up date', getDayFromToday(1));
  await app.saveForm();
  await app.expectPendingTimes([`${getDayFromToday(1)}T09:00`]);

  await app.pressButton(/^Trim.*Due tomorrow/);
  await app.pressButton('Edit');
  await app.pressButton('Clear follow-up date');
  await app.saveForm();

  await app.expectPendingTimes([]);
});

test('check 11: in airplane mode a save is blocked, and the data is unchanged after reconnecting', async ({
  app,
  context,
  user,
}) => {
  const record = await user.createRecord({ horseId: (await user.createHorse()).id });
  await app.signIn(user);
  await app.openTab('Health');
  await app.getButton(/^Trim/).waitFor();

  await context.setOffline(true);
  await expect(app.getText('Offline')).toBeVisible();
  await app.pressButton(/^Trim/);
  await app.pressButton('Edit');
  await app.fillField('Title', 'Edited offline');
  await app.pressButton('Save');
  await expect(app.getText(/^Not saved\. You’re offline.*retry/)).toBeVisible();

  await context.setOffline(false);
  await app.goBack();
  await app.pressDialogButton('Discard');
  await expect(app.getText('Offline')).toBeHidden();
  await expect(app.getText('Trim')).toBeVisible();
  expect((await user.get(`/health-records/${record.id}`)).body).toEqual(record);
});

test('check 12: with permission denied, enabling a reminder shows the banner', async ({
  app,
  user,
}) => {
  await user.createHorse();
  await app.signIn(user);
  await app.setNotificationPermission('denied');
  await app.pressButton('Log health');

  await app.selectChip('1 week');

  await expect(app.getText(/reminders will not appear/)).toBeVisible();
});
