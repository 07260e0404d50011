import { createImage } from '../support/images';
import { expect, test } from './support/fixtures';

test('a new user logs care and training that only they can see', async ({
  productionApp: app,
  secondDevice,
  user,
}) => {
  await test.step('sign up and add a horse', async () => {
    await app.signUp();
    await app.pressButton('Next');
    await app.getText(/Reminders ring in the phone app/).waitFor();
    await app.pressButton('Next');
    await app.pressButton('Add my horse');
    await app.fillField('Name', 'Juniper');
    await app.selectChip('Mare');
    await app.choosePhoto(await createImage(2400, 1200).png().toBuffer());
    await app.getButton('Remove photo').waitFor();
    await app.saveForm();
  });

  await test.step('log a farrier visit without typing', async () => {
    await app.pressButton('Log health');
    await app.selectChip('Farrier');
    await app.selectChip('New shoes');
    await app.selectRating(8);
    await app.saveForm();
  });

  await test.step('log a schooling session', async () => {
    await app.pressButton('Log training');
    await app.selectChip('Flat Work');
    await app.fillField('Minutes', '40');
    await app.selectRating(6);
    await app.saveForm();
  });

  await test.step('edit the session', async () => {
    await app.openTab('Training');
    await app.pressButton(/^Flat Work/);
    await app.pressButton('Edit');
    await app.selectRating(7);
    await app.saveForm();
    await app.goBack();
  });

  await test.step('find both after a reload', async () => {
    await expect(app.page).toHaveURL(/training$/);
    await app.page.reload();
    await expect(app.getButton(/^Flat Work.*40 min.*Rated 7/)).toBeVisible();
    await app.openTab('Health');
    await expect(app.getButton(/^New shoes.*Juniper.*Rated 8/)).toBeVisible();
  });

  await test.step('see the resized photo', async () => {
    await app.openTab('My Horses');
    await expect(app.getButton(/^Juniper/).locator('img')).toHaveJSProperty('naturalWidth', 1024);
  });

  await test.step('find neither in a second account', async () => {
    await secondDevice.signIn(user);
    await secondDevice.openTab('Health');
    await expect(secondDevice.getText('No health records yet')).toBeVisible();
    await secondDevice.openTab('Training');
    await expect(secondDevice.getText('No sessions yet')).toBeVisible();
  });
});
