import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from '@/lib/device/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function collectOnlineStates(netInfoStates) {
  const onlineStates = [];
  createConnectivity().addListener((isOnline) => onlineStates.push(isOnline));

  netInfoStates.forEach(NetInfo.addEventListener.mock.lastCall[0]);

  return onlineStates;
}

it('disables the reachability request', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports the first state and then only changes', () => {
  const states = [false, false, true, true, false].map((isConnected) => ({ isConnected }));

  expect(collectOnlineStates(states)).toEqual([false, true, false]);
});

it('reports a switch of network as a reconnection', () => {
  const states = ['wifi', 'cellular'].map((type) => ({ isConnected: true, type }));

  expect(collectOnlineStates(states)).toEqual([true, false, true]);
});

it.each([{ isConnected: null }, { isConnected: true, isInternetReachable: false }])(
  'treats %j as online',
  (state) => {
    expect(collectOnlineStates([state])).toEqual([true]);
  },
);

it('refreshes the state when the app returns to the foreground', () => {
  createConnectivity();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
