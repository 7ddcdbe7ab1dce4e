import { drawReceipt } from '../../test/receipts/drawReceipt';
import { expect, test } from '../support';
import { today } from '../support/app';

test('a refund with a listed job and a fixed choice is sent, found in History and corrected @engine @long', async ({
  app,
  page,
  server,
  camera,
}) => {
  await server.setList('jobs', 'Job Number,Job Name\n2401,Café Müller\n2402,North Yard\n');
  await server.configure((yaml) => {
    const fields = ['documentTypes', 'cc_receipt', 'fields'];
    yaml.setIn([...fields, 5, 'listOnly'], true);
    yaml.addIn(fields, {
      key: 'use',
      label: 'Use',
      type: 'text',
      required: true,
      choices: ['Fuel', 'Tools'],
    });
  });
  await app.start();
  await camera.show(await drawReceipt({ day: today() }));
  await app.capture('Job photo', { 'Job number': '2402', Note: 'East wall' });

  await app.tap('Receipt');
  await app.shoot();
  await app.tap('Done');
  await app.fill({ Date: today(), Merchant: 'Depot', Total: '-$42.50', 'Job number': '999' });
  await app.tap('Mark as refund');
  await expect(app.field('Total')).toHaveValue('42.50');
  await expect(page.getByRole('switch', { name: /^Refund/ })).toBeChecked();
  await app.tap('Save to outbox');
  await expect(app.text('Choose an entry from the list')).toBeVisible();
  await expect(app.text('Use is required')).toBeVisible();
  await app.fill({ 'Job number': 'cafe muller' });
  await page.getByRole('radio', { name: 'Tools' }).click();
  await app.save();
  await app.waitUntilAllSent(90_000);

  await app.goTo('History');
  await expect(app.historyItems).toHaveCount(2);
  await app.fill({ 'Search History': 'nothing' });
  await expect(app.text('Nothing matches')).toBeVisible();
  await app.fill({ 'Search History': 'muller 42.5 refund' });
  await expect(app.historyItems).toHaveText([
    /Depot−42\.50Refund · Receipt · Café Müller \(Job 2401\)/,
  ]);

  await app.tap('Fix this document');
  await expect(app.thumbnails).toHaveCount(1);
  await expect(app.text('Possible duplicate')).toBeHidden();
  await app.fill({ Total: '24.50' });
  await app.save();
  await app.waitUntilAllSent();
  const [, first, second] = await server.documents();
  expect(first).toMatchObject({ refund: true, fieldValues: { total: '42.50', use: 'Tools' } });
  expect(second).toMatchObject({
    refund: true,
    corrects: first?.serverDocId,
    fieldValues: { total: '24.50', jobNumber: '2401' },
  });

  await app.goTo('History');
  await expect(app.historyItems.nth(1)).toContainText('Replaced by a correction.');
  await expect(app.button('Fix this document')).toHaveCount(2);
});
