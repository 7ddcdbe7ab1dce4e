import sharp from 'sharp';
import { colourOf, expect, test } from './support';

test.use({ paper: false });

const MEGABYTE = 1024 * 1024;

test('a full disk gives a clear message and damages nothing @long', async ({
  app,
  faultProxy,
  page,
  server,
}) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const create = { width: 2000, height: 2000, channels: 3, background: 'grey', noise } as const;
  const large = { 'large.jpg': await sharp({ create }).jpeg().toBuffer() };
  // The app's own offline copy would use up so small a quota.
  faultProxy.inject(/sw\.js/, { status: 404 });
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: app.url, quotaSize: MEGABYTE });
  await app.start();
  await app.tap('Job photo');
  await app.shoot();

  await app.import(large);
  await expect(app.text(/^Could not save: storage may be full/)).toBeVisible();
  await page.reload();
  await expect(app.thumbnails).toHaveCount(1);

  await session.send('Storage.overrideQuotaForOrigin', { origin: app.url });
  await app.import(large);
  await expect(app.thumbnails).toHaveCount(2);
  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();
  const { pages } = (await server.delivered())[0]!;
  expect(pages).toHaveLength(2);
  expect(await colourOf(pages[0]!)).toBe('red');
});

test('low storage is pointed out before a capture @long', async ({ app, page }) => {
  // Chromium always reports 10 GB to spare, so this stands in for a browser that tells.
  await page.addInitScript((quota) => {
    navigator.storage.estimate = async () => ({ quota, usage: quota / 2 });
  }, 300 * MEGABYTE);
  await app.start();
  await app.tap('Job photo');

  await expect(page.getByRole('dialog')).toContainText('Less than 200 MB is free');
  await app.tap('Capture anyway');
  await app.shoot();
});

test('where the browser will not promise to keep data, unsent work gets a warning @long', async ({
  app,
  page,
}) => {
  const warning = app.text(/This browser may clear unsent documents/);
  await app.start();
  expect(await page.evaluate(() => navigator.storage.persist())).toBe(false);
  await expect(warning).toBeHidden();

  await app.tap('Job photo');
  await app.shoot();
  await app.tap('Back');
  await expect(warning).toBeVisible();

  await app.tap(/^Continue draft/);
  await app.fill({ 'Job number': '1040' });
  await app.save();
  await app.waitUntilAllSent();
  await expect(warning).toBeHidden();
});
