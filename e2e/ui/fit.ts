import type { Page } from '@playwright/test';

const SMALLEST_PHONE = { width: 320, height: 568 };
export const USUAL_PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** The smallest phone, under 200% text. */
export async function useLargestText(page: Page) {
  await page.setViewportSize(SMALLEST_PHONE);
  await page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('html { font-size: 200% }');
    document.adoptedStyleSheets = [sheet];
  });
}

export const nextFrame = (page: Page) => page.evaluate(() => new Promise(requestAnimationFrame));

/** Lifts `useLargestText` until `restoreLargestText`. */
export async function resize(page: Page, size: typeof TABLET, fontSize = '100%') {
  await page.evaluate((size) => void (document.documentElement.style.fontSize = size), fontSize);
  await page.setViewportSize(size);
  // The app hears of it in one frame, and is laid out in the next.
  await nextFrame(page);
  await nextFrame(page);
}

export const restoreLargestText = (page: Page) => resize(page, SMALLEST_PHONE, '');

/** Controls that are too small for a glove, whatever sticks out at the side, and clipped text. */
export function misfits(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const isClipped = (text: Element): boolean =>
      getComputedStyle(text).overflowX !== 'visible' &&
      (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 3);
    const controls = 'button, input, textarea, [role=switch], [role=radio]';
    return [...document.querySelectorAll(`${controls}, [dir=auto]`)].flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (width === 0) return [];
      const name = element.ariaLabel ?? element.textContent;
      if (element.matches(controls) && Math.min(width, height) < 47.5) return `small: ${name}`;
      if (!element.matches(controls) && isClipped(element)) return `clipped: ${name}`;
      const outside = left < -0.5 || right > innerWidth + 0.5;
      return outside && !scrollsSideways(element) ? `cut off: ${name}` : [];
    });
  });
}
