/** The ports of `npm run dev`. */
export const DEV_PORTS = { api: 8000, expo: 8081, smtp: 8025, inbox: 8026 } as const;
