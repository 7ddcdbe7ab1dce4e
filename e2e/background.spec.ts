import { type App, expect, test } from './support';

const CREATE = /^POST .*\/documents$/;

// Browsers allow this unasked, but Playwright refuses whatever is not listed.
test.use({ paper: false, permissions: ['camera', 'background-sync'] });

test('with its tab closed, the browser sends on reconnecting, and yields to a new tab @long', async ({
  app,
  context,
  faultProxy,
  server,
}) => {
  const jobNumbers = async () =>
    (await server.documents()).map(({ fieldValues }) => fieldValues.jobNumber);
  async function saveOfflineAndClose(tab: App, jobNumber: string) {
    await context.setOffline(true);
    await tab.captureJobPhoto(jobNumber);
    // Chromium fires no sync whose tab closed in the instant before its registration was answered.
    const syncTags = async () => (await navigator.serviceWorker.ready).sync.getTags();
    await expect.poll(() => tab.page.evaluate(syncTags)).toHaveLength(1);
    await tab.page.close();
    await context.setOffline(false);
  }
  await app.start();
  await app.waitUntilInstalled();

  await saveOfflineAndClose(app, '1040');
  await expect.poll(jobNumbers).toEqual(['1040']);
  expect(context.pages()).toEqual([]);

  const second = await app.openInNewTab();
  await second.waitUntilAllSent();
  const release = faultProxy.inject(CREATE, 'holdReply', { times: 1 });
  await saveOfflineAndClose(second, '1042');
  await expect.poll(jobNumbers).toEqual(['1040', '1042']);

  // The worker is still waiting for its reply.
  const third = await app.openInNewTab();
  await third.waitUntilAllSent();
  release();
  await third.goTo('History');
  await expect(third.historyItems).toHaveCount(2);
  expect(await jobNumbers()).toEqual(['1040', '1042']);
});

test('the browser sends for a frozen tab, which goes on when it wakes @long', async ({
  app,
  context,
  page,
  server,
}) => {
  await app.start();
  await app.waitUntilInstalled();
  await context.setOffline(true);
  await app.captureJobPhoto();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Debugger.enable');
  // Playwright keeps every tab visible and unfrozen, so this one is paused and called hidden.
  await context.serviceWorkers()[0].evaluate(() => {
    Object.defineProperty(WindowClient.prototype, 'visibilityState', { value: 'hidden' });
  });
  await devTools.send('Debugger.pause');
  await context.setOffline(false);
  await expect.poll(async () => (await server.documents()).length).toBe(1);

  await Promise.all([page.waitForEvent('load'), devTools.send('Debugger.disable')]);
  await app.waitUntilAllSent();
  expect(await server.documents()).toHaveLength(1);
});
