import type { TokenStore } from '@/types/services';

export const BROWSER_TOKEN_KEY = 'dev.sessionToken';

/** The browser has no keychain. */
export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(BROWSER_TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(BROWSER_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(BROWSER_TOKEN_KEY),
};
