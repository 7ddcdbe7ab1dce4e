import { drawReceipt } from '../test/receipts/drawReceipt';
import { coloursOf, expect, invoiceFields, sheetJpeg, test, today, USERNAME } from './support';

const CREATE = /^POST .*\/documents$/;

test('check 1: reject a non-HTTPS server URL', async ({ app, faultProxy }) => {
  await app.open();
  await app.fill({ 'Server address': app.url.replace('https', 'http') });
  await app.tap('Connect');

  await expect(app.fieldBox('Server address')).toContainText('must start with https://');
  await expect(app.heading('Server setup')).toBeVisible();
  expect(faultProxy.count(/\/api\//)).toBe(0);
});

test('check 2: block an unlicensed user', async ({ app, server }) => {
  server.unlicense(USERNAME);
  await app.open();
  await app.tap('Connect');
  await app.signIn();

  await expect(app.text('User not licensed for mobile capture')).toBeVisible();
  await expect(app.heading('Sign in')).toBeVisible();
  await expect(app.home).toBeHidden();
});

test('check 3: hide disabled document kinds', async ({ app, server }) => {
  server.setKinds(USERNAME, ['cc_receipt', 'ap_invoice']);
  await app.start();

  await expect(app.home.getByRole('button')).toHaveText(['Receipt', 'Invoice']);
});

test('check 4: submit a multi-page invoice as one document', async ({
  app,
  camera,
  faultProxy,
  server,
}) => {
  await app.start();
  await app.tap('Invoice');
  await app.shoot();
  for (const colour of ['green', 'blue'] as const) {
    await app.tap('Done');
    await camera.show(await sheetJpeg(colour));
    await app.tap('Add page');
    await app.shoot();
  }
  const release = faultProxy.inject(CREATE, 'holdReply');
  await app.finish(invoiceFields());
  await app.goTo('Outbox');
  await expect(app.outboxItems).toHaveText([/Sending/]);
  release();

  await expect(app.text('Sent today (1)')).toBeVisible();
  const documents = await server.delivered();
  expect(documents).toHaveLength(1);
  expect(await coloursOf(documents[0]!.pages)).toEqual(['red', 'green', 'blue']);
});

test('check 5: pre-fill receipt fields as suggestions @engine', async ({ app, camera, server }) => {
  await camera.show(await drawReceipt({ day: today(), total: '42.50' }));
  await app.start();
  await app.tap('Receipt');
  await app.shoot();
  await app.tap('Done');

  await expect(app.field('Total')).toHaveValue('42.50', { timeout: 90_000 });
  await expect(app.field('Merchant')).toHaveValue('Harbor Hardware');
  await expect(app.fieldBox('Total')).toContainText('suggested');
  await expect(app.fieldBox('Merchant')).toContainText('suggested');

  await app.fill({ Total: '40.00', 'Job number': '1040' });
  await expect(app.fieldBox('Total')).not.toContainText('suggested');
  await app.save();
  await app.waitUntilAllSent();

  const [document] = await server.delivered();
  expect(document!.index.fieldValues).toMatchObject({
    total: '40.00',
    merchant: 'Harbor Hardware',
  });
  expect(document!.index.suggestedKeys).toContain('merchant');
  expect(document!.index.suggestedKeys).not.toContain('total');
});

test('check 6: reject tax above total', async ({ app, faultProxy }) => {
  await app.start();
  await app.tap('Receipt');
  await app.shoot();
  await app.tap('Done');
  await app.fill({ Date: today(), Merchant: 'Depot', 'Job number': '1040', Tax: '10', Total: '5' });
  await app.tap('Save to outbox');

  await expect(app.fieldBox('Tax')).toContainText('Tax must not exceed the total');
  await app.open();
  await app.goTo('Outbox');
  await expect(app.outboxItems).toHaveText([/Draft/]);
  expect(faultProxy.count(/\/uploads|\/documents/)).toBe(0);
});

test('check 7: queue and send after an offline capture', async ({ app, context, server }) => {
  await app.start();
  await app.waitUntilInstalled();
  await context.setOffline(true);
  await app.captureJobPhoto();
  await app.goTo('Outbox');

  await expect(app.text('Queued (1)')).toBeVisible();
  await expect(app.outboxItems).toHaveText([/Waiting for connection/]);
  expect(await server.documents()).toEqual([]);

  await context.setOffline(false);
  await expect(app.text('Sent today (1)')).toBeVisible();
  expect(await server.documents()).toHaveLength(1);
});

test('check 8: avoid a duplicate after a timeout', async ({ app, page, faultProxy, server }) => {
  await page.clock.install();
  const release = faultProxy.inject(CREATE, 'holdReply');
  await app.start();
  await app.captureJobPhoto();
  await app.goTo('Outbox');
  await expect.poll(server.documents).toHaveLength(1);

  // The attempt that uploaded the page is free, and the next one begins by itself.
  await page.clock.fastForward(31_000);
  await expect.poll(() => faultProxy.count(CREATE)).toBe(2);
  await page.clock.fastForward(31_000);
  await expect(app.outboxItems).toHaveText([/The server did not answer in time/]);
  release();
  await app.tap('Retry');

  await expect(app.text('Sent today (1)')).toBeVisible();
  await expect(app.outboxItems).toHaveCount(1);
  expect(faultProxy.count(CREATE)).toBe(3);
  expect(await server.delivered()).toHaveLength(1);
});

test('check 9: keep the queue across a session expiry', async ({ app, context, server }) => {
  await app.start();
  await app.waitUntilInstalled();
  await context.setOffline(true);
  await app.captureJobPhoto('1040');
  await app.captureJobPhoto('1041');
  await app.goTo('Outbox');
  await expect(app.text('Queued (2)')).toBeVisible();

  server.endSessions();
  await context.setOffline(false);
  await expect(app.text('Sign in again to keep sending')).toBeVisible();
  expect(await server.documents()).toEqual([]);

  await app.signIn();
  await expect(app.text('Sent today (2)')).toBeVisible();
  const jobs = (await server.documents()).map(({ fieldValues }) => fieldValues.jobNumber);
  expect(jobs.sort()).toEqual(['1040', '1041']);
});

test('check 10: use gallery import when the camera is denied', async ({ app, context, server }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.start();
  await app.tap('Job photo');

  await expect(app.text(/The camera is needed to photograph your documents/)).toBeVisible();
  await app.tap('Open settings');
  await expect(app.text(/Set Camera to Allow/)).toBeVisible();
  await app.tap('OK');

  await app.import({ 'site.jpg': await sheetJpeg('green') });
  await expect(app.thumbnails).toHaveCount(1);
  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();
  const [document] = await server.delivered();
  expect(await coloursOf(document!.pages)).toEqual(['green']);
});

test('check 11: confirm sign-out with unsent items', async ({ app, page, faultProxy }) => {
  faultProxy.inject(CREATE, { status: 500 });
  await app.start();
  await app.captureJobPhoto();
  await expect(app.text('1 failed')).toBeVisible();

  await app.goTo('Settings');
  await app.tap('Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 unsent item');
  await app.tap('Cancel');

  await app.open();
  await app.goTo('Outbox');
  await expect(app.outboxItems).toHaveText([/Failed/]);
});

test('check 12: respect the page limit', async ({ app, server }) => {
  await app.start();
  await app.tap('Job photo');
  await app.shoot(20);
  await expect(app.text('Maximum 20 pages')).toBeHidden();

  await app.tap('Take photo');
  await expect(app.text('Maximum 20 pages')).toBeVisible();
  await expect(app.thumbnails).toHaveCount(20);

  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();
  const [document] = await server.delivered();
  expect(document!.pages).toHaveLength(20);
});
