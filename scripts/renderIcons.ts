import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromiumPath } from './chromium';

const BRAND_GRADIENT = 'linear-gradient(160deg, #4CAF50, #2E6B30)';

/** `logoScale` is the logo's share of the image; Android masks the outer third of an adaptive icon. */
const ICONS = [
  { name: 'icon', size: 1024, logoScale: 1, background: BRAND_GRADIENT, cornerRadius: '0' },
  { name: 'splash-icon', size: 512, logoScale: 1, background: BRAND_GRADIENT, cornerRadius: '25%' },
  { name: 'adaptive-icon', size: 1024, logoScale: 0.66, background: 'none', cornerRadius: '0' },
  { name: 'notification-icon', size: 96, logoScale: 1.45, background: 'none', cornerRadius: '0' },
];

/** Renders assets/logo.svg to the PNG files that app.json names. */
async function renderIcons(): Promise<void> {
  const logo = await readFile('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const { name, size, logoScale, background, cornerRadius } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; overflow: hidden; }
        div { color: white; background: ${background}; border-radius: ${cornerRadius}; }
        svg { display: block; scale: ${logoScale}; }
      </style>
      <div>${logo}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
