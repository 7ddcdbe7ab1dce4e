import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { english } from '../../src/common/strings/english';
import { expect, test } from '../support';
import { atUsualSize, misfits, nextFrame, useLargestText } from './fit';
import { TOURS } from './tour';

/** A theme changes nothing but colours, so the dark one is held to the rules that read them. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

async function violations(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  await nextFrame(page);
  // Left alone, the builder sends and compiles all of axe for every run.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const runOnly = colorScheme === 'dark' ? COLOUR_RULES : undefined;
  const found = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly })
    .analyze();
  return found.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`everything fits 320 points under 200% text, and axe passes both themes: ${name}`, async ({
    app,
    server,
    faultProxy,
    camera,
    page,
  }) => {
    test.slow();
    await useLargestText(page);
    async function stop(state: string) {
      expect.soft(await misfits(page), state).toEqual([]);
      // Large text would be allowed a lower contrast.
      await atUsualSize(page, async () => {
        for (const colorScheme of ['dark', 'light'] as const) {
          expect.soft(await violations(page, colorScheme), `${state}, ${colorScheme}`).toEqual([]);
        }
      });
    }
    await tour({ app, words: english, server, faultProxy, camera, stop });
  });
}

test('everything fits a tablet', async ({ app, server, faultProxy, camera, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  const stop = async (state: string) => expect.soft(await misfits(page), state).toEqual([]);
  await TOURS.sending({ app, words: english, server, faultProxy, camera, stop });
});
