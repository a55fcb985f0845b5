import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { nativeLinks } from '../links';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('a web address opens in the in-app browser', async () => {
  await nativeLinks.openUrl('HTTPS://example.com');

  expect(openBrowserAsync).toHaveBeenCalledWith('HTTPS://example.com');
});

test('a mailto link bypasses the in-app browser', async () => {
  await nativeLinks.openUrl('mailto:ana@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:ana@example.com');
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test("an address opens in the platform's maps app", async () => {
  await nativeLinks.openMaps('5th & Main');

  const expectedPrefix = Platform.OS === 'ios' ? 'maps:' : 'geo:0,0';
  expect(Linking.openURL).toHaveBeenCalledWith(`${expectedPrefix}?q=5th%20%26%20Main`);
});
