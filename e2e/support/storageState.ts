import type { BrowserContextOptions } from '@playwright/test';

import { API_URL_STORAGE_KEY } from '@/dev/ports';
import { BROWSER_TOKEN_KEY } from '@/dev/standIns/browserTokenStore';

export interface PhoneSession {
  token: string | null;
  /** The contents of the phone's key-value store. */
  entries?: Iterable<readonly [key: string, value: string]>;
}

/** The localStorage of a browser that calls `apiUrl`, signed in unless `token` is null. */
export function createStorageState(
  { appUrl, apiUrl }: { appUrl: string; apiUrl: string },
  { token, entries = [] }: PhoneSession,
): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: API_URL_STORAGE_KEY, value: apiUrl },
    ...(token === null ? [] : [{ name: BROWSER_TOKEN_KEY, value: token }]),
    ...Array.from(entries, ([name, value]) => ({ name, value })),
  ];
  return { cookies: [], origins: [{ origin: appUrl, localStorage }] };
}
