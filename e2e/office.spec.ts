import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { TEST_PASSWORD, TestClient, testJpeg, type TestServer } from '../server/testing';
import { receipt } from '../server/testing/officeClient';
import { drawReceipt } from '../test/receipts/drawReceipt';
import { expect, sheetJpeg, test, USERNAME } from './support';
import { expectAccessible } from './support/office';

const MERCHANTS = ['Harbor Hardware', 'Café Olé', 'Northside Fuel', 'Quarry Road Lumber'];

test.use({ paper: false, subPath: '/company/capture' });

/** Receipt n is for n.00, in November if n is even, and every fiftieth is a refund. */
async function sendReceipts(server: TestServer) {
  await server.addUser('ana', { displayName: 'Ana Muñoz' });
  const phone = new TestClient(server);
  await phone.signIn('ana');
  const photo = await drawReceipt({ day: '2026-11-12' });
  const send = async (n: number) => {
    const date = `2026-${n % 2 ? 12 : 11}-12`;
    const values = { date, total: String(n), merchant: MERCHANTS[n % 4]! };
    const ref = await phone.upload(n === 216 || n > 490 ? photo : testJpeg(String(n)));
    const text = n === 216 ? 'Brass GROMMET' : 'Deck screws';
    await phone.create(
      receipt([ref], values, {
        refund: n % 50 === 0,
        suggestedKeys: n % 9 ? [] : ['total'],
        pageTexts: [{ lines: [{ text, box: [0, 0, 1, 0.1] }] }],
      }),
    );
  };
  for (let first = 1; first <= 500; first += 50) {
    await Promise.all(Array.from({ length: 50 }, (_, at) => send(first + at)));
  }
  phone.close();
}

/** Reaches a link, button or field by Tab alone. */
async function tabTo(page: Page, name: string | RegExp) {
  const target = page
    .getByRole('link', { name })
    .or(page.getByRole('button', { name }))
    .or(page.getByLabel(name))
    .first();
  await target.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab does not reach ${name}`);
}

async function follow(page: Page, name: string | RegExp) {
  await tabTo(page, name);
  await page.keyboard.press('Enter');
}

test('by keyboard, a clerk finds a receipt, exports a month and gets a retake @long', async ({
  app,
  camera,
  server,
  context,
}) => {
  test.slow();
  await server.addUser('clerk', { office: true, licensed: false, displayName: 'Pat Lee' });
  await Promise.all([sendReceipts(server), app.start()]);
  await app.capture('Job photo', { 'Job number': '1040' });
  await app.waitUntilAllSent();
  // The app's service worker is in control, and must leave these pages alone.
  await app.waitUntilInstalled();

  const page = await context.newPage();
  const type = (text: string) => page.keyboard.type(text);
  await page.setViewportSize({ width: 1366, height: 900 });
  await page.goto(`${app.url}/office`);
  await expectAccessible(page);
  await tabTo(page, 'Username');
  await type('clerk');
  await tabTo(page, 'Password');
  await type(`${TEST_PASSWORD}\n`);
  await expect(page.getByText('501 documents')).toBeVisible();
  expect(await context.cookies()).toMatchObject([
    { path: '/company/capture/office', httpOnly: true },
  ]);
  await expectAccessible(page);

  await type('grommet\n');
  await expect(page.getByText('1 receipt · 216.00')).toBeVisible();
  await follow(page, 'Harbor Hardware');
  await expect(page.getByRole('img', { name: /^Page 1/ })).toHaveJSProperty('naturalWidth', 900);
  await expectAccessible(page);

  await page.goto(`${app.url}/office/`);
  await tabTo(page, /^From$/);
  await type('11012026');
  await tabTo(page, /^To$/);
  await type('11302026');
  await follow(page, 'Find');
  // 2 + 4 + … + 500, less twice the refunds 50 + 100 + … + 500.
  await expect(page.getByText('250 receipts · 57,250.00')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), follow(page, 'Export CSV')]);
  const rows = parse<{ Amount: string }>(await readFile(await download.path()), {
    bom: true,
    columns: true,
  });
  expect(rows.reduce((sum, { Amount }) => sum + Number(Amount), 0)).toBe(57_250);

  await page.goto(`${app.url}/office/`);
  await follow(page, 'Job 1040');
  await page.waitForURL(/documents/);
  const original = page.url();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('Receipt · Ana Muñoz')).toBeVisible();
  await page.waitForLoadState();
  await page.keyboard.press('ArrowLeft');
  await page.waitForURL(original);
  await type('r');
  await expect(page.getByLabel(`Note for ${USERNAME}`)).toBeFocused();
  await type('The meter is out of focus\n');
  await expect(page.getByText(/^Pat Lee asked on/)).toBeVisible();
  await expectAccessible(page);

  await app.page.bringToFront();
  await app.page.reload();
  await expect(app.text(/^Pat Lee, .*“The meter is out of focus”/)).toBeVisible();
  await camera.show(await sheetJpeg('blue'));
  await app.tap('Retake');
  await app.shoot();
  await app.finish({});
  await expect(app.button('Retake')).toBeHidden();
  await app.waitUntilAllSent();

  await page.bringToFront();
  await page.reload();
  await follow(page, 'Open the correction');
  await expect(page.getByText('sent a correction with a new photo')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`${app.url}/office/?look=retake`);
  await expect(page.getByText('No document matches')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`${app.url}/office/documents/unknown`);
  await expectAccessible(page);
  await follow(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
