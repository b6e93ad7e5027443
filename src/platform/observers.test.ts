import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { observeAppActivity } from './observeAppActivity';
import { observeNetwork } from './observeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('the network state %j means isOnline %s', (state, expected) => {
  const isOnline = observeNetwork();
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(isOnline.get()).toBe(expected);
});

test('the reachability request is off', () => {
  observeNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each(['inactive', 'background'])('the app state %s is reported at once', (state) => {
  const isActive = observeAppActivity();
  AppState.addEventListener.mock.lastCall[1](state);
  expect(isActive.get()).toBe(false);
});
