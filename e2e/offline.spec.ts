import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { drawReceipt } from '../test/receipts/drawReceipt';
import { skipPausesBetweenTaps } from './support/browser';
import { App, expect, test, today, WEB_ROOT } from './support';

test.describe('under a sub-path', () => {
  test.use({ subPath: '/a/b' });

  test('after one visit it works offline, recognition included @engine @long', async ({
    app,
    camera,
    context,
    faultProxy,
    server,
  }) => {
    const readReceipt = async (total: string) => {
      await camera.show(await drawReceipt({ day: today(), total }));
      await app.tap('Receipt');
      await app.shoot();
      await app.tap('Done');
      await expect(app.field('Total')).toHaveValue(total, { timeout: 90_000 });
      await app.fill({ 'Job number': '1040' });
      await app.save();
    };
    await app.start();
    await readReceipt('42.50');
    await app.waitUntilAllSent();
    await app.waitUntilInstalled();

    const reconnect = faultProxy.inject(/./, 'dropRequest');
    await (await context.newCDPSession(app.page)).send('Network.clearBrowserCache');
    await app.open();
    await context.setOffline(true);
    await readReceipt('19.75');
    await expect(app.text('Waiting for connection')).toBeVisible();

    reconnect();
    await context.setOffline(false);
    await app.waitUntilAllSent();
    const totals = (await server.documents()).map(({ fieldValues }) => fieldValues.total);
    expect(totals).toEqual(['42.50', '19.75']);
  });

  test('it can be added to the home screen', async ({ app, context, page }) => {
    await app.open();
    const session = await context.newCDPSession(page);
    const { errors, manifest } = await session.send('Page.getAppManifest');
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ startUrl: `${app.url}/`, scope: `${app.url}/` });
    // Every test runs in a private window.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });
});

test.describe('when the server gets a new version', () => {
  test.use({
    async webRoot({}, use, { outputDir }) {
      const copy = path.join(outputDir, 'web');
      const isNeeded = (file: string) => !file.endsWith('.br') && path.basename(file) !== 'ocr';
      await cp(WEB_ROOT, copy, { recursive: true, filter: isNeeded });
      await use(copy);
      await rm(copy, { recursive: true });
    },
  });

  test('it waits for the next launch, and the draft survives', async ({ app, page, webRoot }) => {
    const edit = async (name: string, from: RegExp, to: string) => {
      const file = path.join(webRoot, name);
      await writeFile(file, (await readFile(file, 'utf8')).replace(from, to));
    };
    await app.start();
    await app.waitUntilInstalled();
    await app.tap('Job photo');
    await app.shoot();
    await app.tap('Done');
    await app.fill({ 'Job number': '1040' });

    await edit('index.html', /<title>.*<\/title>/, '<title>Next version</title>');
    await edit('sw.js', /(?<=url:"index.html",revision:")\w+/, 'next');
    const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
    await registration.evaluate((current) => current.update());
    await expect.poll(() => registration.evaluate(({ waiting }) => waiting !== null)).toBe(true);
    await app.fill({ Note: 'Typed after the download' });
    await app.waitUntilStored('Typed after the download');
    await expect(page).toHaveTitle('Field Capture');

    await page.reload();
    await expect(page).toHaveTitle('Next version');
    await expect(app.field('Note')).toHaveValue('Typed after the download');
    await expect(app.thumbnails).toHaveCount(1);
  });
});

test('it works under a certificate that was only clicked through', async ({
  playwright,
  launchOptions,
  server,
}) => {
  const args = launchOptions.args!.filter((arg) => !arg.includes('spki'));
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  try {
    const app = new App(await browser.newPage(), server.url);
    await skipPausesBetweenTaps(app.page.context());
    await app.open().catch(() => undefined);
    await app.page.locator('#details-button').click();
    await app.page.locator('#proceed-link').click();
    await app.tap('Connect');
    await app.signIn();
    await expect(app.home).toBeVisible();
    await app.page.context().setOffline(true);
    await app.captureJobPhoto();
    await app.page.context().setOffline(false);
    await app.waitUntilAllSent();

    expect(await server.documents()).toHaveLength(1);
    expect(await app.page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
  } finally {
    await browser.close();
  }
});
