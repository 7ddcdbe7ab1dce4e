import type { Page } from '@playwright/test';
import { drawReceipt } from '../../test/receipts/drawReceipt';
import { expect, test } from '../support';
import { today } from '../support/app';
import { drawTradePaper } from './drawTradePaper';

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
  await server.setList(
    'vendors',
    'Vendor ID,Vendor Name\nVAL01,Valley Pipe Supply Inc\nFERG01,Ferguson\n',
  );
  await app.start();
  await app.captureJobPhoto('2401');
  await app.waitUntilAllSent();
});

test('a legible receipt takes five taps, with no typing or scrolling @engine', async ({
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
  await app.button('Riverside Clinic 2401').tap();
  await expect(app.text('Riverside Clinic')).toHaveCount(1);
  await expect(page.getByRole('switch', { name: 'Refund' })).toBeInViewport({ ratio: 1 });
  await app.button('Save to outbox').tap();

  const toast = (await app.text('Saved to outbox').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThanOrEqual(
    (await app.button(/^Outbox/).boundingBox())!.y,
  );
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

test('so does a job photo @long', async ({ app, page, server }) => {
  const effort = await countEffort(page);

  for (const name of [
    'Job photo',
    'Take photo',
    'Done',
    'Riverside Clinic 2401',
    'Save to outbox',
  ]) {
    await app.button(name).tap();
  }

  await expect.poll(() => server.documents()).toHaveLength(2);
  expect(await effort()).toEqual({ taps: 5, keystrokes: 0, scrolls: 0 });
  expect((await server.documents())[1]?.fieldValues).toEqual({ jobNumber: '2401' });
});

test('a clear ticket and a clear invoice take four @engine @long', async ({
  app,
  page,
  server,
  camera,
}) => {
  const effort = await countEffort(page);
  for (const [tile, kind] of [
    ['Receiver ticket', 'ticket'],
    ['Invoice', 'invoice'],
  ] as const) {
    await camera.show(await drawTradePaper(kind, today()));
    for (const name of [tile, 'Take photo', 'Done']) await app.button(name).tap();
    await expect(app.field('Vendor')).toHaveValue('VAL01', { timeout: 90_000 });
    await expect(app.fieldBox('PO number')).toContainText('suggested');
    await app.button('Save to outbox').tap();
    await expect(app.home).toBeVisible();
  }

  await expect.poll(() => server.documents()).toHaveLength(3);
  await expect(app.text('Valley Pipe Supply Inc (VAL01)')).toBeVisible();
  expect(await effort()).toEqual({ taps: 8, keystrokes: 0, scrolls: 0 });
  const both = { vendor: 'VAL01', poNumber: '26-0417' };
  expect((await server.documents()).slice(1).map(({ fieldValues }) => fieldValues)).toEqual([
    { ...both, receivedDate: today() },
    { ...both, invoiceNumber: '58213', date: today(), amount: '1284.00' },
  ]);
});
