import type { Page } from '@playwright/test';

type ControlRole = 'button' | 'radio' | 'checkbox' | 'tab';

/** Press the last control with this name: a sheet's controls come after the screen's. */
export function press(page: Page, name: string | RegExp, role: ControlRole = 'button'): Promise<void> {
  return page.getByRole(role, { name, exact: true }).last().click();
}
