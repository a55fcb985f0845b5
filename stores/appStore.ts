import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/locales';

export interface SnackbarMessage {
  id: number;
  /** Text to show, or an error to describe in the user's language. */
  content: { text: string } | { error: unknown };
  action?: { label: string; onPress: () => void };
  onRetry?: () => void;
}

/** State that outlives a session. */
export interface AppState {
  language: Language;
  isOnline: boolean;
  snackbar: SnackbarMessage | null;
  showMessage(text: string, action?: SnackbarMessage['action']): void;
  showError(error: unknown, onRetry?: () => void): void;
  hideSnackbar(): void;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(language: Language): AppStore {
  let messageCount = 0;
  return createStore<AppState>((set) => ({
    language,
    isOnline: true,
    snackbar: null,
    showMessage: (text, action) => set({ snackbar: { id: ++messageCount, content: { text }, action } }),
    showError: (error, onRetry) => set({ snackbar: { id: ++messageCount, content: { error }, onRetry } }),
    hideSnackbar: () => set({ snackbar: null }),
  }));
}
