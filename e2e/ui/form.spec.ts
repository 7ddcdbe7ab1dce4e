import { expect, test, type App } from '../support';
import { invoiceFields, today } from '../support/app';
import { sheet } from '../support/pictures';

async function openForm(app: App, kind: string) {
  await app.tap(kind);
  await app.shoot();
  await app.tap('Done');
}

test.describe('on a job photo', () => {
  test.use({ paper: false });

  test('a list of 20,000 jobs is searched offline, by number or name @long', async ({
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
    await app.tap('Site 19999 29999');
    await expect(app.field('Job number')).toHaveValue('29999');
    await expect(app.text('Site 19999')).toBeVisible();

    await app.fill({ 'Job number': 'cafe mul' });
    await app.tap('Café Müller 77-204');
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

  test('a card number is asked about in any field, and masked only on request @long', async ({
    app,
    server,
  }) => {
    const rooms = 'rooms 4102 4103 4104 4105';
    await app.start();
    await openForm(app, 'Job photo');
    await app.fill({ Note: rooms, 'Job number': '4111/1111/1111/1111' });
    await expect(app.field('Note')).toHaveValue(rooms);
    await expect(app.text(/^Looks like a card number/).first()).toBeVisible();
    await app.tap('Save to outbox');
    await app.tap('Change it');
    await app.tap('Save to outbox');
    await app.tap('Keep only its last 4 digits');
    await expect(app.field('Job number')).toHaveValue('****1111');
    await app.tap('Save to outbox');
    await app.tap('It is not a card number');
    await expect.poll(() => server.documents()).toHaveLength(1);
    expect((await server.documents())[0]?.fieldValues).toEqual({
      jobNumber: '****1111',
      note: rooms,
    });
  });
});

test.describe('with no text engine', () => {
  test.use({ paper: false });

  test('the browser’s Back asks about a number that looks like a card @long', async ({
    app,
    page,
  }) => {
    const rooms = 'rooms 4102 4103 4104 4105';
    await app.start();
    await openForm(app, 'Job photo');
    await app.fill({ Note: rooms });
    await page.goBack();
    await app.tap('Change it');
    await app.tap('Back');
    await app.tap('It is not a card number');
    await app.tap('Done');
    await expect(app.field('Note')).toHaveValue(rooms);
  });

  test('a search of History starts at its top @long', async ({ app, page }) => {
    await app.start();
    for (const job of ['1', '2', '3', '4', '5']) await app.captureJobPhoto(`J${job}`);
    await app.waitUntilAllSent();
    await page.setViewportSize({ width: 390, height: 400 });
    await app.goTo('History');
    await app.text('Job J1').scrollIntoViewIfNeeded();
    await expect(app.text('Job J5')).not.toBeInViewport();
    await app.fill({ 'Search History': 'photo' });
    await expect(app.text('Job J5')).toBeInViewport();
  });
});

test('a repeated invoice is warned about, and can still be saved @long', async ({
  app,
  server,
  camera,
}) => {
  await app.start();
  await app.capture('Invoice', invoiceFields());
  await camera.show(await sheet('blue').rotate(180).jpeg().toBuffer());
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
  await expect(app.text('Cents take 2 digits: 1,23 or 1234,00?')).toBeVisible();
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

test('what is typed outlasts the only page and a reload @engine @long', async ({
  app,
  page,
  faultProxy,
}) => {
  // Nothing is sent, so the page need not be read.
  faultProxy.inject(/\/ocr\//, 'stall');
  const typed = { Vendor: 'Valley Steel', 'Invoice number': '2027-0105-0042' };
  await app.start();
  await openForm(app, 'Invoice');
  await app.tap('Page 1');
  await app.tap('Delete');
  await app.tap('Delete page');
  await app.fill(typed);
  await app.waitUntilStored(typed['Invoice number']);
  await page.reload();
  await app.tap('Save to outbox');
  await expect(app.text(/^Add at least 1 page/)).toBeVisible();
  await app.tap('Add page');
  await app.shoot();
  await app.tap('Done');
  for (const [label, value] of Object.entries(typed)) {
    await expect(app.field(label)).toHaveValue(value);
  }
  await expect(app.text(/^Add at least 1 page/)).toBeHidden();
});

test('typed text takes the one entry that it can mean, and no message moves a field', async ({
  app,
  server,
}) => {
  await server.setList('jobs', 'Job Number,Job Name\n01040,Roof repair\n01041,Gutters');
  await app.start();
  await openForm(app, 'Receipt');
  const places = () =>
    Promise.all(
      ['Merchant', 'Total', 'Tax', 'Card last 4 digits', 'Job number'].map((label) =>
        app.field(label).evaluate((input: HTMLElement) => {
          const top = (of: Element) => of.getBoundingClientRect().top;
          return top(input) - top(document.querySelector('input[type=date]')!);
        }),
      ),
    );
  const before = await places();
  await app.fill({ Total: '42.505', Tax: '1,23,4', 'Card last 4 digits': '12345' });
  await app.tap('Save to outbox');
  await expect(app.text('Merchant is required')).toBeVisible();
  await expect(app.text('Cents take 2 digits: 42.50 or 42505.00?')).toBeVisible();
  await expect(app.text('That is 5 digits. Enter the last 4 digits')).toBeVisible();
  expect(await places()).toEqual(before);

  await app.fill({ 'Job number': '104' });
  await expect(app.text('Not in the list. It is sent as typed.')).toBeVisible();
  await app.fill({ 'Job number': 'roof', Merchant: 'شركة النور' });
  await expect(app.field('Job number')).toHaveValue('01040');
  await app.tap('Today');
  await app.fill({ Total: '1,18,000.00', Tax: '٤٢٫٥٠', 'Card last 4 digits': '٤٢٤٢' });
  await app.fill({ 'Job number': '1041' });
  await expect(app.text('Sent as Gutters (01041)')).toBeVisible();
  await app.save();
  await app.waitUntilAllSent();
  expect((await server.documents())[0]?.fieldValues).toEqual({
    date: today(),
    merchant: 'شركة النور',
    total: '118000.00',
    tax: '42.50',
    last4: '4242',
    jobNumber: '01041',
  });
});

test('a job that typed text resolved to is named once, and a tap beside its chip still lands', async ({
  app,
  server,
}) => {
  await server.setList('jobs', 'Job Number,Job Name\n01040,Roof repair\n01041,Gutters');
  await app.start();
  await openForm(app, 'Job photo');
  await app.fill({ 'Job number': 'roof', Note: 'North side' });
  await expect(app.field('Job number')).toHaveValue('01040');
  await expect(app.page.getByText('Roof repair')).toHaveCount(1);

  await app.field('Job number').fill('gutters');
  await app.tap('Use “gutters”');
  await expect(app.field('Job number')).toHaveValue('gutters');
});
