import type { Page } from '@playwright/test';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { expect, test } from '../support';
import { today } from '../support/app';

/** Counts what the page itself receives from now on. */
async function countEffort(page: Page) {
  const effort = await page.evaluateHandle(() => {
    const counts = { taps: 0, keystrokes: 0, scrolls: 0 };
    addEventListener('pointerdown', () => counts.taps++, true);
    addEventListener('keydown', () => counts.keystrokes++, true);
    addEventListener('input', () => counts.keystrokes++, true);
    addEventListener('scroll', () => counts.scrolls++, true);
    return counts;
  });
  return () => effort.jsonValue();
}

test.beforeEach(async ({ app, server }) => {
  await server.setList('jobs', 'Job Number,Job Name\n2401,Riverside Clinic\n2402,North Yard\n');
  await app.start();
  await app.captureJobPhoto('2401');
  await app.waitUntilAllSent();
});

test('a legible receipt takes five taps, with no typing or scrolling', async ({
  app,
  page,
  server,
  camera,
}) => {
  await camera.show(await drawReceipt({ day: today() }));
  const effort = await countEffort(page);

  await app.button('Receipt').tap();
  await app.button('Take photo').tap();
  await app.button('Done').tap();
  await expect(app.field('Total')).toHaveValue('42.50', { timeout: 90_000 });
  await expect(app.field('Job number')).toHaveValue('');
  await app.button('2401 Riverside Clinic').tap();
  await app.button('Save to outbox').tap();

  await expect(app.text('Harbor Hardware')).toBeVisible();
  await expect(app.text(/^Reached the office/)).toBeVisible();
  expect(await effort()).toEqual({ taps: 5, keystrokes: 0, scrolls: 0 });
  expect((await server.documents())[1]?.fieldValues).toEqual({
    date: today(),
    merchant: 'Harbor Hardware',
    total: '42.50',
    tax: '3.15',
    last4: '4821',
    jobNumber: '2401',
  });
});

test('so does a job photo', async ({ app, page, server }) => {
  const effort = await countEffort(page);

  for (const name of [
    'Job photo',
    'Take photo',
    'Done',
    '2401 Riverside Clinic',
    'Save to outbox',
  ]) {
    await app.button(name).tap();
  }

  await expect.poll(() => server.documents()).toHaveLength(2);
  expect(await effort()).toEqual({ taps: 5, keystrokes: 0, scrolls: 0 });
  expect((await server.documents())[1]?.fieldValues).toEqual({ jobNumber: '2401' });
});
