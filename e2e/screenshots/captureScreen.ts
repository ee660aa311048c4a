import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { findAccessibilityFaults } from '../support/accessibility';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 250;

/**
 * Saves the current screen as `<name>.<scheme>.<width>.png`, light and dark at both widths, and
 * fails the scene on an accessibility fault. `height` lengthens the phone to show a whole list.
 */
export async function captureScreen(page: Page, name: string, options: { height?: number } = {}) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const { width, height } of VIEWPORTS) {
      await page.setViewportSize({ width, height: options.height ?? height });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}.${colorScheme}.${width}.png`;
      await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY!, fileName) });
    }
    expect.soft(await findAccessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(VIEWPORTS.at(-1)!);
}
