import type { TokenStore } from '@/types/services';

const TOKEN_KEY = 'dev.sessionToken';

/** The browser has no keychain. */
export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
