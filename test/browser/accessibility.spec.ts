import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { populateAccount } from './support/populateAccount';

async function expectNoSeriousViolation(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.any[0]?.message}`);
  expect.soft(findings, page.url()).toEqual([]);
}

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 1280],
] as const) {
  test.describe(`axe in ${colorScheme} at ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height: 720 } });

    test('finds nothing serious on any signed-in screen', async ({ app, page, user }) => {
      test.setTimeout(300_000);
      const paths = await populateAccount(user);
      await app.signIn(user);

      for (const path of paths) {
        await app.open(path);
        await expectNoSeriousViolation(page);
      }
    });

    test('finds nothing serious before sign-in', async ({ app, page }) => {
      await app.open();
      await expectNoSeriousViolation(page);
      await app.pressButton('Skip');

      for (const path of [
        '/sign-in',
        '/sign-up',
        '/forgot-password',
        '/reset-password',
        '/../privacy',
        '/../delete-account',
      ]) {
        await app.open(path);
        await expectNoSeriousViolation(page);
      }
    });

    test('finds nothing serious in onboarding', async ({ app, page }) => {
      await app.signUp();

      for (const buttonName of ['Next', 'Not now', 'Add my horse']) {
        await app.getButton(buttonName).waitFor();
        await expectNoSeriousViolation(page);
        await app.pressButton(buttonName);
      }
    });

    test('finds nothing serious in field errors and a dialog', async ({ app, page, user }) => {
      await app.signIn(user);
      await app.pressButton('Add a horse to get started');
      await app.fillField('Birth year', '19');
      await app.pressButton('Save');
      await expectNoSeriousViolation(page);

      await app.goBack();
      await page.getByRole('dialog').waitFor();
      await expectNoSeriousViolation(page);
    });
  });
}

test('a session can be logged with the keyboard alone', async ({ app, page, user }) => {
  async function tabTo(control: Locator) {
    await control.waitFor();
    for (let count = 0; count < 40; count++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }
  await user.createHorse();
  await app.signIn(user);

  await tabTo(app.getButton('Log training'));
  await page.keyboard.press('Enter');
  await tabTo(app.getChip('Hack'));
  await page.keyboard.press('Space');
  await tabTo(page.getByRole('slider'));
  await page.keyboard.press('End');
  await tabTo(app.getButton('Save'));
  await page.keyboard.press('Enter');

  await expect
    .poll(() => user.listAll('/training-sessions'))
    .toMatchObject([{ type: 'hack', rating: 10 }]);
});
