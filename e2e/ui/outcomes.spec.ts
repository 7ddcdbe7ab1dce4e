import { expect, invoiceFields, test } from '../support';

const CREATE = /^POST .*\/documents$/;
const CANCEL = /\/cancel$/;

test.use({ timezoneId: 'UTC', locale: 'en-US' });

test('after lost replies, the Outbox and History say what the office has @long', async ({
  app,
  context,
  faultProxy,
  server,
}) => {
  const row = (vendor: string) => app.outboxItems.filter({ hasText: vendor });
  const tapIn = (vendor: string, name: string) => row(vendor).getByRole('button', { name }).click();
  const sentAs = (vendor: string) => app.historyItems.filter({ hasText: vendor });

  await app.start();
  const keepReplies = faultProxy.inject(CREATE, 'dropReply');
  for (const [index, Vendor] of ['Deleted', 'Reopened', 'Corrected'].entries()) {
    const details = { Vendor, 'Invoice number': `A${index}`, Amount: '100.00' };
    await app.capture('Invoice', { ...invoiceFields(), ...details });
  }
  await app.goTo('Outbox');
  await expect(app.heading('Failed (3)')).toBeVisible({ timeout: 60_000 });
  await context.setOffline(true);
  keepReplies();

  await tapIn('Deleted', 'Delete');
  await app.tap('Delete document');
  await expect(row('Deleted')).toHaveCount(0);
  await tapIn('Reopened', 'Edit');
  await expect(app.field('Amount')).toBeVisible();
  await app.tap('Back');
  await expect(row('Reopened')).toContainText('The office may already have it');
  await tapIn('Corrected', 'Edit');
  await app.fill({ Amount: '900.00' });
  await app.save();

  await context.setOffline(false);
  await app.goTo('Outbox');
  await expect(app.heading('Sent today (2)')).toBeVisible();
  await expect(row('Corrected')).toContainText('900.00');
  await tapIn('Corrected', 'Send as correction');
  await app.save();
  await app.waitUntilAllSent();

  await app.goTo('History');
  const documents = await server.documents();
  const original = documents.find(({ fieldValues }) => fieldValues.vendor === 'Corrected')!;
  await expect(sentAs('Deleted')).toContainText('It reached the office before it was deleted');
  await expect(sentAs('Reopened')).toContainText('100.00');
  await expect(sentAs('Corrected')).toContainText([/900\.00.*Correction/, /100\.00/]);
  await expect(sentAs('Corrected').last()).toContainText(
    `${original.serverDocId}Replaced by a correction.`,
  );

  const timeIn = (timeZone: string) =>
    new Date(original.receivedAt).toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' });
  await expect(sentAs('Corrected').last()).toContainText(timeIn('UTC'));
});

test('Delete does not wait for a server that hangs, and holds after the app is closed @long', async ({
  app,
  faultProxy,
  server,
}) => {
  await app.start();
  const answer = faultProxy.inject(/^POST .*\/documents/, 'stall');
  await app.captureJobPhoto();
  await app.goTo('Outbox');
  await expect(app.text('Sending the details')).toBeVisible();
  await app.tap('Delete');
  await app.tap('Delete document');
  await expect(app.text('Nothing waiting')).toBeVisible();
  await expect.poll(() => faultProxy.count(CANCEL)).toBe(1);

  answer();
  await app.open();
  await expect
    .poll(() => faultProxy.seen.filter(({ line }) => CANCEL.test(line)).pop()?.status)
    .toBe(200);
  await app.waitUntilAllSent();
  expect([faultProxy.count(CREATE), await server.documents()]).toEqual([1, []]);
});

test.describe('in a new time zone', () => {
  test.use({ timezoneId: undefined });

  test('History follows with the app open, and Send all says what it did @long', async ({
    app,
    context,
    faultProxy,
    page,
    server,
  }) => {
    await app.start();
    const accept = faultProxy.inject(CREATE, {
      status: 422,
      body: { status: 422, reason: 'invalid_fields' },
    });
    await app.captureJobPhoto('1041');
    await app.goTo('Outbox');
    await expect(app.heading('Failed (1)')).toBeVisible();
    await app.tap('Send all');
    await expect(app.text('1 document cannot go yet. See the reason under Failed.')).toBeVisible();
    accept();
    await app.tap('Retry');
    await expect(app.heading('Sent today (1)')).toBeVisible();
    await app.tap('Back');
    await app.goTo('History');

    const [{ receivedAt }] = await server.documents();
    const devTools = await context.newCDPSession(page);
    for (const timeZone of ['Asia/Kathmandu', 'America/Denver']) {
      await devTools.send('Emulation.setTimezoneOverride', { timezoneId: timeZone });
      await page.evaluate(() => {
        for (const value of ['hidden', 'visible']) {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        }
      });
      const time = new Date(receivedAt).toLocaleTimeString('en-US', {
        timeZone,
        timeStyle: 'short',
      });
      await expect(app.historyItems).toContainText(time);
    }
  });
});
