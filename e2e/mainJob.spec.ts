import sharp from 'sharp';
import { coloursOf, expect, invoiceFields, sheetJpeg, test, today } from './support';

for (const subPath of ['', '/a/b']) {
  test.describe(`served at ${subPath}/`, { tag: subPath ? [] : '@engine' }, () => {
    test.use({ subPath });

    test('a reordered three-page invoice arrives as one PDF', async ({ app, server }) => {
      await app.start();
      await app.tap('Invoice');
      await app.shoot(2);
      await app.import({ 'cover.jpg': await sheetJpeg('blue') });
      await expect(app.thumbnails).toHaveCount(3);
      await app.dragPage(3, 1);
      await app.finish(invoiceFields());
      await app.waitUntilAllSent();

      const [document, ...others] = await server.delivered();
      expect(others).toEqual([]);
      expect(await coloursOf(document!.pages)).toEqual(['blue', 'red', 'red']);
      expect(document!.index.fieldValues).toEqual({
        vendor: 'Example Concrete',
        invoiceNumber: 'INV-0042',
        date: today(),
        amount: '1234.50',
      });
      await app.goTo('History');
      await expect(app.historyItems).toContainText([document!.index.serverDocId]);
    });
  });
}

test('the other three kinds arrive in their own queues', async ({ app, server }) => {
  await app.start();
  await app.capture('Job photo', { 'Job number': '01040', Note: 'North wall' });
  await app.capture('Receiver ticket', {
    Vendor: 'Example Concrete',
    'PO number': '7781',
    'Received date': today(),
  });
  await app.capture('Receipt', {
    Date: today(),
    Merchant: 'Depot',
    Total: '42,50',
    'Job number': '01040',
  });
  await app.waitUntilAllSent(60_000);

  const delivered = (await server.delivered()).map(({ index }) => [
    index.routeQueueId,
    index.fieldValues,
  ]);
  expect(Object.fromEntries(delivered)).toEqual({
    'job-photos': { jobNumber: '01040', note: 'North wall' },
    'receiver-tickets': { vendor: 'Example Concrete', poNumber: '7781', receivedDate: today() },
    receipts: { date: today(), merchant: 'Depot', total: '42.50', jobNumber: '01040' },
  });
});

test('a 12-megapixel camera is stored at 2000 px, or 3000 px on high @long', async ({
  app,
  camera,
  page,
  server,
}) => {
  await camera.show(await sheetJpeg('red', { width: 3000, height: 4000 }));
  await app.start();
  await app.captureJobPhoto();
  await app.goTo('Settings');
  await page.getByRole('radio', { name: /^High/ }).click();
  await app.tap('Back');
  await app.captureJobPhoto();
  await app.waitUntilAllSent();

  const pages = (await server.delivered()).flatMap((document) => document.pages);
  expect(await Promise.all(pages.map((jpeg) => sharp(jpeg).metadata()))).toMatchObject([
    { width: 1500, height: 2000 },
    { width: 2250, height: 3000 },
  ]);
});

test('a reload at any step loses nothing', async ({ app, faultProxy, page, server }) => {
  await app.open();
  await app.tap('Connect');
  await expect(app.heading('Sign in')).toBeVisible();
  await page.reload();
  await app.signIn();
  await expect(app.home).toBeVisible();
  await page.reload();

  await app.tap('Invoice');
  await app.shoot();
  await page.reload();
  await expect(app.thumbnails).toHaveCount(1);
  await app.import({ 'second.jpg': await sheetJpeg('green') });
  await expect(app.thumbnails).toHaveCount(2);

  await app.tap('Done');
  await app.fill(invoiceFields());
  await app.waitUntilStored('234.50');
  await page.reload();
  await expect(app.field('Amount')).toHaveValue(/1,?234\.50/);

  const upload = /^(POST|PATCH) .*\/uploads/;
  const letUploadsThrough = faultProxy.inject(upload, 'stall');
  await app.save();
  await expect.poll(() => faultProxy.count(upload)).toBeGreaterThan(0);
  const letRepliesThrough = faultProxy.inject(/^POST .*\/documents$/, 'holdReply');
  letUploadsThrough();
  await page.reload();
  await expect.poll(server.documents).toHaveLength(1);
  await page.reload();
  letRepliesThrough();
  await app.waitUntilAllSent();

  await page.reload();
  await app.goTo('History');
  await expect(app.historyItems).toHaveCount(1);
  const [document, ...others] = await server.delivered();
  expect(others).toEqual([]);
  expect(await coloursOf(document!.pages)).toEqual(['red', 'green']);
  expect(document!.index.fieldValues).toMatchObject({ invoiceNumber: 'INV-0042' });
});

test('a redirect is explained, and nothing follows it', async ({ app, faultProxy }) => {
  const location = `${app.url}/elsewhere`;
  await app.open();
  await app.tap('Connect');
  faultProxy.inject(/^POST .*\/sessions$/, { status: 307, headers: { location } });
  await app.signIn();

  await expect(app.text(/redirected to another address/)).toBeVisible();
  expect(faultProxy.count(/elsewhere/)).toBe(0);
});

test('another server cannot be used from this one’s page', async ({ app, server }) => {
  await app.open();
  await expect(app.field('Server address')).toHaveValue(app.url);
  await app.fill({ 'Server address': server.url });
  await app.tap('Connect');

  await expect(app.text(/only the server that it was opened from/)).toBeVisible();
});
