import { readFile } from 'node:fs/promises';
import { rebuild } from '../../test/server/rebuild';
import { expect, test } from '../support';

test.use({ paper: false });

test.beforeEach(({ app }) => app.start());

test('a new address asks for the password, and keeps the draft @long', async ({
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

test('another user who answers the prompt sees only that unsent work exists @long', async ({
  app,
  server,
}) => {
  await server.addUser('driver2');
  await app.tap('Job photo');
  await app.shoot();
  server.endSessions();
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

test('handing the phone over keeps the work, and never lends the account @long', async ({
  app,
  page,
  server,
  faultProxy,
}) => {
  const goOn = app.button('Continue offline as driver1');
  await server.addUser('o’neil');
  await app.captureJobPhoto();
  await expect(app.text(/^Last sync.*today/)).toBeVisible();
  server.endSessions();
  await app.tap('Job photo');
  await app.shoot();
  await app.tap('Done');
  await app.fill({ 'Job number': '2401' });
  await app.tap('Save to outbox');
  await expect(goOn).toBeVisible();

  await test.step('an expired user goes on, until someone else tries to sign in', async () => {
    const reconnect = faultProxy.inject(/api/, 'dropRequest');
    await goOn.click();
    await app.tap('Sign in');
    await app.signIn('O’Neil');
    await expect(app.text('Server not reachable')).toBeVisible();
    await expect(app.field('Username')).toHaveValue('O’Neil');
    await app.open();
    await expect(app.text('Unsent items from driver1 are safe')).toBeVisible();
    await expect(goOn).toHaveCount(0);
    reconnect();
  });

  await test.step('after a typo with signal, the password still works without', async () => {
    await app.signIn('driver1', 'wrong');
    await expect(app.text('Check your username and password.')).toBeVisible();
    await page.context().setOffline(true);
    await app.signIn('driver1', 'wrong');
    await expect(app.text(/You have 9 tries left/)).toBeVisible();
    await expect(goOn).toHaveCount(0);
    await app.signIn();
    await expect(app.text('Signed in without a connection')).toBeVisible();
    await app.goTo('Settings');
    await app.tap(/^Switch user/);
    await expect(app.heading('Sign in')).toBeVisible();
    await page.context().setOffline(false);
  });

  await test.step('the next user has their own last sync and tiles', async () => {
    await app.signIn('O’Neil');
    await expect(app.text('Nothing sent in the last 30 days')).toBeVisible();
    server.setKinds("o'neil", ['cc_receipt']);
    await app.goTo('Settings');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.tap('Share diagnostics'),
    ]);
    const log = await readFile(await download.path(), 'utf8');
    expect(log).toContain('sign-in');
    expect(log).not.toMatch(/driver1|neil|2401"/i);
    await app.tap('Back');
    await expect(app.home.getByRole('button')).toHaveCount(1);
  });

  await test.step('signing out offline', async () => {
    await app.goTo('Settings');
    await page.context().setOffline(true);
    await app.tap('Sign out');
    await expect(app.heading('Sign in')).toBeVisible();
    const before = faultProxy.count(/DELETE .*current/);
    await page.context().setOffline(false);
    await expect.poll(() => faultProxy.count(/DELETE .*current/)).toBeGreaterThan(before);
  });

  await app.signIn();
  await app.waitUntilAllSent();
  expect(await server.documents()).toMatchObject([
    { username: 'driver1' },
    { username: 'driver1' },
  ]);
});

test('work for a rebuilt server goes once the user agrees @long', async ({
  app,
  server,
  context,
}) => {
  // Offline, since a dropped request would make the document wait a minute for its retry.
  await context.setOffline(true);
  await app.captureJobPhoto();
  await app.page.goto('about:blank');
  await rebuild(server);
  await server.addUser('driver1');
  await context.setOffline(false);
  await app.open();
  await app.signIn();
  await expect(app.text('You have 1 unsent item for the earlier one.')).toBeVisible();
  await expect(app.text('Nothing waiting to be sent')).toHaveCount(0);
  await app.tap('Send to this server');
  await expect.poll(() => server.documents()).toHaveLength(1);
});
