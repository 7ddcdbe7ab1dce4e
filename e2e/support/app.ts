import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../server/testing';
import { toDay } from '../../src/common/utils/days';

export const USERNAME = 'driver1';

export type Kind = 'Job photo' | 'Receipt' | 'Receiver ticket' | 'Invoice';
type Place = 'Outbox' | 'History' | 'Settings';

export const today = () => toDay(Date.now());

/** What a user does and sees. Screens under the top one stay in the page, hidden. */
export class App {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** A field with its label, its "suggested" mark and its error. */
  fieldBox(label: string) {
    return this.text(label).locator('../..');
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  get home() {
    return this.page.getByRole('group', { name: 'New document' });
  }

  get thumbnails() {
    return this.button(/^Page \d+$/);
  }

  get outboxItems() {
    return this.page.getByTestId('outbox-item').filter({ visible: true });
  }

  get historyItems() {
    return this.page.getByTestId('history-item').filter({ visible: true });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  async open() {
    await this.page.goto(`${this.url}/`);
  }

  async openInNewTab() {
    const other = new App(await this.page.context().newPage(), this.url);
    await other.open();
    return other;
  }

  async signIn(username = USERNAME, password = TEST_PASSWORD) {
    await this.field('Username').fill(username);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
  }

  /** From a fresh install to Home. */
  async start(username = USERNAME, password = TEST_PASSWORD) {
    await this.open();
    await this.tap('Connect');
    await this.signIn(username, password);
    await expect(this.home).toBeVisible();
  }

  /** From Home. */
  async goTo(place: Place) {
    await this.tap(new RegExp(`^${place}`));
    await expect(this.heading(place)).toBeVisible();
  }

  /** Takes photos, and waits until they are stored. */
  async shoot(count = 1) {
    await expect(this.button('Take photo')).toBeEnabled();
    const before = await this.thumbnails.count();
    for (let shot = 0; shot < count; shot++) await this.tap('Take photo');
    await expect(this.thumbnails).toHaveCount(before + count);
  }

  /** Chooses files, by name, in the gallery. */
  async import(files: Record<string, Buffer>) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('Import from gallery'),
    ]);
    await chooser.setFiles(
      Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })),
    );
  }

  async dragPage(from: number, to: number) {
    const middleOf = async (page: number) => {
      const box = (await this.button(`Page ${page}`).boundingBox())!;
      return [box.x + box.width / 2, box.y + box.height / 2] as const;
    };
    const [start, end] = [await middleOf(from), await middleOf(to)];
    await this.page.mouse.move(...start);
    await this.page.mouse.down();
    await this.page.mouse.move(...end, { steps: 10 });
    await this.page.mouse.up();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async save() {
    await this.tap('Save to outbox');
    await expect(this.home).toBeVisible();
  }

  /** From Capture back to Home, with the document queued. */
  async finish(values: Record<string, string>) {
    await this.tap('Done');
    await this.fill(values);
    await this.save();
  }

  /** From Home back to Home. */
  async capture(kind: Kind, values: Record<string, string>, pages = 1) {
    await this.tap(kind);
    await this.shoot(pages);
    await this.finish(values);
  }

  captureJobPhoto(jobNumber = '1040') {
    return this.capture('Job photo', { 'Job number': jobNumber });
  }

  /** On Home. */
  async waitUntilAllSent(timeout?: number) {
    await expect(this.text('Nothing waiting to be sent')).toBeVisible({ timeout });
  }

  /** Nothing on screen tells when a keystroke has reached the disk, a few milliseconds later. */
  async waitUntilStored(text: string) {
    const readRecords = async () => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const [database] = await indexedDB.databases();
      const opened = await result(indexedDB.open(database!.name!));
      return String(await result(opened.transaction('records').objectStore('records').getAll()));
    };
    await expect.poll(() => this.page.evaluate(readRecords)).toContain(text);
  }

  /** Resolves once the service worker has the whole app. */
  async waitUntilInstalled() {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated',
    );
  }
}

export const invoiceFields = () => ({
  Vendor: 'Example Concrete',
  'Invoice number': 'INV-0042',
  Date: today(),
  Amount: '1,234.50',
});
