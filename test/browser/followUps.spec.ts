import { getDayFromToday } from '../support/testUser';
import { expect, test } from './support/fixtures';

test('a follow-up is set, fires, is rechecked, and the next one is pending', async ({
  app,
  page,
  user,
}) => {
  await user.createHorse();
  // The browser starts two weeks ago, so that the recheck falls on the server's real today.
  await page.clock.install({ time: `${getDayFromToday(-14)}T12:00:00Z` });
  await app.signIn(user);

  await test.step('set it', async () => {
    await app.pressButton('Log health');
    await app.selectChip('Injury');
    await app.selectChip('Lameness');
    await app.selectRating(3);
    await app.selectChip('2 weeks');
    await app.saveForm();
    await app.expectPendingTimes([`${getDayFromToday(0)}T09:00`]);
  });

  await test.step('tap the notification', async () => {
    await page.clock.setSystemTime(`${getDayFromToday(0)}T09:00:00Z`);
    await page.clock.fastForward('01:00');
    await app.pressButton(/^Juniper: injury follow-up today/);
    await expect(app.getText('Health Record')).toBeVisible();
  });

  await test.step('log the recheck with the same interval', async () => {
    await app.pressButton('Log recheck');
    await app.selectRating(5);
    await app.selectChip('2 weeks, same as last time');
    await app.saveForm();
  });

  await expect(app.getText('Follow-up done')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/^3Lameness/, /^5Lameness/]);
  await app.expectPendingTimes([`${getDayFromToday(14)}T09:00`]);
});

test('the Follow-ups screen groups by urgency', async ({ app, page, user }) => {
  const horseId = (await user.createHorse()).id;
  for (const days of [1, 5, 9])
    await user.createRecord({ horseId, followUpDate: getDayFromToday(days) });
  await page.clock.install({ time: `${getDayFromToday(5)}T12:00:00Z` });
  await app.signIn(user);

  await app.openTab('Health');
  await app.pressButton('Follow-ups · 2 due');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Overdue',
    'Today',
    'Upcoming',
  ]);
});

test.describe('notification settings', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.createRecord({
      horseId: (await user.createHorse()).id,
      followUpDate: getDayFromToday(3),
    });
    await app.signIn(user);
    await app.open('/settings/notifications');
    await app.pressButton('Allow');
  });

  test('list what is scheduled', async ({ app }) => {
    await expect(app.getText('Juniper: farrier follow-up today')).toBeVisible();
  });

  test('send a test notification', async ({ app }) => {
    await app.pressButton('Send a test notification');

    await expect(app.getButton(/^Reminders are working/)).toBeVisible();
  });

  test('turn on the Monday summary', async ({ app, page }) => {
    await page.getByRole('switch', { name: 'Monday summary', checked: false }).click();

    await expect(app.getText('1 follow-up overdue')).toHaveCount(4);
  });
});

test('a double tap on Mark done closes one follow-up', async ({ app, page, user }) => {
  const horseId = (await user.createHorse()).id;
  for (const days of [1, 2])
    await user.createRecord({ horseId, followUpDate: getDayFromToday(days) });
  await page.clock.install();
  await app.signIn(user);
  await app.getButton('Mark done').hover();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await page.mouse.down();
    await page.mouse.up();
    await app.getButton('Undo').waitFor();
    await page.clock.runFor(200);
  }

  expect(await user.listAll('/health-records', { followUp: 'open' })).toHaveLength(1);
});
