import { expect, test, type App } from '../support';
import { invoiceFields, today } from '../support/app';

const CARD = '4111 1111 1111 1111';

async function openForm(app: App, kind: string) {
  await app.tap(kind);
  await app.shoot();
  await app.tap('Done');
}

test('a list of 20,000 jobs is searched offline, by number or name', async ({
  app,
  server,
  context,
}) => {
  const jobs = Array.from({ length: 20_000 }, (_, at) => `${10_000 + at},Site ${at}`);
  await server.setList('jobs', ['Job Number,Job Name', ...jobs, '77-204,Café Müller'].join('\n'));
  await app.start();
  await context.setOffline(true);
  await openForm(app, 'Job photo');

  await app.tap('Search Job number list');
  await app.fill({ Search: '29999' });
  await app.tap('29999 Site 19999');
  await expect(app.field('Job number')).toHaveValue('29999');
  await expect(app.text('Site 19999')).toBeVisible();

  await app.fill({ 'Job number': 'cafe mul' });
  await app.tap('77-204 Café Müller');
  await expect(app.field('Job number')).toHaveValue('77-204');

  await app.tap('Search Job number list');
  await app.fill({ Search: 'NEW-1' });
  await app.tap('Use “NEW-1”');
  await expect(app.text('Not in the list. It is sent as typed.')).toBeVisible();
  await app.save();
  await context.setOffline(false);
  await app.waitUntilAllSent();
  expect((await server.documents())[0]?.fieldValues).toEqual({ jobNumber: 'NEW-1' });
});

test('a repeated invoice is warned about, and can still be saved', async ({ app, server }) => {
  await app.start();
  await app.capture('Invoice', invoiceFields());
  await openForm(app, 'Invoice');
  await app.tap('Example Concrete');
  await app.tap('Today');
  await app.fill({ 'Invoice number': 'INV-0043', Amount: '5' });
  await expect(app.text('Possible duplicate')).toBeHidden();
  await app.fill({ 'Invoice number': 'inv 0042' });
  await expect(app.text('Possible duplicate')).toBeVisible();
  await app.save();
  await expect.poll(() => server.documents()).toHaveLength(2);
});

test('Save jumps to the first error, and Enter moves on', async ({ app, page, server }) => {
  await app.start();
  await openForm(app, 'Invoice');
  await app.tap('Save to outbox');
  await expect(app.field('Vendor')).toBeFocused();
  await page.keyboard.type('Valley Steel\nA-1\n1,234\n');
  await expect(app.field('PO number')).toBeFocused();
  await expect(app.text(/^Add the cents/)).toBeVisible();
  await expect(app.text('Vendor is required')).toBeHidden();

  await app.field('Amount').clear();
  await page.keyboard.type('42,5');
  await app.tap('Today');
  await app.save();
  await app.waitUntilAllSent();
  expect((await server.documents())[0]?.fieldValues).toEqual({
    vendor: 'Valley Steel',
    invoiceNumber: 'A-1',
    date: today(),
    amount: '42.50',
  });
});

test('a card number is masked in a note, and asked about in a job number', async ({
  app,
  server,
}) => {
  await app.start();
  await openForm(app, 'Job photo');
  await app.fill({ Note: `Paid with ${CARD}`, 'Job number': CARD });
  await expect(app.field('Note')).toHaveValue('Paid with ****1111');
  await app.field('Job number').blur();
  await expect(app.text(/^Looks like a card number/)).toBeVisible();
  await app.tap('Save to outbox');
  await app.tap('Change it');
  await app.tap('Save to outbox');
  await app.tap('It is not a card number');
  await expect.poll(() => server.documents()).toHaveLength(1);
  expect((await server.documents())[0]?.fieldValues).toEqual({
    jobNumber: CARD,
    note: 'Paid with ****1111',
  });
});
