import { App, expect, test } from './support';

test.use({ paper: false });

const UPLOAD = /^(POST|PATCH) .*\/uploads/;

test('a second tab takes the draft over, and the first can take it back', async ({
  app,
  faultProxy,
  server,
}) => {
  await app.start();
  await app.tap('Job photo');
  await app.shoot();
  await app.tap('Done');
  await app.fill({ 'Job number': '1040' });

  const second = await app.openInNewTab();
  await expect(app.text('Open in another tab')).toBeVisible();
  await second.tap(/^Continue draft/);
  await expect(second.field('Job number')).toHaveValue('1040');
  await second.fill({ Note: 'From the second tab' });

  await app.tap('Use here');
  await expect(second.text('Open in another tab')).toBeVisible();
  await expect(app.field('Note')).toHaveValue('From the second tab');
  await app.save();
  await app.waitUntilAllSent();

  expect(await server.documents()).toMatchObject([
    { fieldValues: { jobNumber: '1040', note: 'From the second tab' } },
  ]);
  expect(faultProxy.count(UPLOAD)).toBe(1);
});

test('two open tabs send a queued document once', async ({ app, context, faultProxy }) => {
  await app.start();
  await app.waitUntilInstalled();
  await context.setOffline(true);
  await app.captureJobPhoto();
  const second = await app.openInNewTab();
  await expect(second.text('1 unsent')).toBeVisible();

  await context.setOffline(false);
  await second.waitUntilAllSent();
  expect(faultProxy.count(UPLOAD)).toBe(1);
  expect(faultProxy.count(/^POST .*\/documents$/)).toBe(1);
});

test('a tab that was frozen cannot write when it wakes @long', async ({
  app,
  context,
  faultProxy,
  page,
}) => {
  // The worst case: on waking, the tab acts before any news of the takeover reaches it.
  await page.addInitScript(() => {
    Object.defineProperty(BroadcastChannel.prototype, 'onmessage', { set() {} });
    const request = navigator.locks.request.bind(navigator.locks) as (...args: unknown[]) => never;
    const never = new Promise(() => {});
    Object.assign(navigator.locks, {
      request: (...args: unknown[]) => Promise.resolve(request(...args)).catch(() => never),
    });
  });
  await app.start();
  await app.tap('Job photo');
  await app.shoot();
  await app.tap('Done');
  await app.fill({ 'Job number': 'stale' });
  await app.waitUntilStored('stale');
  const debug = await context.newCDPSession(page);
  await debug.send('Debugger.enable');
  await debug.send('Debugger.pause');

  const second = await app.openInNewTab();
  await second.tap(/^Continue draft/);
  await second.fill({ 'Job number': 'fresh' });
  await second.waitUntilStored('fresh');

  await debug.send('Debugger.disable');
  await app.tap('Save to outbox');
  await expect(app.text(/^Could not save/).first()).toBeVisible();

  await second.open();
  await second.tap(/^Continue draft/);
  await expect(second.field('Job number')).toHaveValue('fresh');
  expect(faultProxy.count(UPLOAD)).toBe(0);
});

test('two installations under one origin share nothing @long', async ({ app, context }) => {
  await app.start();
  await app.tap('Job photo');
  await app.shoot();

  const other = new App(await context.newPage(), `${app.url}/other`);
  await context.route(`${other.url}/**`, (route) =>
    route.continue({ url: route.request().url().replace('/other/', '/') }),
  );
  await other.open();

  await expect(other.field('Server address')).toHaveValue(other.url);
  await app.shoot();
  await expect(app.thumbnails).toHaveCount(2);
});
