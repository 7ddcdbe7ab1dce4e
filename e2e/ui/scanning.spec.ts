import sharp from 'sharp';
import { paperOnTable } from '../../test/contract/paperDrawings';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { expect, test } from '../support';
import { invoiceFields, today } from '../support/app';

const paper = () => sharp(Buffer.from(paperOnTable(1200)));

test.use({ serviceWorkers: 'allow' });

test('with no engine yet, paper stays uncut, is warned of, and cropped by hand @engine @long', async ({
  app,
  context,
  faultProxy,
  page,
}) => {
  faultProxy.inject(/\/ocr\//, 'stall');
  await app.start();
  await context.setOffline(true);
  await app.tap('Invoice');
  await app.import({
    'sharp.jpg': await paper().jpeg().toBuffer(),
    'blurred.jpg': await paper().blur(14).jpeg().toBuffer(),
  });
  await expect(app.text(/^Page 2 is too .* to read$/)).toBeVisible();
  await expect(app.button('Page 2, cannot be read')).toBeVisible();

  await app.tap('Page 1');
  const shape = () =>
    page
      .getByRole('dialog')
      .locator('img')
      .evaluate((it: HTMLImageElement) => it.naturalWidth / it.naturalHeight);
  await expect.poll(shape).toBe(0.75);
  await app.tap('Crop');
  for (const [corner, x] of [
    ['Top right corner', 385],
    ['Bottom right corner', 385],
  ] as const) {
    await app.button(corner).hover();
    const { y, height } = (await app.button(corner).boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x, y + height / 2, { steps: 5 });
    await page.mouse.up();
  }
  await app.tap('Crop to these corners');
  await expect(app.button('Use the original')).toBeVisible();
  await expect.poll(shape).toBeGreaterThan(0.77);
  await app.tap('Use the original');
  await expect.poll(shape).toBe(0.75);
  await app.tap('Close');

  await app.tap('Done');
  await app.fill(invoiceFields());
  await app.tap('Save to outbox');
  await expect(app.heading(/^Page 2 is too/)).toBeVisible();
  await app.tap('Keep anyway');
  await expect(app.home).toBeVisible();
});

test('a receipt is read before Done, and arrives upright @engine @long', async ({
  app,
  server,
}) => {
  await app.start();
  await app.tap('Receipt');
  const sideways = sharp(await drawReceipt({ day: today() })).rotate(270);
  await app.import({ 'sideways.jpg': await sideways.toBuffer() });
  await expect(app.button('Page 1')).toBeVisible();
  await expect(app.button('Page 1')).not.toHaveAttribute('aria-busy', 'true', { timeout: 90_000 });
  await app.tap('Done');
  await expect(app.field('Total')).toHaveValue('42.50');
  await app.fill({ 'Job number': '1040' });
  await app.save();
  await app.waitUntilAllSent();
  const [document] = await server.documents();
  const { width, height } = await sharp(document!.pages[0]).metadata();
  expect(width / height).toBeLessThan(0.75);
});
