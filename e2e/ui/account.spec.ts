import { expect, test } from '../support';

test.beforeEach(({ app }) => app.start());

test('a new address asks for the password, and keeps the draft', async ({
  app,
  page,
  faultProxy,
}) => {
  await app.tap('Job photo');
  await app.shoot();
  await app.tap('Back');
  await app.goTo('Settings');
  await app.tap('Change server');
  await app.tap('Connect');
  await expect(app.heading('Settings')).toBeVisible();

  faultProxy.inject(/moved\/api\/v1\/info/, {
    status: 200,
    body: await page.evaluate(async () => (await fetch('api/v1/info')).json()),
  });
  await app.tap('Change server');
  await app.fill({ 'Server address': `${app.url}/moved` });
  await app.tap('Connect');
  await expect(app.field('Username')).toHaveValue('driver1');
  await app.tap('Change server');
  await app.fill({ 'Server address': app.url });
  await app.tap('Connect');
  await app.signIn();

  await expect(app.heading('Settings')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/^Continue draft/)).toBeVisible();
});

test('after signing out, neither history nor a link leads back in', async ({ app, page }) => {
  await app.goTo('Settings');
  await app.tap('Sign out');
  await expect(app.heading('Sign in')).toBeVisible();
  await expect(page).toHaveURL(`${app.url}/`);
  await page.goForward();
  await expect(app.heading('Sign in')).toBeVisible();
  await page.goto(`${app.url}/?screen=History`);
  await app.signIn();
  await expect(app.home).toBeVisible();
});

test('another user who answers the prompt sees only that unsent work exists', async ({
  app,
  server,
}) => {
  await server.addUser('driver2');
  server.endSessions();
  await app.tap('Job photo');
  await app.shoot();
  await app.tap('Done');
  await app.fill({ 'Job number': '2401' });
  await app.tap('Save to outbox');
  await app.signIn('driver2');

  await app.goTo('Outbox');
  await expect(app.text('1 unsent item from another account')).toBeVisible();
  await expect(app.outboxItems).toHaveCount(0);
  await app.tap('Back');
  await app.tap('Job photo');
  await app.shoot();
  await app.tap('Done');
  await expect(app.field('Job number')).toBeVisible();
  await expect(app.button('2401')).toHaveCount(0);
});
