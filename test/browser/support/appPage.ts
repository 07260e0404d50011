import { expect, type Page } from '@playwright/test';
import type { MemoryReminders } from '../../../dev/standIns/memoryReminders';
import { generateEmail, generatePassword } from '../../support/testUser';

declare global {
  var reminders: MemoryReminders;
}

type Name = string | RegExp;

const isApiUrl = (url: URL) => url.protocol === 'http:' && !/^\/app(\/|$)/.test(url.pathname);

/** Drives the app by the roles and labels that a user sees. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly serverUrl: string,
  ) {}

  getText(text: Name) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getChip(name: Name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async open(path = '') {
    await this.page.goto(`${this.serverUrl}/app${path}`);
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async goBack() {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  async pressButton(name: Name) {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: Name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async selectChip(name: Name) {
    await this.getChip(name).click();
  }

  async selectRating(rating: number) {
    await this.page.getByRole('slider').getByText(String(rating), { exact: true }).click();
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  /** Presses Save and waits until the form has closed. */
  async saveForm() {
    await this.pressButton('Save');
    await expect(this.getButton('Save').or(this.getButton('Retry'))).toBeHidden();
  }

  async choosePhoto(buffer: Buffer, mimeType = 'image/png') {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton('Choose photo'),
    ]);
    await chooser.setFiles({ name: 'photo', mimeType, buffer });
  }

  async openSignIn() {
    await this.open();
    await this.pressButton('Skip');
  }

  async submitSignIn({ email, password }: { email: string; password: string }) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  async signIn({ credentials }: { credentials: { email: string; password: string } }) {
    await this.openSignIn();
    await this.submitSignIn(credentials);
    await this.page.getByRole('tab', { name: 'Dashboard' }).waitFor();
  }

  async signUp() {
    await this.openSignIn();
    await this.pressButton('New here? Create an account');
    await this.fillField('Your name', 'Alex');
    await this.fillField('E-mail', generateEmail());
    await this.fillField('Password', generatePassword());
    await this.pressButton('Create account');
  }

  /** Simulates a phone with no network: the app's own files still load, and the API does not. */
  async disconnectApi() {
    await this.page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
  }

  async reconnectApi() {
    await this.page.unroute(isApiUrl);
  }

  async setNotificationPermission(permission: 'granted' | 'denied') {
    await this.page.evaluate((value) => globalThis.reminders.setPermission(value), permission);
  }

  /** Waits until the pending notifications are at exactly `expected`, as `YYYY-MM-DDTHH:mm` in UTC. */
  async expectPendingTimes(expected: string[]) {
    const listPendingTimes = async () => {
      const pending = await this.page.evaluate(() => globalThis.reminders.listPending());
      return pending.map(({ at }) => at.toISOString().slice(0, 16)).sort();
    };
    await expect.poll(listPendingTimes).toEqual(expected);
  }

  dumpStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }
}
