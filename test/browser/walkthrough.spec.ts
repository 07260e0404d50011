import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  // The second card exists only once the lazy carousel has mounted.
  await page.getByText('Training', { exact: true }).waitFor({ state: 'attached' });
});

test('Next goes through the four cards and ends at sign-in', async ({ app }) => {
  for (const expectedTitle of ['Training', 'Health', 'Appointments']) {
    await app.pressButton('Next');
    await expect(app.getText(expectedTitle)).toBeInViewport({ ratio: 1 });
  }

  await app.pressButton('Get started');

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a swipe moves to a later card', async ({ app, page }) => {
  // The carousel attaches its gesture handler shortly after it mounts.
  await expect(async () => {
    await page.mouse.move(350, 300);
    await page.mouse.down();
    await page.mouse.move(30, 300, { steps: 15 });
    await page.mouse.up();

    await expect(app.getField('Step 1 of 4')).toBeHidden({ timeout: 2000 });
  }).toPass({ timeout: 20_000 });
});
