import { readFile } from 'node:fs/promises';
import { getDayFromToday } from '../support/testUser';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, user }) => {
  await user.createHorse({ name: 'Bramble' });
  const horseId = (await user.createHorse({ name: 'Juniper' })).id;
  await user.createSession({
    horseId,
    type: 'jumping',
    durationMin: 45,
    date: getDayFromToday(-8),
  });
  await app.signIn(user);
});

test('the usual session takes three taps, with no typing or scrolling', async ({
  app,
  page,
  user,
}) => {
  const inputEvents = await page.evaluateHandle(() => {
    const types: string[] = [];
    for (const type of ['pointerdown', 'keydown', 'scroll'])
      addEventListener(type, () => types.push(type), true);
    return types;
  });

  await app.pressButton('Log training');
  await app.selectRating(8);
  await app.saveForm();

  await expect(app.getText('1 session · 45 min')).toBeVisible();
  expect(await inputEvents.jsonValue()).toEqual(['pointerdown', 'pointerdown', 'pointerdown']);
  const [saved, { horseId }] = await user.listAll('/training-sessions');
  expect(saved).toMatchObject({
    horseId,
    type: 'jumping',
    durationMin: 45,
    rating: 8,
    date: getDayFromToday(0),
  });
});

test('a draft is resumed after an offline restart', async ({ app, page, user }) => {
  await expect.poll(() => app.dumpStorage()).toContain('jumping');
  await app.disconnectApi();
  await app.pressButton('Log training');
  await app.selectRating(4);
  await app.fillField('Notes', 'No signal in the field');
  await app.pressButton('Save');
  await app.getButton('Retry').waitFor();

  await page.goto('about:blank');
  await app.open();
  await app.pressButton(/^Resume draft/);
  await expect(app.getField('Notes')).toHaveValue('No signal in the field');
  await app.reconnectApi();
  await app.saveForm();

  expect(await user.listAll('/training-sessions', { q: 'signal' })).toMatchObject([{ rating: 4 }]);
});

test('swiping a row reveals its actions', async ({ app, user }) => {
  await app.openTab('Training');
  const row = app.getButton(/^Jumping/);

  await row.dragTo(row, {
    sourcePosition: { x: 330, y: 30 },
    targetPosition: { x: 30, y: 30 },
    steps: 12,
    force: true,
  });
  await expect(app.getButton('Edit').or(app.getButton('Log again'))).toHaveCount(2);
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');

  await expect.poll(() => user.listAll('/training-sessions')).toEqual([]);
});

test('the diary downloads as CSV with its byte order mark', async ({ app, page }) => {
  await app.openTab('Training');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export as CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffDate,.*"Juniper","Jumping"/s,
  );
});
