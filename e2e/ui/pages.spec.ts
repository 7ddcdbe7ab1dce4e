import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/testing';
import { coloursOf, expect, sheetJpeg, test, type App } from '../support';

test.use({ paper: false });

async function importSheets(app: App, colours: Parameters<typeof sheetJpeg>[0][]) {
  const files = colours.map(async (colour, at) => [`${at}.jpg`, await sheetJpeg(colour)]);
  await app.import(Object.fromEntries(await Promise.all(files)));
  await expect(app.thumbnails).toHaveCount(colours.length);
}

async function sentColours(app: App, server: TestServer) {
  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();
  const [document] = await server.documents();
  return coloursOf(document!.pages);
}

/** Real touches, which the browser may take over for scrolling as a phone's would. */
async function touch(page: Page, path: (step: number) => { x: number; y: number }[], holdMs = 0) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: path(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 8; step++) {
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: path(step / 8),
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function slide(app: App, pageNumber: number, distance: number, holdMs = 0) {
  await app.button(`Page ${pageNumber}`).hover();
  const { x, y } = (await app.button(`Page ${pageNumber}`).boundingBox())!;
  await touch(app.page, (step) => [{ x: x + 28 + distance * step, y: y + 30 }], holdMs);
}

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.tap('Job photo');
});

test('a finger drags a page to its place', async ({ app, server }) => {
  await importSheets(app, ['red', 'green', 'blue']);
  await slide(app, 1, 150);
  expect(await sentColours(app, server)).toEqual(['green', 'blue', 'red']);
});

test('in a long strip a swipe scrolls, and a hold drags @long', async ({ app, server }) => {
  await importSheets(app, ['white', 'white', 'white', 'white', 'white', 'red', 'green', 'blue']);
  await expect(app.button('Page 8')).toBeInViewport({ ratio: 1 });
  await slide(app, 8, -128, 600);
  await slide(app, 4, 200);
  await expect(app.button('Page 1')).toBeInViewport({ ratio: 1 });
  expect((await sentColours(app, server)).slice(3)).toEqual([
    'white',
    'white',
    'blue',
    'red',
    'green',
  ]);
});

test('a page held at the end of a long strip scrolls it @long', async ({ app, page, server }) => {
  await importSheets(app, [...Array(9).fill('white'), 'blue']);
  await expect(app.button('Page 10')).toBeInViewport({ ratio: 1 });
  await app.button('Page 10').hover();
  const { y } = (await app.button('Page 10').boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(20, y + 30, { steps: 5 });
  await expect(app.button('Page 1')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Page 10')).toHaveText('1');
  await page.mouse.up();
  expect((await sentColours(app, server))[0]).toBe('blue');
});

test('the preview reorders without dragging, and deletes after asking @long', async ({
  app,
  server,
}) => {
  await importSheets(app, ['red', 'green', 'blue', 'yellow']);
  await app.tap('Page 4');
  await expect(app.button('Move later')).toBeDisabled();
  await app.tap('Move earlier');
  await expect(app.heading('Page 3 of 4')).toBeVisible();
  await app.tap('Previous');
  await app.tap('Delete');
  await app.tap('Cancel');
  await app.tap('Previous');
  await app.tap('Delete');
  await app.tap('Delete page');
  await expect(app.heading('Page 1 of 3')).toBeVisible();
  await app.tap('Close');
  expect(await sentColours(app, server)).toEqual(['green', 'yellow', 'blue']);
});

test('rotating and retaking keep a page in its place @long', async ({ app, server }) => {
  await importSheets(app, ['green', 'blue', 'yellow']);
  await app.tap('Page 1');
  await app.tap('Rotate');
  await app.tap('Next');
  await app.tap('Retake');
  await expect(app.heading('Retake page 2')).toBeVisible();
  await app.tap('Take photo');
  await expect(app.heading('Job photo')).toBeVisible();
  // The turn has moved the first page's coloured corner away from the top left.
  expect(await sentColours(app, server)).toEqual(['white', 'red', 'yellow']);
});

test('the preview zooms by pinch and by button, and is read-only once sent @long', async ({
  app,
  page,
}) => {
  await app.shoot(2);
  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();
  await app.goTo('History');
  await app.historyItems.click();
  const picture = page.getByRole('img', { name: 'Page 1 of 2' });
  const width = async () => (await picture.boundingBox())!.width;
  await expect(app.button(/Rotate|Retake|Delete/)).toHaveCount(0);

  await app.tap('Zoom in');
  await expect.poll(width).toBeGreaterThan(900);
  await app.tap('Zoom out');
  await expect.poll(width).toBe(390);
  await touch(page, (step) =>
    [-1, 1].map((side) => ({ x: 195 + side * (30 + 120 * step), y: 400 })),
  );
  await expect.poll(width).toBeGreaterThan(600);
  await app.tap('Zoom out');
  await touch(page, (step) => [{ x: 300 - 200 * step, y: 400 }]);
  await expect(app.heading('Page 2 of 2')).toBeVisible();
});

test('rapid taps stop at 20 pages @long', async ({ app }) => {
  await expect(app.button('Take photo')).toBeEnabled();
  await app.button('Take photo').evaluate((shutter: HTMLElement) => {
    for (let tap = 0; tap < 24; tap++) shutter.click();
  });
  await expect(app.text('Maximum 20 pages')).toBeVisible();
  await expect(app.button('Page 20')).toBeVisible();
  await expect(app.text('20 pages')).toBeVisible();
});

test('a user who takes only job photos is not sent the text engine', async ({
  app,
  faultProxy,
}) => {
  await app.shoot();
  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();

  expect(faultProxy.count(/\/ocr\//)).toBe(0);
});
