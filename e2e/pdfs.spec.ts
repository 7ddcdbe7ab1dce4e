import { readFile } from 'node:fs/promises';
import { numberedPages, testPdf } from '../server/testing/pdfs';
import { drawReceipt } from '../test/receipts/drawReceipt';
import { drawDynamicForm, LOOK_ALIKE_PDFS } from '../test/receipts/lookAlikePdfs';
import { type App, expect, test, today } from './support';

const invoicePages = (...lastLines: string[]) => [
  [
    'Harbor Steel Supply Inc\tINVOICE',
    '100 Dock Road, Tacoma, WA 98402\tInvoice Number: HS-20417',
    `Phone (253) 555-0100\tInvoice Date: ${today()}`,
    'Bill To: Example Builders',
    'Rebar, number 5, 20 foot lengths\t1,234.50',
  ],
  [
    'Harbor Steel Supply Inc',
    'Thank you for your business. Payment is due within thirty days of the date above.',
    'Total Due\t$1,234.50',
    ...lastLines,
  ],
];

async function importPdf(app: App, name: string, buffer: Buffer, button = 'Import PDF') {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/pdf' });
}

test('a PDF invoice takes at most four taps, and PDFs then work offline @engine @long', async ({
  app,
  page,
  context,
  faultProxy,
  server,
}) => {
  await app.start();
  await app.waitUntilInstalled();
  const pdf = await testPdf(invoicePages());
  const taps = await page.evaluateHandle(() => {
    const counted = { count: 0 };
    addEventListener('pointerdown', () => counted.count++, true);
    return counted;
  });
  await app.tap('Invoice');
  await importPdf(app, 'harbor.pdf', pdf);
  await expect(app.field('Amount')).toHaveValue(/^1,?234.50$/, { timeout: 30_000 });
  await app.save();
  expect((await taps.jsonValue()).count).toBeLessThanOrEqual(4);
  await app.waitUntilAllSent();
  const [delivered] = await server.delivered();
  expect(delivered?.index).toMatchObject({
    pageCount: 2,
    fieldValues: { invoiceNumber: 'HS-20417' },
  });
  expect(delivered?.index.uncheckedPages ?? []).toEqual([]);
  expect((await readFile(delivered!.pdfPath)).equals(pdf)).toBe(true);

  faultProxy.inject(/./, 'dropRequest');
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await app.tap('Invoice');
  const refused: [string, Buffer, string][] = [
    ['bank.pdf', await testPdf([['x']], { userPassword: 'x' }), 'is locked with a password'],
    ['long.pdf', await testPdf(numberedPages(21)), 'has more than 20 pages'],
    ['half.pdf', pdf.subarray(0, pdf.length / 2), 'is damaged'],
    ['huge.pdf', await testPdf([['x']], { paddingBytes: 21 << 20 }), 'is over 20 MB'],
  ];
  for (const [name, bytes, cause] of refused) {
    await importPdf(app, name, bytes);
    await expect(app.text(new RegExp(`^${name} ${cause}`))).toBeVisible();
    await app.tap('OK');
  }

  await importPdf(app, 'paid.pdf', await testPdf(invoicePages('Visa 4111 1111 1111 1111')));
  await app.tap(/^paid.pdf/);
  await app.tap('Next');
  await expect(page.getByRole('img', { name: 'Page 2 of 2' })).toBeVisible();
  await app.tap('Close');
  await expect(app.field('Amount')).toHaveValue(/^1,?234.50$/);
  await app.tap('Save to outbox');
  await expect(app.text('This PDF seems to show a full card number')).toBeVisible();
});

test('a placeholder form is warned of, and a name in a logo is read @engine @long', async ({
  app,
}) => {
  await app.start();
  await app.tap('Invoice');
  await importPdf(app, 'form.pdf', await drawDynamicForm());
  await expect(app.field('Amount')).toBeVisible();
  await expect(app.text(/opens only in Adobe Reader/)).toBeVisible();
  await app.tap('Back');
  await importPdf(app, 'logo.pdf', await LOOK_ALIKE_PDFS['name in a logo']!(), 'Replace PDF');
  await expect(app.field('Vendor')).toHaveValue('Harbor Steel Supply Inc', { timeout: 60_000 });
});

test('with no viewer a PDF is still imported, and a scan is read once there is one @engine @long', async ({
  app,
  context,
  faultProxy,
}) => {
  await app.start();
  await app.waitUntilInstalled();
  const reconnect = faultProxy.inject(/./, 'dropRequest');
  await context.setOffline(true);
  await app.tap('Receipt');
  await importPdf(app, 'scan.pdf', await testPdf([await drawReceipt({ day: today() })]));
  await app.tap(/^scan.pdf/);
  await expect(app.text(/needs a connection/)).toBeVisible();
  await app.tap('Close');

  reconnect();
  await context.setOffline(false);
  await expect(app.field('Total')).toHaveValue('42.50', { timeout: 90_000 });
});
