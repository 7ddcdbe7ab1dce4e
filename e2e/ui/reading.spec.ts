import { drawReceipt } from '../../test/receipts/drawReceipt';
import { expect, test } from '../support';
import { invoiceFields, today } from '../support/app';

const ENGINE = /\/ocr\//;
const READ = { timeout: 90_000 };

test('an invoice waits for a late engine, which finds its card number @engine @long', async ({
  app,
  faultProxy,
  server,
}) => {
  const letEngineThrough = faultProxy.inject(ENGINE, 'holdReply');
  await app.start();
  await expect.poll(() => faultProxy.count(ENGINE)).toBeGreaterThan(0);
  await app.tap('Invoice');
  const extraRows = ['Card 4111 1111 1111 1111'];
  await app.import({ 'card.jpg': await drawReceipt({ day: today(), extraRows }) });
  await expect(app.thumbnails).toHaveCount(1);
  await app.finish(invoiceFields());
  await app.goTo('Outbox');
  letEngineThrough();
  await expect(app.text(/Page 1 .* full card number/)).toBeVisible(READ);
  expect(faultProxy.count(/\/uploads/)).toBe(0);

  await app.tap('Edit');
  await app.tap('Save to outbox');
  await app.tap('It is not a card number');
  await expect.poll(() => server.documents()).toHaveLength(1);
  expect((await server.documents())[0]?.uncheckedPages ?? []).toEqual([]);
});

test('a suggestion is never joined to what is typed @engine @long', async ({
  app,
  faultProxy,
  page,
}) => {
  const letEngineThrough = faultProxy.inject(ENGINE, 'holdReply');
  await app.start();
  await app.tap('Receipt');
  await app.import({ 'receipt.jpg': await drawReceipt({ day: today() }) });
  await expect(app.thumbnails).toHaveCount(1);
  await app.tap('Done');
  await app.field('Date').press('1');
  await app.field('Total').click();
  letEngineThrough();
  await expect(app.field('Tax')).toHaveValue('3.15', READ);
  await expect(app.field('Total')).toHaveAttribute('placeholder', '42.50');
  await expect(app.field('Date')).toHaveValue('');
  await page.keyboard.type('40');
  await expect(app.field('Total')).toHaveValue('40');

  await app.field('Tax').click({ delay: 50 });
  await page.keyboard.type('2');
  await expect(app.field('Tax')).toHaveValue('2');
});
