import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { TEST_PASSWORD, TestClient, testJpeg, type TestServer } from '../server/testing';
import { receipt } from '../server/testing/officeClient';
import { expect, test, USERNAME } from './support';
import { expectAccessible } from './support/office';

test.use({ subPath: '/a/b', viewport: { width: 1366, height: 768 }, hasTouch: false });

/** Receipt n is for n.00. The first ten are of November, and for job 1040. */
async function sendReceipts(server: TestServer) {
  await server.setList('jobs', 'Job Number,Job Name\n1040,Río Clinic\n1041,Dam');
  const phone = new TestClient(server);
  await phone.signIn(USERNAME);
  const sending = Array.from({ length: 60 }, async (_, at) => {
    const [date, jobNumber] = at < 10 ? ['2026-11-12', '1040'] : ['2026-12-12', '1041'];
    const values = { date, jobNumber, merchant: `Store ${at + 1}`, total: String(at + 1) };
    await phone.create(receipt([await phone.upload(testJpeg(String(at)))], values));
  });
  await Promise.all(sending);
  phone.close();
  await server.delivered();
}

test('the list sorts, keeps its place, offers jobs and exports the dates on screen @long', async ({
  app,
  page,
  server,
}) => {
  const link = (name: string) => page.getByRole('link', { name, exact: true });
  const readScroll = () => page.evaluate(() => scrollY);
  await server.addUser('clerk', { office: true, licensed: false });
  await sendReceipts(server);
  await page.goto(`${app.url}/office/`);
  await app.signIn('clerk', TEST_PASSWORD);
  await link('Amount').click();
  await page.waitForURL(/sort=-amount/);
  await expect(link('Store 48')).toBeInViewport();

  await link('Store 20').scrollIntoViewIfNeeded();
  const scrolled = await readScroll();
  for (const goBack of [() => page.goBack(), () => link('‹ Documents').click()]) {
    await link('Store 20').click();
    await expect(page.getByRole('heading', { name: 'Store 20' })).toBeVisible();
    await goBack();
    await expect(link('Store 20')).toBeFocused();
    expect(await readScroll()).toBe(scrolled);
  }

  await page.getByLabel('To', { exact: true }).fill('2026-11-30');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await downloading).path());
  expect(parse(csv, { bom: true, columns: true })).toHaveLength(10);

  await page.getByLabel('To', { exact: true }).clear();
  await page.getByRole('combobox', { name: 'Job' }).pressSequentially('rio');
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText(['1040 Río Clinic']);
  await expectAccessible(page);
  for (const key of ['ArrowDown', 'Enter', 'Enter']) await page.keyboard.press(key);
  await page.waitForURL(/job=1040/);
  await expect(page.getByText('10 receipts · 55.00')).toBeVisible();
});
