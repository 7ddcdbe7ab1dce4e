import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { english } from '../../src/common/strings/english';
import { expect, test } from '../support';
import {
  misfits,
  nextFrame,
  resize,
  restoreLargestText,
  TABLET,
  useLargestText,
  USUAL_PHONE,
} from './fit';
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
  const tags = name === 'setup' ? '' : ' @engine';
  test(`everything fits 200% text and a tablet, and axe passes both themes: ${name}${tags} @long`, async ({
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
      await resize(page, TABLET);
      expect.soft(await misfits(page), `${state}, tablet`).toEqual([]);
      // Large text would be allowed a lower contrast.
      await resize(page, USUAL_PHONE);
      for (const colorScheme of ['dark', 'light'] as const) {
        expect.soft(await violations(page, colorScheme), `${state}, ${colorScheme}`).toEqual([]);
      }
      await restoreLargestText(page);
    }
    await tour({ app, words: english, server, faultProxy, camera, stop });
  });
}
