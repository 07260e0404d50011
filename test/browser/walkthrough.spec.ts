import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await page.waitForLoadState('networkidle');
});

test('Next goes through the four cards and ends at sign-in', async ({ app }) => {
  for (const expectedTitle of ['Training', 'Health', 'Appointments']) {
    await app.pressButton('Next');
    await expect(app.getText(expectedTitle)).toBeInViewport({ ratio: 1 });
  }

  await app.pressButton('Get started');

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a swipe moves to the next card', async ({ app, page }) => {
  await page.mouse.move(350, 300);
  await page.mouse.down();
  await page.mouse.move(30, 300, { steps: 15 });
  await page.mouse.up();

  await expect(app.getField('Step 2 of 4')).toBeVisible();
});
