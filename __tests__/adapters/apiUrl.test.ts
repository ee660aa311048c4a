import Constants from 'expo-constants';

import { getApiUrl } from '@/adapters/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('drops a trailing slash from the configured URL', () => {
  Constants.expoConfig.extra = { apiUrl: 'https://api.test/' };

  expect(getApiUrl()).toBe('https://api.test');
});

test('names the missing setting', () => {
  Constants.expoConfig.extra = {};

  expect(getApiUrl).toThrow('API_URL');
});
