import type { Page } from '@playwright/test';

/**
 * react-native-web has no system font scale. This reports `fontScale` to the app and enlarges its
 * text, except for display sizes, which the app limits on a phone too.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route(/\.js$|\.bundle/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript((scale) => {
    const scaledElements = new WeakSet();
    new MutationObserver(() => {
      const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input')].filter(
        (element) => !scaledElements.has(element),
      );
      for (const element of elements) {
        scaledElements.add(element);
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        if (/ionicons/i.test(fontFamily)) continue;
        const size = parseFloat(fontSize);
        const factor = Math.min(
          scale,
          size >= 56 ? 1 : size >= 36 ? 1.2 : size >= 30 ? 1.3 : size >= 22 ? 1.5 : scale,
        );
        element.style.fontSize = `${size * factor}px`;
        if (lineHeight !== 'normal')
          element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
