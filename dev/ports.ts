/** The ports of `npm run dev`. */
export const DEV_PORTS = { api: 8000, expo: 8081, smtp: 8025, inbox: 8026 } as const;

/** The end-to-end tests point a browser at another API through this localStorage key. */
export const API_URL_STORAGE_KEY = 'dev.apiUrl';
