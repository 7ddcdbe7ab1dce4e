import sharp from 'sharp';
import { drawCardReceipt, measureInk, PLACES } from '../../test/receipts/drawCardReceipt';
import { expect, test } from '../support';
import { invoiceFields } from '../support/app';

const READ = { timeout: 90_000 };

test.use({ viewport: { width: 320, height: 568 } });

test('a card number shows at once, lasts through edits, and its bar is seen before it goes @engine @long', async ({
  app,
  page,
  server,
}) => {
  const picture = page.getByRole('dialog').locator('img');
  await app.start();
  await app.tap('Invoice');
  await app.import({ 'card.jpg': await drawCardReceipt() });
  await app.tap('Done');
  await expect(app.text('Card number seen on page 1')).toBeVisible(READ);

  await app.tap('Page 1, shows a card number');
  await expect(app.button('Black out the number')).toBeVisible();
  await expect.poll(async () => (await picture.boundingBox())?.height).toBeGreaterThan(250);
  await app.tap('Close');

  await app.fill(invoiceFields());
  await app.tap('Save to outbox');
  await app.tap('Black out the number');
  await expect(app.heading('Page 1 of 1')).toBeVisible();
  expect(await server.documents()).toEqual([]);

  await app.tap('Black out by hand');
  await app.tap('Thicker');
  const shown = (await page.getByTestId('bar-editor').locator('img').boundingBox())!;
  const [left, top, width, height] = PLACES.vendor;
  const y = shown.y + shown.height * (top + height / 2);
  await page.mouse.move(shown.x + shown.width * left, y);
  await page.mouse.down();
  await page.mouse.move(shown.x + shown.width * (left + width), y, { steps: 5 });
  await page.mouse.up();
  await app.tap('Black out this bar');
  await expect(app.heading('Page 1 of 1')).toBeVisible();
  await app.tap('Close');
  await app.save();

  await expect.poll(() => server.documents(), READ).toHaveLength(1);
  const [sent] = (await server.documents())[0].pages;
  expect(await measureInk(sent, PLACES.number)).toBe(1);
  expect(await measureInk(sent, PLACES.vendor)).toBeGreaterThan(0.9);
  expect(await measureInk(sent, PLACES.total)).toBeLessThan(0.4);
  expect(await measureInk(sent, PLACES.label)).toBeLessThan(0.4);
});

test('the corner editor shows a turned page turned @engine @long', async ({ app, page }) => {
  await app.start();
  await app.tap('Invoice');
  const table = { top: 200, bottom: 200, left: 100, right: 100, background: '#6b5a48' };
  await app.import({
    'paper.jpg': await sharp(await drawCardReceipt())
      .extend(table)
      .toBuffer(),
  });
  await app.tap('Done');
  await app.button('Page 1, shows a card number').click(READ);
  await app.tap('Rotate');
  await expect(app.button('Rotate')).toBeEnabled();
  await app.tap('Crop');
  const { width, height } = (await page.getByTestId('corner-editor').locator('img').boundingBox())!;
  expect(width).toBeGreaterThan(height);

  const corner = app.button('Top left corner');
  const before = (await corner.boundingBox())!;
  await corner.press('ArrowLeft');
  expect(await corner.boundingBox()).toMatchObject({
    x: expect.closeTo(before.x - 8, 0),
    y: expect.closeTo(before.y, 0),
  });
  await app.tap('Crop to these corners');
  await expect(app.heading('Page 1 of 1')).toBeVisible();
  await expect(app.button('Black out the number')).toBeVisible();
});
