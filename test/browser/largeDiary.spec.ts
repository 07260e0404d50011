import { insertRows } from '../support/bulkInsert';
import { getDayFromToday } from '../support/testUser';
import { expect, test } from './support/fixtures';

const SESSION_COUNT = 5000;

// Each day from yesterday backwards has a 60-minute hack rated 8 and 30 minutes of poles rated 5.
test.beforeEach(async ({ app, user }) => {
  const horseId = (await user.createHorse()).id;
  const sessions = Array.from({ length: SESSION_COUNT }, (_, index) => ({
    horseId,
    date: getDayFromToday(-1 - Math.floor(index / 2)),
    notes: index === SESSION_COUNT - 1 ? 'The very first ride' : `Ride ${index}`,
    ...(index % 2
      ? { type: 'hack', durationMin: 60, rating: 8 }
      : { type: 'poles', durationMin: 30, rating: 5 }),
  }));
  await insertRows(process.env.TEST_DATABASE_URL!, 'training_sessions', user.profile.id, sessions);
  await app.signIn(user);
  await app.openTab('Training');
});

test('search finds the oldest of 5,000 sessions', async ({ app }) => {
  await app.fillField('Search notes', 'VERY first');
  await expect(app.getText('1 session matches')).toBeVisible();

  await app.pressButton(/The very first ride/);

  await expect(app.getText('8 / 10')).toBeVisible();
});

test('a week heading shows the totals of the whole week', async ({ app }) => {
  await app.page.mouse.move(200, 500);
  await app.getButton(/Ride 0/).waitFor();
  await app.page.mouse.wheel(0, 400);

  await expect(async () => {
    await app.page.mouse.wheel(0, 200);
    await expect(app.getText('14 sessions · 10 h 30 min').first()).toBeVisible({ timeout: 200 });
  }).toPass();
});

test('Progress over all time matches the known sums', async ({ app, page }) => {
  await app.pressButton('Progress');

  await app.selectChip('All time');

  await expect(page.getByRole('listitem')).toHaveText([
    'Sessions5,000',
    'Hours3,750',
    'Average rating6.5',
    'Hack2,500 sessions · avg 8',
    'Poles2,500 sessions · avg 5',
  ]);
});

test('Progress for one horse over 30 days counts today as its only rest day', async ({
  app,
  page,
}) => {
  await app.pressButton('Progress');
  await app.pressButton('Filter by horse: All horses');
  await app.pressDialogButton('Juniper');

  await app.selectChip('30 days');

  await expect(page.getByRole('listitem')).toContainText([
    'Sessions58',
    'Hours43.5',
    /^Rest days1$/,
  ]);
});

test('an edit far down the list keeps the scroll position and reloads no page', async ({
  app,
  page,
}) => {
  const distantRows = app.getButton(/Ride [2-9]\d\d /);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(distantRows.nth(5)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await distantRows.nth(5).click();
  const laterPageUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('cursor=') && laterPageUrls.push(request.url()),
  );

  await app.pressButton('Edit');
  await app.fillField('Notes', 'Edited far down');
  await app.saveForm();
  await app.goBack();

  await expect(app.getButton(/Edited far down/)).toBeInViewport();
  // The list may still prefetch the page after the last loaded one.
  expect(laterPageUrls.length).toBeLessThanOrEqual(1);
});
