import { setTimeout as pause } from 'node:timers/promises';
import type { Locator } from '@playwright/test';
import { TEST_PASSWORD } from '../../server/testing';
import { expect, test, type App } from '../support';

test.use({ realTapTiming: true });

async function middleOf(control: Locator) {
  const box = (await control.boundingBox())!;
  return [box.x + box.width / 2, box.y + box.height / 2] as const;
}

/** Waits as long as a person takes to find a control. */
async function lookAt(control: Locator) {
  await control.click({ trial: true });
  await pause(450);
}

async function tap(control: Locator) {
  await lookAt(control);
  await control.tap();
}

/** Two taps that the page's clock puts 200 ms apart, however slow the machine is. */
async function doubleTap({ page }: App, first: () => Promise<void>, second: () => Promise<void>) {
  const holdClock = (aheadMs: number) => {
    const held = performance.now() + aheadMs;
    performance.now = () => held;
  };
  await page.evaluate(holdClock, 0);
  await first();
  await pause(100);
  await page.evaluate(holdClock, 200);
  await second();
  await page.evaluate(() => delete performance.now);
}

test('a second tap does nothing to what the first brought up, but the shutter takes bursts @long', async ({
  app,
  page,
  context,
  server,
}) => {
  const vendors = Array.from({ length: 30 }, (_, at) => `Vendor ${at}`);
  await server.setList('vendors', ['Vendor', ...vendors].join('\n'));
  await app.open();
  await tap(app.button('Connect'));
  await app.fill({ Username: 'driver1', Password: TEST_PASSWORD });
  await tap(app.button('Sign in'));
  await expect(app.home).toBeVisible();
  await context.setOffline(true);
  await tap(app.button('Invoice'));

  const shoot = () => app.button('Take photo').tap();
  await lookAt(app.button('Take photo'));
  await doubleTap(app, shoot, shoot);
  await expect(app.thumbnails).toHaveCount(2);

  await tap(app.button('Page 1'));
  await tap(app.button('Retake'));
  await lookAt(app.button('Take photo'));
  const retake = async () => {
    await shoot();
    await expect(app.heading('Invoice')).toBeVisible();
  };
  await doubleTap(app, retake, shoot);
  await lookAt(app.button('Done'));
  await expect(app.thumbnails).toHaveCount(2);

  const tapNow = (name: string) => () => app.button(name).tap();
  await doubleTap(app, tapNow('Done'), tapNow('Save to outbox'));

  const yesterday = await middleOf(app.button('Yesterday'));
  const tapThere = () => page.touchscreen.tap(...yesterday);
  await tap(app.button('Search Vendor list'));
  await lookAt(app.button('Vendor 1'));
  await doubleTap(app, tapThere, tapThere);
  await expect(app.field('Vendor')).toHaveValue(/^Vendor \d+$/);
  await expect(app.field('Date')).toHaveValue('');
  await expect(page.locator('[aria-invalid=true]')).toHaveCount(0);

  await tap(app.button('Back'));
  await tap(app.button('Back'));
  await tap(app.button(/^Settings/));
  await lookAt(app.button('Sign out'));
  await doubleTap(app, tapNow('Sign out'), tapNow('Delete and sign out'));
  await tap(app.button('Cancel'));
  await tap(app.button('Back'));
  await expect(app.button(/^Continue draft/)).toBeVisible();
});
