import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { TEST_PASSWORD, type TestServer } from '../../server/testing';
import { testPdf } from '../../server/testing/pdfs';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { today, USERNAME } from '../support/app';
import type { User } from './user';

const createInvoice = () =>
  testPdf([
    [
      'Harbor Steel Supply Inc\tINVOICE',
      '100 Dock Road, Tacoma, WA 98402\tInvoice Number: HS-20417',
      `Phone (253) 555-0100\tInvoice Date: ${today()}`,
      'Bill To: Example Builders',
      'Rebar, number 5, 20 foot lengths\t77.10',
      'Total Due\t$77.10',
    ],
  ]);

async function signIn(user: User, username: string) {
  await user.fill({ Username: username, Password: TEST_PASSWORD });
  await user.tap('Sign in');
}

async function saveAndSend(user: User, server: TestServer, count: number) {
  await user.tap('Save to outbox');
  await user.waitFor('the delivery', async () => (await server.delivered()).length >= count);
  await user.see('Nothing waiting to be sent');
  const delivered = await server.delivered();
  expect(delivered).toHaveLength(count);
  expect(delivered.at(-1)!.index.uncheckedPages ?? []).toEqual([]);
  return delivered.at(-1)!;
}

/** In order. Each starts where the last one ended. */
export const STEPS: Record<string, (user: User, server: TestServer) => Promise<unknown>> = {
  async 'signs in'(user, server) {
    await server.addUser(USERNAME);
    await user.driver.get(server.url);
    await user.tap('Connect');
    await signIn(user, USERNAME);
    await user.see('New document');
  },

  async 'sends a photo from the camera, across a reload'(user, server) {
    await user.tap('Job photo');
    await user.tap('Take photo');
    await user.see('Page 1');
    // WebDriver's own refresh bypasses the service worker.
    await user.driver.executeScript('window.isOld = true; location.reload()');
    await user.waitFor('the reload', () => user.driver.executeScript('return !window.isOld'));
    await user.see('Page 1');
    await user.tap('Done');
    await user.fill({ 'Job number': '1040' });
    const { index, pages } = await saveAndSend(user, server, 1);
    expect([index.fieldValues, pages.length]).toEqual([{ jobNumber: '1040' }, 1]);
  },

  async 'reads and sends a receipt'(user, server) {
    await user.tap('Receipt');
    await user.import('Import from gallery', 'a.jpg', await drawReceipt({ day: today() }));
    await user.see('Page 1');
    await user.tap('Done');
    await user.seeValue('Total', '42.50');
    await user.fill({ 'Job number': '1040' });
    const { index } = await saveAndSend(user, server, 2);
    expect(index.fieldValues).toMatchObject({ date: today(), total: '42.50', last4: '4821' });
  },

  async 'reads and sends a PDF'(user, server) {
    const pdf = await createInvoice();
    await user.tap('Invoice');
    await user.import('Import PDF', 'a.pdf', pdf);
    await user.seeValue('Amount', '77.10');
    const { pdfPath } = await saveAndSend(user, server, 3);
    expect((await readFile(pdfPath)).equals(pdf)).toBe(true);
  },

  async 'runs again after Back from another page'(user, server) {
    await user.driver.get(`${server.url}/office/`);
    await user.field('Password');
    await user.driver.executeScript('history.back()');
    await user.see('New document');
    await user.tap('History');
    await user.find('(//*[@data-testid="history-item"])[3]');
  },

  async 'shows the PDF in the office'(user, server) {
    await server.addUser('clerk', { office: true, licensed: false });
    await user.driver.get(`${server.url}/office/`);
    await signIn(user, 'clerk');
    await user.see('Sign out');
    const { serverDocId } = (await server.delivered()).at(-1)!.index;
    await user.driver.get(`${server.url}/office/documents/${serverDocId}`);
    const picture = await user.find('//figure[.//*="Page 1 of 1"]//img[@alt="Page 1"]');
    const hasPrint = await user.driver.executeScript(
      `const [picture] = arguments;
       return picture.decode().then(() => {
         const context = new OffscreenCanvas(800, 1000).getContext('2d');
         context.drawImage(picture, 0, 0, 800, 1000);
         const { data } = context.getImageData(0, 0, 800, 1000);
         return data[0] > 200 && data.some((level) => level < 128);
       });`,
      picture,
    );
    expect(hasPrint).toBe(true);
  },
};
