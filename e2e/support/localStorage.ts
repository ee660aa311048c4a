import type { BrowserContext } from '@playwright/test';

import { API_URL_STORAGE_KEY } from '@/dev/ports';
import { BROWSER_TOKEN_KEY } from '@/dev/standIns/browserTokenStore';

export interface PhoneSession {
  token: string | null;
  /** The contents of the phone's key-value store. */
  entries?: Iterable<readonly [key: string, value: string]>;
}

/**
 * Points the app at `apiUrl`, signed in unless `token` is null. The app's own page writes the
 * entries, once: with Playwright's `storageState`, a busy Chromium loses the last of them.
 */
export async function seedLocalStorage(
  context: BrowserContext,
  { appUrl, apiUrl }: { appUrl: string; apiUrl: string },
  { token, entries = [] }: PhoneSession,
): Promise<void> {
  const items = new Map([[API_URL_STORAGE_KEY, apiUrl], ...entries]);
  if (token !== null) items.set(BROWSER_TOKEN_KEY, token);
  await context.addInitScript(
    (seed) => {
      if (location.origin !== seed.appUrl || localStorage.length > 0) return;
      for (const [key, value] of seed.items) localStorage.setItem(key, value);
    },
    { appUrl, items: [...items] },
  );
}
