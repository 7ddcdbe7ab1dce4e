import type { Page } from '@playwright/test';
import { TEST_PASSWORD, TestClient, type TestServer } from '../server/testing';
import { receipt } from '../server/testing/officeClient';
import { toDay } from '../src/common/utils/days';
import { expect, test, USERNAME } from './support';
import { App } from './support/app';
import { expectAccessible } from './support/office';
import { printPaper } from './support/printedPaper';

test.use({ subPath: '/a/b', viewport: { width: 1366, height: 768 }, hasTouch: false });

const today = toDay(Date.now());
const isMisread = (n: number) => n % 10 === 4;
const PERSONAL = [17, 52, 91];

/** Receipt n is for n.49, which a misreading makes n.99. The list shows the highest n first. */
async function sendReceipts(server: TestServer, count: number) {
  const phone = new TestClient(server);
  await phone.signIn(USERNAME);
  const ids: string[] = [];
  for (let n = 1; n <= count; n++) {
    const { jpeg, text } = await printPaper([
      `Store ${n}`,
      today,
      `Nails|${n}.49`,
      `TOTAL|${n}.49`,
    ]);
    const values = { date: today, merchant: `Store ${n}`, total: `${n}.${isMisread(n) ? 99 : 49}` };
    const changes = { suggestedKeys: Object.keys(values), pageTexts: [text] };
    ids.push(await phone.create(receipt([await phone.upload(jpeg)], values, changes)));
  }
  phone.close();
  return ids;
}

async function startReviewing(app: App, server: TestServer, count: number) {
  await server.addUser('clerk', { office: true, licensed: false });
  const ids = await sendReceipts(server, count);
  await app.page.goto(`${app.url}/office/documents/${ids.at(-1)}?look=any`);
  await app.signIn('clerk', TEST_PASSWORD);
}

/** Until the page of receipt n takes a decision. */
function waitFor(page: Page, n: number) {
  return page.waitForFunction(
    (title) => document.title.startsWith(title) && document.querySelector('#check:enabled'),
    `Store ${n} `,
  );
}

test('by keyboard, a clerk takes 100 receipts to an empty "Needs a look" @long', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  await startReviewing(app, server, 100);
  for (let n = 100; n >= 1; n--) {
    await waitFor(page, n);
    if (n === 94 || n === 90) await expectAccessible(page);
    if (PERSONAL.includes(n)) {
      await page.keyboard.type('vPersonal');
      if (n === 91) await expectAccessible(page);
    } else if (isMisread(n)) await page.keyboard.type(n > 50 ? 'p' : `3${n}.49`);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByRole('heading', { name: 'Nothing needs a look' })).toBeVisible();
  await expectAccessible(page);

  // 1.49 + 2.49 + … + 100.49, less the three that are void.
  await page.goto(`${app.url}/office/`);
  await expect(page.getByText('97 documents')).toBeVisible();
  await expect(page.getByText('4,937.53')).toBeVisible();
  expect((await server.documents()).filter(({ correctedBy }) => correctedBy)).toHaveLength(10);
});

test('Enter checks only what was on screen, and typed text is not lost @long', async ({
  app,
  context,
  faultProxy,
  page,
  server,
}) => {
  const total = page.getByLabel('Total');
  const listUnchecked = () => server.core.catalog.search({ look: 'any' }).all();
  let showPicture = () => {};
  await startReviewing(app, server, 3);
  await waitFor(page, 3);
  await expect(page.locator('.mark')).toHaveCount(3);
  for (const part of [page.getByRole('img', { name: 'Page 1' }), page.locator('#check')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  const isShown = new Promise<void>((resolve) => (showPicture = resolve));
  await page.route('**/pages/1', (route) => isShown.then(() => route.continue()));
  await page.keyboard.down('Enter');
  await expect(page).toHaveTitle(/^Store 2/);
  await page.keyboard.up('Enter');
  await page.keyboard.down('Enter');
  showPicture();
  await waitFor(page, 2);
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');

  await page.keyboard.type('35.00');
  await page.keyboard.press('Escape');
  const [question] = await Promise.all([
    page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type())),
    page.keyboard.press('ArrowRight'),
  ]);
  expect([question, (await listUnchecked()).length]).toEqual(['beforeunload', 2]);

  faultProxy.inject(/\/form-token$/, { status: 502 }, { times: 1 });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('does not answer');
  await context.clearCookies();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('sign-in has ended');
  await expect(total).toHaveValue('5.00');

  const other = await context.newPage();
  await other.goto(`${app.url}/office/sign-in`);
  await new App(other, app.url).signIn('clerk', TEST_PASSWORD);
  await expect(other.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Fixed Store 2: Total 2.49 → 5.00')).toBeVisible();
});
