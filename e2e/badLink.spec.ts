import sharp from 'sharp';
import { expect, test } from './support';

test.use({ paper: false });

test('a large page crosses a link that is cut every 300 kB @long', async ({
  app,
  server,
  faultProxy,
}) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const create = { width: 1600, height: 1600, channels: 3, background: 'grey', noise } as const;
  await app.start();
  await app.tap('Job photo');
  await app.import({ 'gravel.jpg': await sharp({ create }).jpeg().toBuffer() });
  await expect(app.thumbnails).toHaveCount(1);
  faultProxy.bodies.cutEvery(300_000);
  await app.finish({ 'Job number': '1040' });
  await app.waitUntilAllSent();

  const [document, ...others] = await server.documents();
  expect(others).toEqual([]);
  expect(document!.pages[0]!.length).toBeGreaterThan(900_000);
  expect(faultProxy.count(/^PATCH/)).toBeGreaterThan(2);
  // Decoding fails on a page with a gap or a repeat in it.
  await expect(sharp(document!.pages[0]).raw().toBuffer()).resolves.toBeDefined();
});
