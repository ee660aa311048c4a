import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from '@/adapters/location';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const COORDINATES = { latitude: 47.8, longitude: -13.04 };
const POSITION = { coords: { ...COORDINATES, altitude: 420, accuracy: 30 }, timestamp: 0 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedPermission) => {
  const response = { status, canAskAgain, granted: status === 'granted', expires: 'never' };
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermission()).toBe(expectedPermission);
  expect(await location.requestPermission()).toBe(expectedPermission);
});

test('a recent position is used without requesting a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getCoordinates()).toEqual(COORDINATES);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('without a recent position, a new one is requested', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getCoordinates()).toEqual(COORDINATES);
});

test('disabled location services give no coordinates', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await location.getCoordinates()).toBeNull();
});

test('a position that never arrives times out', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const coordinates = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await coordinates).toBeNull();
});

test('directions open the maps app, and the name cannot alter the link', async () => {
  await location.openDirections({ ...COORDINATES, name: 'A&B (#1)' });
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=47.8,-13.04',
      android: 'geo:47.8,-13.04?q=47.8,-13.04(A%26B%20%28%231%29)',
    }),
  );
});
