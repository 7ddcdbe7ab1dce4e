import { expect, test } from '../support';

test.use({ paper: false, subPath: '/a/b' });

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.tap('Job photo');
  await app.shoot(2);
  await app.tap('Done');
  await app.fill({ Note: 'North wall', 'Job number': '900100200300400' });
});

test('Back closes the preview first, and then keeps the draft', async ({ app, page }) => {
  await page.goBack();
  await expect(app.button('Take photo')).toBeVisible();
  await app.tap('Page 1');
  await page.goBack();
  await expect(app.heading('Page 1 of 2')).toBeHidden();
  await expect(app.thumbnails).toHaveCount(2);
  await expect(page).toHaveURL(/screen=Capture/);
  await page.goBack();

  await app.tap(/^Continue draft/);
  await expect(app.field('Note')).toHaveValue('North wall');
  await expect(app.field('Job number')).toHaveValue('900100200300400');
  await expect(app.thumbnails).toHaveCount(2);
});

test('a reload returns to the form, and history cannot reopen what was saved', async ({
  app,
  page,
  server,
}) => {
  await app.tap('Add page');
  await app.shoot();
  await app.tap('Done');
  await expect(app.heading('Job photo details')).toBeVisible();
  await page.reload();
  await expect(app.field('Note')).toHaveValue('North wall');
  await expect(app.thumbnails).toHaveCount(3);
  await app.save();
  await app.waitUntilAllSent();

  await page.goBack();
  await expect(page).toHaveURL(`${app.url}/`);
  await expect(app.home).toBeVisible();
  expect(await server.documents()).toHaveLength(1);
});

test('a session that ends waits for the document to be saved @long', async ({
  app,
  page,
  server,
  faultProxy,
}) => {
  server.endSessions();
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect.poll(() => faultProxy.seen.some(({ status }) => status === 401)).toBe(true);
  await app.tap('Add page');
  await app.shoot();
  await app.tap('Done');
  await app.tap('Save to outbox');

  await expect(app.text('Sign in again to keep sending')).toBeVisible();
  await app.signIn();
  await app.waitUntilAllSent();
});

test('after a screen has failed, Continue leads Home and not back to it @long', async ({
  app,
  page,
}) => {
  await app.save();
  await app.waitUntilAllSent();
  // History cannot be drawn without this.
  await page.evaluate(() => {
    const { from } = Array;
    Array.from = (items, ...rest) => {
      const isByDay = items instanceof Map && /^\d{4}-\d\d-\d\d$/.test(items.keys().next().value);
      if (isByDay) throw new Error('planted');
      return from(items, ...rest);
    };
  });
  await app.tap(/^History/);
  await app.tap('Continue');

  await expect(app.home).toBeVisible();
});
