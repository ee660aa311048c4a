import type { Page } from '@playwright/test';

/** Runs in the page: multiplies font sizes as a phone does, up to each text's own maximum. */
function scaleFontSizes(fontScale: number) {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  // These props never reach the DOM, so they are read from the components above the element.
  function getMultiplier(element: HTMLElement) {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    // A phone does not scale SVG text.
    const selector = '[style*="font-size"]:not(svg *)';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      // React writes an unscaled size again when a text changes its variant.
      if (element.dataset.scaledSize === element.style.fontSize) continue;
      const multiplier = getMultiplier(element);
      for (const property of ['font-size', 'line-height']) {
        const size = parseFloat(element.style.getPropertyValue(property));
        if (size) element.style.setProperty(property, `${size * multiplier}px`);
      }
      element.dataset.scaledSize = element.style.fontSize;
    }
  }).observe(document, { childList: true, subtree: true, attributeFilter: ['style'] });
}

/** Emulates the phone's text size setting. Call it before the app loads. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleFontSizes, fontScale);
  // react-native-web reports a constant font scale.
  await page.route(/\.(bundle|js)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1\b/g, `fontScale:${fontScale}`);
    await route.fulfill({ response, body });
  });
}
