import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { nativeNetwork } from '../network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
])('the network state %j is reported as online: %j', async (state, isOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  await expect(new Promise((resolve) => nativeNetwork.subscribe(resolve))).resolves.toBe(isOnline);
});

test('a late first reading does not replace a newer network state', async () => {
  const firstReading = Promise.resolve({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockReturnValue(firstReading);
  const listener = jest.fn();

  nativeNetwork.subscribe(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
  await firstReading;

  expect(listener.mock.calls).toEqual([[true]]);
});
