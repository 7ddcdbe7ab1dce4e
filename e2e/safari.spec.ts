import { testPdf } from '../server/testing/pdfs';
import { drawReceipt } from '../test/receipts/drawReceipt';
import { type App, expect, invoiceFields, test, today } from './support';
import { writeOldSafariScript } from './support/oldSafari';
import { runBeforeEveryScript } from './support/prelude';

// What is particular to Safari, acted out in Chromium. `npm run test:browsers` drives WebKit itself.

const MEMORY_MB = 512;
const LIMIT_MEMORY = `
  WebAssembly.Memory = new Proxy(WebAssembly.Memory, {
    construct(Memory, [limits]) {
      if (limits.shared && limits.maximum > ${MEMORY_MB * 16}) throw new RangeError('Out of memory');
      return new Memory(limits);
    },
  });`;

async function importReceipt(app: App) {
  await app.tap('Receipt');
  await app.import({ 'receipt.jpg': await drawReceipt({ day: today() }) });
  await expect(app.thumbnails).toHaveCount(1);
  await app.tap('Done');
}

test.describe('with only the APIs of Safari 16.4', () => {
  runBeforeEveryScript(writeOldSafariScript);

  test('a photo, a receipt and a PDF are captured, read and sent @engine @long', async ({
    app,
    page,
    server,
  }) => {
    const lacks = () => ['estimate' in navigator.storage, 'groupBy' in Object, 'canParse' in URL];
    await app.start();
    await app.waitUntilInstalled();
    await app.captureJobPhoto();

    await importReceipt(app);
    await expect(app.field('Total')).toHaveValue('42.50', { timeout: 60_000 });
    // The engine's threads sleep, and would not answer.
    const workers = page.workers().filter((worker) => !worker.url().includes('ocr'));
    const scopes = [page, ...workers, ...page.context().serviceWorkers()];
    expect(scopes.length).toBeGreaterThan(2);
    for (const scope of scopes) expect(await scope.evaluate(lacks)).toEqual([false, false, false]);
    await app.fill({ 'Job number': '1040' });
    await app.save();

    await app.tap('Invoice');
    const lines = [
      'Harbor Steel Supply Inc\tINVOICE',
      'Thank you for your business. Payment is due within thirty days of the date above.',
      'Total Due\t$77.10',
    ];
    const choosing = page.waitForEvent('filechooser');
    await app.tap('Import PDF');
    const buffer = await testPdf([lines]);
    await (await choosing).setFiles({ name: 'a.pdf', mimeType: 'application/pdf', buffer });
    await expect(app.field('Amount')).toHaveValue('77.10', { timeout: 60_000 });
    await app.tap(/^a.pdf/);
    await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
    await app.tap('Close');
    await app.fill(invoiceFields());
    await app.save();

    await app.waitUntilAllSent(60_000);
    const unchecked = (await server.delivered()).map(({ index }) => index.uncheckedPages ?? []);
    expect(unchecked).toEqual([[], [], []]);
  });
});

test.describe(`with ${MEMORY_MB} MB of shared memory`, () => {
  runBeforeEveryScript(() => LIMIT_MEMORY);

  test('a receipt is read, and the engine is fetched once @engine @long', async ({
    app,
    faultProxy,
  }) => {
    await app.start();
    await importReceipt(app);
    await expect(app.field('Total')).toHaveValue('42.50', { timeout: 60_000 });
    expect(faultProxy.count(/rec_infer/)).toBe(1);
  });
});

test.describe(() => {
  test.use({ paper: false });

  test('a page that Back restores from memory runs the app again', async ({ app, page }) => {
    await app.start();
    // WebKit takes the lock from a page that it keeps for Back.
    await page.evaluate(async () => {
      const [lock] = (await navigator.locks.query()).held!;
      await navigator.locks.request(lock!.name!, { steal: true }, () => {});
    });
    await expect(app.text('Open in another tab')).toBeVisible();
    await page.evaluate(() =>
      dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })),
    );
    await expect(app.home).toBeVisible();
  });

  const actAsIphone = (app: App, standalone: boolean) =>
    app.page.addInitScript(`navigator.standalone = ${standalone}`);
  const INSTALL = 'Add this app to your Home Screen';

  test('an iPhone is led to install first, and is told the risk to unsent work @long', async ({
    app,
    faultProxy,
    page,
  }) => {
    await actAsIphone(app, false);
    await page.goto(`${app.url}/#user=lee&invite=code`);
    await expect(app.text(/Choose your password here first/)).toBeVisible();
    await expect(app.button('Open in the App Store version')).toBeVisible();
    await expect(app.text(/installed app/)).toBeHidden();
    await app.tap('Cancel');
    await expect(app.text(INSTALL)).toBeVisible();
    await app.start();
    await expect(app.text(/sign in there as driver1/)).toBeVisible();

    faultProxy.inject(/\/uploads/, 'stall');
    await app.captureJobPhoto();
    await expect(app.text(INSTALL)).toBeHidden();
    await expect(app.text(/deletes unsent documents after 7 days/)).toBeVisible();
    await app.goTo('Outbox');
    await expect(app.text(/deletes unsent documents after 7 days/)).toBeVisible();
  });

  test('the app on the Home Screen does not ask to be installed @long', async ({ app }) => {
    await actAsIphone(app, true);
    await app.start();
    await expect(app.text(INSTALL)).toBeHidden();
  });
});
