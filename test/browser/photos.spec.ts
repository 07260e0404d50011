import { createImage } from '../support/images';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, user }) => {
  await app.signIn(user);
  await app.pressButton('Add a horse to get started');
});

test('a failed upload can be retried', async ({ app, page, user }) => {
  await page.route('**/photo', (route) => route.abort(), { times: 1 });
  await app.fillField('Name', 'Fern');
  await app.selectChip('Mare');
  await app.choosePhoto(await createImage(64, 64).png().toBuffer());
  await app.getButton('Remove photo').waitFor();
  await app.pressButton('Save');

  await app.pressDialogButton('Retry');

  await expect
    .poll(() => user.listAll('/horses'))
    .toMatchObject([{ photoFileId: expect.any(String) }]);
});

for (const mimeType of ['image/jpeg', 'text/plain']) {
  test(`a text file of type ${mimeType} is refused`, async ({ app }) => {
    await app.choosePhoto(Buffer.from('not an image'), mimeType);

    await expect(app.getText('That photo can’t be used')).toBeVisible();
  });
}
