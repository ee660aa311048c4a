import Constants from 'expo-constants';

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('The app was built without API_URL.');
  return apiUrl.replace(/\/+$/, '');
}
