import type { Page } from '@playwright/test';

/**
 * react-native-web has no system font scale. This reports `fontScale` to the app and enlarges its
 * text, up to each text's `maxFontSizeMultiplier`, as a phone does.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route(/\.js$|\.bundle/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript((scale) => {
    // react-native-web drops the prop, so it is read from the React component above the element.
    function findMaximumScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (let depth = 0; fiber && depth < 5; depth += 1, fiber = fiber.return) {
        const maximumScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maximumScale !== undefined) return maximumScale;
      }
      return 1;
    }

    const scaledElements = new WeakSet();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input')) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const factor = Math.min(scale, findMaximumScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
