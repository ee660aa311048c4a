import Constants from 'expo-constants';

import { API_URL_STORAGE_KEY, DEV_PORTS } from './ports';

/** The API runs on the computer that served the bundle. */
export function getPhoneApiUrl(): string {
  return `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${DEV_PORTS.api}`;
}

export function getBrowserApiUrl(): string {
  return (
    localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${DEV_PORTS.api}`
  );
}
