import type { i18n } from 'i18next';
import { AppState } from 'react-native';

import { createI18n, matchLanguage, type Language } from '@/locales';
import { hasStatus } from '@/services/api/ApiError';
import { readJson, writeJson } from '@/services/scopedStorage';
import type { Services } from '@/services/Services';

import { createAppStore, type AppStore } from './appStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import type { Workspace } from './workspace';

export const LANGUAGE_KEY = 'language';

export interface Stores {
  app: AppStore;
  session: SessionStore;
  i18n: i18n;
  changeLanguage(language: Language): Promise<void>;
  /** Restore the session and follow the phone's state. Returns the function that stops both. */
  start(): () => void;
}

export function createStores(services: Services): Stores {
  const app = createAppStore(matchLanguage(services.getLanguageTag()));
  const session = createSessionStore(services);
  const i18n = createI18n(app.getState().language);

  function reportLanguage(): void {
    void session.getState().reportLanguage(app.getState().language);
  }

  function applyLanguage(language: Language): void {
    app.setState({ language });
    void i18n.changeLanguage(language);
    reportLanguage();
  }

  function resumeSync(): void {
    const { workspace } = session.getState();
    void workspace?.sync.syncNow();
    void workspace?.queryClient.invalidateQueries();
    reportLanguage();
  }

  function hideRetrySnackbar(): void {
    const { snackbar, hideSnackbar } = app.getState();
    if (snackbar?.onRetry === resumeSync) hideSnackbar();
  }

  function handleNetworkState(isOnline: boolean): void {
    const wasOnline = app.getState().isOnline;
    app.setState({ isOnline });
    if (isOnline && !wasOnline) resumeSync();
    // A request that the lost connection cut off is not worth a retry offer.
    if (!isOnline) hideRetrySnackbar();
  }

  function reportFirstFailures(workspace: Workspace): void {
    workspace.syncStatus.subscribe(({ failureCount, error }, previousStatus) => {
      const { isOnline, showError } = app.getState();
      // UpdatePrompt explains an outdated app, and a retry cannot help.
      if (hasStatus(error, 426)) return;
      if (failureCount === 1 && previousStatus.failureCount === 0 && isOnline) showError(error, resumeSync);
      if (failureCount === 0 && previousStatus.failureCount > 0) hideRetrySnackbar();
    });
  }

  session.subscribe(({ workspace }, previousState) => {
    if (workspace === previousState.workspace) return;
    app.getState().hideSnackbar();
    reportLanguage();
    if (workspace) reportFirstFailures(workspace);
    // Reminders and displayed notifications name the previous user's records.
    else void services.notifier.cancelAll();
  });

  return {
    app,
    session,
    i18n,
    changeLanguage(language) {
      applyLanguage(language);
      return writeJson(services.storage, LANGUAGE_KEY, language);
    },
    start() {
      void readJson<Language>(services.storage, LANGUAGE_KEY).then(
        (language) => language && applyLanguage(language),
      );
      void session.getState().restoreSession();
      const unsubscribeFromNetwork = services.network.subscribe(handleNetworkState);
      const foregroundSubscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && resumeSync(),
      );
      return () => {
        unsubscribeFromNetwork();
        foregroundSubscription.remove();
        void session.getState().workspace?.close();
      };
    },
  };
}
