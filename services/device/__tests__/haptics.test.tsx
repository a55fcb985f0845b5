import { notificationAsync, selectionAsync } from 'expo-haptics';

import { nativeHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('a selection plays the selection feedback', () => {
  nativeHaptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a success plays the success notification', () => {
  nativeHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
