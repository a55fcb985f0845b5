import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { advanceTime } from './renderApp';

/** Bring the app to the foreground, as when the user comes back from the dialler or the settings. */
export async function returnToApp(): Promise<void> {
  // React Native's Jest preset mocks AppState, so its listeners are only in the mock's records.
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeListeners = calls
    .filter(
      ([eventName], index) => eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  act(() => activeListeners.forEach((listener) => listener('active')));
  await advanceTime();
}
