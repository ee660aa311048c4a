import type { Page } from '@playwright/test';

/** Reading the stored value that holds `date` never completes. */
export function stallHistoryLoading(page: Page, date: string) {
  return page.addInitScript((stalledDate) => {
    window.injectedKeyValueStore = {
      getAllKeys: async () => Object.keys(localStorage),
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
      multiSet: async (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
      multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
      multiGet: async (keys) =>
        keys.some((key) => localStorage.getItem(key)?.includes(stalledDate))
          ? new Promise(() => {})
          : keys.map((key) => [key, localStorage.getItem(key)] as const),
    };
  }, date);
}
