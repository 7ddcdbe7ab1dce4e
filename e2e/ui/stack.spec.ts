import { numberedPages, testPdf } from '../../server/testing/pdfs';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { STACK } from '../../test/receipts/stackPapers';
import { expect, test } from '../support';
import { invoiceFields, today } from '../support/app';

const READ = { timeout: 240_000 };

test('eight receipts go from the gallery to eight documents in 20 taps @engine @long', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  await server.setList('jobs', 'value,label\n2400,Riverside Clinic\n2401,North Yard');
  const pictures = await Promise.all(STACK.map((sale) => drawReceipt({ day: today(), ...sale })));
  await app.start();
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));

  await app.tap('Receipt');
  await app.import(Object.fromEntries(pictures.map((picture, at) => [`${at}.jpg`, picture])));
  await app.tap('Done');
  await expect(app.text('8 separate receipts?')).toBeVisible(READ);
  await app.tap('Yes, separate');
  await app.tap('Search Job number list');
  await app.tap(/North Yard/);
  for (const [at, { total }] of STACK.entries()) {
    await expect(app.heading(`Receipt ${at + 1} of 8`)).toBeVisible();
    await expect(app.field('Total')).toHaveValue(total);
    await app.tap('Save to outbox');
  }
  await app.waitUntilAllSent(READ.timeout);

  expect(taps).toBeLessThanOrEqual(20);
  const sent = (await server.documents()).map(({ fieldValues }) => fieldValues);
  const expected = STACK.map((sale) => ({
    ...sale,
    date: today(),
    last4: '4821',
    jobNumber: '2401',
  }));
  expect(sent).toHaveLength(8);
  expect(sent).toEqual(expect.arrayContaining(expected));
});

test('a walk that is left goes on from Home, and Discard leads to the next @engine @long', async ({
  app,
  page,
}) => {
  const sales = STACK.slice(0, 3);
  const pictures = await Promise.all(sales.map((sale) => drawReceipt({ day: today(), ...sale })));
  await app.start();
  await app.tap('Receipt');
  await app.import(Object.fromEntries(pictures.map((picture, at) => [`${at}.jpg`, picture])));
  await app.tap('Done');
  await app.button('Yes, separate').click(READ);
  await expect(app.field('Total')).toHaveValue(sales[0].total);
  await app.fill({ 'Job number': '2400' });
  await app.tap('Save to outbox');
  await expect(app.heading('Receipt 2 of 3')).toBeVisible();
  await page.goBack();
  await expect(app.home).toBeVisible();

  await page.reload();
  await app.tap(/^Continue draft/);
  await expect(app.heading('Receipt 2 of 3')).toBeVisible();
  await app.tap('Discard');
  await app.tap('Discard draft');
  await expect(app.heading('Receipt 3 of 3')).toBeVisible();
  await expect(app.field('Total')).toHaveValue(sales[2].total, READ);
  await expect(app.field('Job number')).toHaveValue('2400');
  await app.save();
});

test('PDFs chosen together are a document each @long', async ({ app, page }) => {
  await app.start();
  await app.tap('Invoice');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Import PDF')]);
  const buffer = await testPdf(numberedPages(1));
  await chooser.setFiles(['a.pdf', 'b.pdf'].map((name) => ({ name, buffer, mimeType: '' })));
  for (const [at, name] of ['a.pdf', 'b.pdf'].entries()) {
    await expect(app.heading(`Invoice ${at + 1} of 2`)).toBeVisible();
    await expect(app.button(new RegExp(name))).toBeVisible();
    await app.fill({ ...invoiceFields(), 'Invoice number': name });
    await app.tap('Save to outbox');
  }
  await app.waitUntilAllSent();
  await app.goTo('History');
  await expect(app.historyItems).toHaveCount(2);
});
