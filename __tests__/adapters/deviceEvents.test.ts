import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { deviceEvents } from '@/adapters/deviceEvents';

test.each([
  ['active', 1],
  ['background', 0],
  ['inactive', 0],
])('the app state %s calls the foreground listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  deviceEvents.subscribeToForeground(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('NetInfo isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  deviceEvents.subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the reachability probe is disabled', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
