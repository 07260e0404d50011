import { getDayFromToday } from '../support/testUser';
import type { AppPage } from './support/appPage';
import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;
const formatUtcMinute = (time: number) => new Date(time).toISOString().slice(0, 16);

test('check 1: the walkthrough shows on a fresh install, and not again after Skip', async ({
  app,
}) => {
  await app.open();
  await expect(app.getText('Horses')).toBeVisible();

  await app.pressButton('Skip');
  await app.open();

  await expect(app.getButton('Sign in')).toBeVisible();
});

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

/** Fills in an appointment with its reminder on, and returns its start in epoch milliseconds. */
async function fillAppointment(app: AppPage, hoursAhead: number) {
  const startTime = Date.now() + hoursAhead * HOUR_MS;
  const [day, clockTime] = formatUtcMinute(startTime).split('T');
  await app.openTab('Appointments');
  await app.pressButton('Add appointment');
  await app.selectChip('Farrier');
  await app.fillField('Date', day!);
  await app.fillField('Time', clockTime!);
  await app.page.getByRole('switch', { name: 'Remind me' }).click();
  return startTime;
}

test('check 6: a reminder is pending exactly 24 hours before an appointment, and cancelling removes it', async ({
  app,
  user,
}) => {
  await user.createHorse();
  await app.signIn(user);
  const startTime = await fillAppointment(app, 72);
  await app.saveForm();
  await app.expectPendingTimes([formatUtcMinute(startTime - 24 * HOUR_MS)]);

  await app.pressButton(/^Farrier/);
  await app.pressButton('Cancel appointment');
  await app.pressDialogButton('Cancel appointment');

  await app.expectPendingTimes([]);
});

test('check 7: an appointment 10 hours ahead shows the note and schedules nothing', async ({
  app,
  user,
}) => {
  await user.createHorse();
  await app.signIn(user);
  await fillAppointment(app, 10);
  await expect(app.getText('Too close for a 24-hour reminder')).toBeVisible();

  await app.saveForm();

  await expect(app.getButton(/^Farrier.*Scheduled/)).toBeVisible();
  await app.expectPendingTimes([]);
});

test('check 8: sessions rated 4, 6 and 8 show as three rising points', async ({
  app,
  page,
  user,
}) => {
  const horseId = (await user.createHorse()).id;
  for (const [rating, daysAgo] of [
    [8, 1],
    [4, 5],
    [6, 4],
  ] as const) {
    await user.createSession({ horseId, rating, date: getDayFromToday(-daysAgo) });
  }

  await app.signIn(user);

  const points = page
    .getByRole('img', { name: /^Performance Rating: 3 days rated/ })
    .locator('circle');
  await expect(points).toHaveCount(3);
  const [first, second, third]: any[] = await Promise.all(
    (await points.all()).map((point) => point.boundingBox()),
  );
  expect(second.y).toBeLessThan(first.y);
  expect(third.y).toBeLessThan(second.y);
  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3, 1);
});

test('check 9: a weekly reminder has a dot on each matching weekday of next month', async ({
  app,
  page,
  user,
}) => {
  await user.createHorse();
  await page.clock.install({ time: '2027-01-08T10:00:00Z' });
  await app.signIn(user);
  await app.pressButton('Recurring reminders');
  await app.pressButton('Add reminder');
  await app.fillField('Title', 'Hoof oil');
  await app.fillField('Date', '2027-01-12');
  await app.selectChip('Weekly');
  await app.saveForm();
  await app.goBack();

  await app.pressButton('Next month');

  await expect(app.getButton(/February 2027.*Reminder$/)).toHaveText(['2', '9', '16', '23']);
});

test('check 10: deleting a horse removes its five entries from all lists and the calendar', async ({
  app,
  user,
}) => {
  const horseId = (await user.createHorse({ name: 'Juniper' })).id;
  await user.createHorse({ name: 'Bramble' });
  const fields = {
    horseId,
    date: getDayFromToday(0),
    startsAt: `${getDayFromToday(0)}T23:59:59Z`,
    repeat: 'daily',
  };
  for (const path of [
    '/health-records',
    '/health-records',
    '/training-sessions',
    '/appointments',
    '/reminders',
  ] as const) {
    await user.createRow(path, fields);
  }
  const entries = app.getButton(/Trim|Farrier|Flat Work|Hoof oil/);
  const entryCountsByTab = Object.entries({
    Health: 2,
    Appointments: 1,
    Training: 1,
    Dashboard: 5,
  });
  await app.signIn(user);
  for (const [tab, expectedCount] of entryCountsByTab) {
    await app.openTab(tab);
    await expect(entries).toHaveCount(expectedCount);
  }

  await app.openTab('My Horses');
  await app.pressButton(/^Juniper/);
  await app.pressButton('Delete');
  await expect(app.getText(/entries will be deleted too/)).toBeVisible();
  await app.pressDialogButton('Delete');

  for (const [tab] of entryCountsByTab) {
    await app.openTab(tab);
    await expect(entries).toHaveCount(0);
  }
  await expect(app.getText('Nothing on this day.')).toBeVisible();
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
