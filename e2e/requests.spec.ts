import { clerkAt } from '../test/faults/office';
import { expect, test, today } from './support';

test('two charges are answered with no signal, through a reload, and reach the office once @long', async ({
  app,
  context,
  faultProxy,
  page,
  server,
}) => {
  const clerk = clerkAt(server);
  await server.setList('jobs', 'Job Number,Job Name\n2400,Riverside Clinic\n2401,North Yard\n');
  await clerk.chase(
    { merchant: 'Shell', date: today(), cents: 6216, last4: '4242' },
    { merchant: 'Arco', date: today(), cents: 1800 },
  );
  await app.start();
  await expect(app.text(/^Shell, 62\.16, \w+ \d+$/)).toBeVisible();
  await app.waitUntilInstalled();
  const reconnect = faultProxy.inject(/\/v1\/(updates|requests)/, 'dropRequest');
  await page.reload();
  await context.setOffline(true);

  await app.tap('Photograph it');
  await app.tap('Back');
  await expect(app.button('Photograph it')).toBeVisible();
  await app.tap('Photograph it');
  await app.shoot();
  await app.tap('Done');
  await expect(app.field('Total')).toHaveValue('62.16');
  await app.fill({ 'Job number': '2400' });
  await app.save();
  await expect(app.text(/^Shell, /)).toBeHidden();

  await app.tap("I don't have it");
  await page.getByRole('radio', { name: 'I lost it' }).click();
  await app.tap('Tell the office');
  await expect(app.text('Job number is required')).toBeVisible();
  await app.tap('Search Job number list');
  await app.tap(/^North Yard/);
  await app.tap('Tell the office');
  await expect(app.text('1 answer waits for a connection')).toBeVisible();

  await context.setOffline(false);
  await app.waitUntilAllSent();
  await page.reload();
  await expect(app.text('1 answer waits for a connection')).toBeVisible();
  await expect(app.button('Photograph it')).toBeHidden();
  await context.setOffline(true);
  reconnect();
  await context.setOffline(false);
  await expect(app.text('1 answer waits for a connection')).toBeHidden();

  const documents = await server.documents();
  expect(documents).toMatchObject([{ fieldValues: { merchant: 'Shell', last4: '4242' } }]);
  expect([await clerk.findRequest('Shell'), await clerk.findRequest('Arco')]).toMatchObject([
    { state: 'answered', answeredBy: documents[0]?.serverDocId },
    { state: 'declined', reason: 'lost', jobLabel: 'North Yard' },
  ]);
});
