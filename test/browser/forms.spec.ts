import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, user }) => {
  await user.createSession({ horseId: (await user.createHorse()).id, rating: 6 });
  await app.signIn(user);
  await app.openTab('Training');
  await app.pressButton(/^Flat Work/);
  await app.pressButton('Edit');
});

test('30 February gets a message at the date field', async ({ app }) => {
  await app.fillField('Date', '2027-01-30');
  // The field order follows the browser's own language, which is en-US in headless mode.
  await app.getField('Date').press('2');

  await app.pressButton('Save');

  await expect(app.getText('Enter a real date.')).toBeVisible();
});

test('arrow keys adjust the rating', async ({ page }) => {
  await page.getByRole('slider').press('ArrowRight');

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '7');
});

test('dragging adjusts the rating', async ({ page }) => {
  const slider = page.getByRole('slider');

  await slider.getByText('6').dragTo(slider.getByText('2'), { steps: 8 });

  await expect(slider).toHaveAttribute('aria-valuenow', '2');
});

test('leaving a changed form asks first', async ({ app }) => {
  await app.fillField('Notes', 'Unsaved');

  await app.goBack();
  await app.pressDialogButton('Keep editing');

  await expect(app.getField('Notes')).toHaveValue('Unsaved');
});

test('the browser’s Back button asks first too', async ({ app, page }) => {
  await app.fillField('Notes', 'Unsaved');

  await page.goBack();

  await expect(app.getText('Discard your changes?')).toBeVisible();
});

test('the fields ignore taps while a save is in flight', async ({ app, page }) => {
  await page.route('**/training-sessions/*', () => {});
  await app.pressButton('Save');

  await app.getChip('Hack').click({ force: true });

  await expect(app.getChip('Flat Work')).toBeChecked();
});
