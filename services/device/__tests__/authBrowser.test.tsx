import { digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';

import { nativeAuthBrowser } from '../authBrowser';

jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), digestStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const REDIRECT_URL = `${nativeAuthBrowser.redirectUri}?code=abc&state=xyz`;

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
