import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { Page, Locator } from '@playwright/test';

/** Presses `button` and returns the shared file's content, which for a PDF is its HTML. */
export async function readSharedDocument(button: Locator) {
  const download = button.page().waitForEvent('download');
  await button.click();
  return readFile(await (await download).path(), 'utf8');
}

/** Prints `html` to a PDF, as a phone does, and returns the text of each page. */
export async function printPages(page: Page, html: string, format = 'Letter') {
  await page.setContent(html);
  const input = await page.pdf({ format });
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input, encoding: 'utf8' });
  return text.replace(/ +/g, ' ').split('\f').slice(0, -1);
}
