import { digestStringAsync } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { nativeAuthBrowser } from '../authBrowser';
import { nativeLinks } from '../links';
import { nativeNetwork } from '../network';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digestStringAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() }));

const REDIRECT_URL = `${nativeAuthBrowser.redirectUri}?code=abc&state=xyz`;

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ type: 'success', url: REDIRECT_URL }, REDIRECT_URL],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the sign-in result %j resolves with %j', async (result, expectedUrl) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as never);

  await expect(nativeAuthBrowser.openSignInPage('https://example.com')).resolves.toBe(expectedUrl);
});

test('the code challenge is base64url without padding', async () => {
  jest.mocked(digestStringAsync).mockResolvedValue('a+b/c+d=');

  await expect(nativeAuthBrowser.createCodeChallenge('verifier')).resolves.toBe('a-b_c-d');
});

test.each([
  [REDIRECT_URL, null],
  ['quotaline://leads/1', 'quotaline://leads/1'],
])('the router receives the link %s as %j', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});

test('a mailto link bypasses the in-app browser', async () => {
  await nativeLinks.openUrl('mailto:ana@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:ana@example.com');
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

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
