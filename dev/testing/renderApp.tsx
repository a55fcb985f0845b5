import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProvider } from '@/context/AppContext';

import type { FakeServer } from '../fakeApi';
import { createTestPhone, type TestPhone } from './testPhone';

/** Advance the fake timers, and let the promises and renders that follow finish. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Start the real app, with its real routes, on `phone`. A running app is stopped first. */
export async function launchApp(phone: TestPhone, initialUrl = '/'): Promise<void> {
  if (!screen.isDetached) screen.unmount();
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider services={phone.services}>{children}</AppProvider>,
  });
  await advanceTime();
  await advanceTime();
}

/** Start the app on a new phone, signed in as `user`, with its first pull done. */
export async function renderApp(
  server: FakeServer,
  user: { token: string } | null,
  initialUrl = '/',
): Promise<TestPhone> {
  const phone = createTestPhone(server, user?.token ?? null);
  await launchApp(phone, initialUrl);
  return phone;
}

export async function setOnline(phone: TestPhone, isOnline: boolean): Promise<void> {
  act(() => phone.setOnline(isOnline));
  await advanceTime();
}

/** Press the last control with this name: a sheet's controls come after the screen's. */
export async function press(
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' | 'checkbox' = 'button',
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls[controls.length - 1]);
  await advanceTime();
}

export async function fillField(label: string, text: string): Promise<void> {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs[inputs.length - 1], text);
  await advanceTime(0);
}
