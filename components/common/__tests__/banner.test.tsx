import { act, renderRouter } from 'expo-router/testing-library';
import { router, Stack } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Banner } from '../Banner';

// The icon font loads asynchronously.
jest.mock('../Icon', () => ({ Icon: () => null }));

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function renderBanner(tone: Tone, initialUrl = '/'): void {
  const routes = {
    _layout: { default: () => <Stack />, unstable_settings: { anchor: 'index' } },
    index: () => <Banner tone={tone} icon="warning" lead="Offline." text="Last updated 8:52 AM" />,
    other: () => null,
  };
  renderRouter(routes, { initialUrl });
}

beforeEach(() => announce.mockClear());

test.each([
  ['amber', ['Offline. Last updated 8:52 AM']],
  ['red', ['Offline. Last updated 8:52 AM']],
  ['blue', []],
] as const)('a banner in the %s tone announces %j', (tone, expectedTexts) => {
  renderBanner(tone);

  expect(announce.mock.calls.map(([text]) => text)).toEqual(expectedTexts);
});

test('a banner on a covered screen is announced only once that screen is shown', () => {
  renderBanner('amber', '/other');
  expect(announce).not.toHaveBeenCalled();

  act(() => router.back());

  expect(announce).toHaveBeenCalledTimes(1);
});
