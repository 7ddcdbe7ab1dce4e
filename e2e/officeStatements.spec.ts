import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { TEST_PASSWORD, TestClient, type TestServer } from '../server/testing';
import { receipt } from '../server/testing/officeClient';
import { DAY_MS } from '../server/utils/time';
import { toDay } from '../src/common/utils/days';
import { expect, test, USERNAME } from './support';
import { expectAccessible } from './support/office';
import { printPaper } from './support/printedPaper';

test.use({ subPath: '/a/b', viewport: { width: 1366, height: 768 }, hasTouch: false });

const daysAgo = (count: number) => toDay(Date.now() - count * DAY_MS);
const STATEMENT = [
  'Transaction Date,Card No.,Description,Debit,Credit',
  `${daysAgo(9)},4417,HARBOR HARDWARE #12,216.40,`,
  `${daysAgo(8)},4417,TST* CASA VERANO,48.00,`,
  `${daysAgo(7)},4417,ANNUAL FEE,95.00,`,
  `${daysAgo(6)},4417,SHELL OIL 57442255,62.16,`,
].join('\r\n');

async function sendReceipt(server: TestServer, date: string, merchant: string, total: string) {
  const phone = new TestClient(server);
  await phone.signIn(USERNAME);
  const { jpeg, text } = await printPaper([merchant, date, `TOTAL|${total}`]);
  const values = { date, merchant, total, last4: '4417' };
  await phone.create(receipt([await phone.upload(jpeg)], values, { pageTexts: [text] }));
  phone.close();
}

test('a clerk imports a statement, accepts a tip, chases a receipt and closes it @long', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const follow = (name: string | RegExp) => page.getByRole('link', { name }).click();
  const see = (text: string | RegExp) => expect(page.getByText(text)).toBeVisible();
  await server.addUser('clerk', { office: true, licensed: false });
  await sendReceipt(server, daysAgo(9), 'Harbor Hardware', '216.40');
  await sendReceipt(server, daysAgo(8), 'Casa Verano', '40.00');
  await page.goto(`${app.url}/office/statements`);
  await app.signIn('clerk', TEST_PASSWORD);
  await see('No statement yet');
  await expectAccessible(page);

  const file = { name: 'December.csv', mimeType: 'text/csv', buffer: Buffer.from(STATEMENT) };
  await page.getByLabel('The bank’s CSV file').setInputFiles(file);
  await press('Read the file');
  await see('4 charges for 421.56');
  await expectAccessible(page);
  await press('Keep this statement');
  await page.getByLabel('Whose card is 4417?').selectOption({ label: USERNAME });
  await expectAccessible(page);
  await press('Name the holder');

  await see('Ask for 2 receipts');
  await follow('Review proposals');
  await see('A tip of 8.00 (20%)?');
  await expect(page.getByRole('button', { name: 'Accept and fix' })).toBeEnabled();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await see('Tied: TST* CASA VERANO 48.00');

  await follow('ANNUAL FEE');
  await expect(page.getByRole('button', { name: /^Ask/ })).toBeEnabled();
  await expectAccessible(page);
  await page.keyboard.type('eThe bank’s fee\n');
  await see('Explained: ANNUAL FEE 95.00');
  await follow('‹ Statement');
  await press('Ask for 1 receipt');
  await see('Waiting for 1 receipt');

  await sendReceipt(server, daysAgo(6), 'Shell', '62.16');
  await page.reload();
  await see('Nothing is open');
  await expect(page.getByRole('link', { name: /^Tied/ })).toContainText('326.56');
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), follow('Export CSV')]);
  expect(parse(await readFile(await download.path()), { bom: true })).toHaveLength(5);
  await follow('Documents');
  await see('3 receipts · 326.56');
});
