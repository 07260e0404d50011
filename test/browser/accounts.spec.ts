import { readFile } from 'node:fs/promises';
import { BUILT_SERVER_ARGS, spawnServer } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtpServer';
import { generatePassword, signUpOnboardedUser } from '../support/testUser';
import { createHttpTransport } from '../support/transport';
import { AppPage } from './support/appPage';
import { expect, test } from './support/fixtures';

test('Enter moves from the e-mail to the password and signs in', async ({ app, page, user }) => {
  await app.openSignIn();

  await app.getField('E-mail').pressSequentially(`${user.credentials.email}\n`);
  await expect(app.getField('Password')).toBeFocused();
  await page.keyboard.type(`${user.credentials.password}\n`);

  await expect(app.getButton('Add a horse to get started')).toBeVisible();
});

test('contact details entered on one device show on another', async ({
  app,
  secondDevice,
  user,
}) => {
  await app.signIn(user);
  await app.open('/settings/contacts');
  await app.pressButton(/^Your yard/);
  await app.fillField('Phone', '+44 (0)20-7946-0958');
  await app.fillField('Yard name', 'Écurie Willow');
  await app.saveForm();
  await app.pressButton(/^Add a person/);
  await app.selectChip('Farrier');
  await app.fillField('Name', 'Tom');
  await app.fillField('Phone', '02079460001');
  await app.saveForm();

  await secondDevice.signIn(user);
  await secondDevice.open('/settings/contacts');

  for (const expectedText of ['020 7946 0958', 'Écurie Willow', 'Call 020 7946 0001']) {
    await expect(secondDevice.getText(expectedText)).toBeVisible();
  }
});

test('the contact card is copied in a browser', async ({ app, context, page, user }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.signIn(user);
  await app.open('/settings/contacts');

  await app.pressButton('Share contact card');

  await expect(app.getText('Contact card copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('OWNER\nAlex');
});

test('a forgotten password leads back to the same horses', async ({ page, user }) => {
  await user.createHorse({ name: 'Juniper' });
  const smtp = await startSmtpServer();
  const environment = { DATABASE_URL: process.env.TEST_DATABASE_URL!, ...smtp.environment };
  const server = await spawnServer(environment, BUILT_SERVER_ARGS);
  const app = new AppPage(page, server.url);

  try {
    await app.openSignIn();
    await app.fillField('E-mail', user.credentials.email);
    await app.pressButton('Forgot password?');
    await app.pressButton('Send code');
    await app.fillField('Code', await smtp.waitForResetCode(user.credentials.email));
    await app.fillField('New password', generatePassword());
    await app.pressButton('Set new password');
    await app.openTab('My Horses');

    await expect(app.getButton(/^Juniper/)).toBeVisible();
  } finally {
    await Promise.all([server.stop('SIGKILL'), smtp.stop()]);
  }
});

test('changing the password signs another device out', async ({ app, secondDevice, user }) => {
  await Promise.all([app.signIn(user), secondDevice.signIn(user)]);
  await app.open('/settings/password');
  await app.fillField('Current password', user.credentials.password);
  await app.fillField('New password', generatePassword());
  await app.saveForm();

  await secondDevice.page.reload();

  await expect(secondDevice.getText('You’ve been signed out')).toBeVisible();
});

test('"Export my data" downloads one JSON file', async ({ productionApp: app, page, user }) => {
  const horse = await user.createHorse({ name: 'Zoë 🐴' });
  await app.signIn(user);
  await app.pressButton('Settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export my data'),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8')).horses).toEqual([horse]);
});

test.describe('deleting the account', () => {
  test.beforeEach(async ({ app, user }) => {
    await app.signIn(user);
    await app.open('/settings/delete-account');
  });

  test('needs the account’s own e-mail', async ({ app, user }) => {
    await app.fillField('Type your e-mail to confirm', 'other@example.com');
    await app.pressButton('Delete my account');

    await expect(app.getText(`Type ${user.profile.email} to confirm.`)).toBeVisible();
  });

  test('removes it from the server and the device', async ({ app, user }) => {
    await app.fillField('Type your e-mail to confirm', user.profile.email.toUpperCase());
    await app.pressButton('Delete my account');

    await expect(app.getButton('Sign in')).toBeVisible();
    expect((await user.get('/me')).status).toBe(401);
    expect(await app.dumpStorage()).not.toContain(user.profile.id);
  });
});

test('a tab left open by the previous user does not restore their profile', async ({
  app,
  context,
  user,
}) => {
  const nextUser = await signUpOnboardedUser(createHttpTransport(app.serverUrl));
  await app.signIn(user);
  const oldTab = new AppPage(await context.newPage(), app.serverUrl);
  await oldTab.open('/settings/profile');
  await oldTab.fillField('Yard name', 'Oak Yard');
  await app.disconnectApi();
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await app.pressDialogButton('Sign out');
  await app.getButton('Sign in').waitFor();
  await app.reconnectApi();
  await app.submitSignIn(nextUser.credentials);
  await app.getButton('Settings').waitFor();

  await oldTab.pressButton('Save');
  await expect(oldTab.getField('Yard name')).toHaveValue('');
  await app.disconnectApi();
  await app.open('/settings');

  await expect(app.getText(nextUser.profile.email)).toBeVisible();
});
