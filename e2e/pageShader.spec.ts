import { build } from 'esbuild';
import sharp from 'sharp';
import type { Render } from '../src/common/interfaces/pixels';
import type * as Shader from '../src/common/platform/pictures/pageShader';
import { renderPixels } from '../src/common/platform/pictures/renderPixels';
import { planScan } from '../src/common/scan/planScan';
import { paperOnTable } from '../test/contract/paperDrawings';
import { createNodePixels } from '../test/node/nodePixels';
import { expect, test } from './support';

declare const shader: typeof Shader;

// No phone runs here, so this is the one place where the phone's shader is compiled.
test("the phone's shader draws the page that the browser's loop draws", async ({ page }, info) => {
  const file = info.outputPath('paper.png');
  await sharp(Buffer.from(paperOnTable())).toFile(file);
  const photo = await createNodePixels(info.outputDir).open({ uri: file, release() {} });
  const size = { longEdgePx: 2000, quality: 0.6 };
  const { renders } = await planScan(photo, { paper: true, size, maxPages: 1 });
  const render: Render = { ...renders[0]!, blackBoxes: [[0.1, 0.2, 0.5, 0.05]] };
  expect(render.lighting).not.toBeNull();
  const source = await photo.sample([0, 0, 600, 800], 600, 800);

  const { outputFiles } = await build({
    entryPoints: ['src/common/platform/pictures/pageShader.ts'],
    bundle: true,
    globalName: 'shader',
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0]!.text });
  const drawn = await page.evaluate(
    ({ pixels, drawing }) => {
      const bytes = Uint8ClampedArray.from(atob(pixels), (byte) => byte.charCodeAt(0));
      const drawer = shader.createPageShader(document.createElement('canvas').getContext('webgl')!);
      drawer.draw(new ImageData(bytes, 600, 800), [0, 0, 1, 1], drawing);
      const { data } = drawer.read(drawing.widthPx, drawing.heightPx);
      return btoa(Array.from(data, (byte) => String.fromCharCode(byte)).join(''));
    },
    { pixels: Buffer.from(source.data).toString('base64'), drawing: structuredClone(render) },
  );

  const wanted = renderPixels(source, render);
  const got = Buffer.from(drawn, 'base64');
  const differing = got.filter((level, at) => Math.abs(level - wanted[at]!) > 12);
  expect(got).toHaveLength(wanted.length);
  expect(differing.length / wanted.length).toBeLessThan(0.005);
});
