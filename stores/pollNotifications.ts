import { createI18n, matchLanguage, type Language } from '@/locales';
import { hasStatus } from '@/services/api/ApiError';
import type { Profile } from '@/services/api/types';
import { readJson } from '@/services/scopedStorage';
import type { Services } from '@/services/Services';
import { showNotifications } from '@/services/showNotifications';

import { LANGUAGE_KEY } from './createStores';
import { PROFILE_KEY } from './sessionStore';
import { eraseConfirmedData, getUserStorage } from './workspace';

const MAX_PAGE_SIZE = 200;

/** The background task. It runs without the app's stores, and never loads the record cache. */
export async function pollNotifications(services: Services): Promise<void> {
  const { notifier, storage, tokenStorage } = services;
  const [token, profile, language] = await Promise.all([
    tokenStorage.readToken(),
    readJson<Profile>(storage, PROFILE_KEY),
    readJson<Language>(storage, LANGUAGE_KEY),
  ]);
  if (!token || !profile || !(await notifier.hasPermission())) return;

  const api = services.createApi({ token });
  const userStorage = getUserStorage(storage, profile.id);
  try {
    const { items } = await api.listRecords('notifications', { isRead: false, limit: MAX_PAGE_SIZE });
    await showNotifications(items, {
      notifier,
      userStorage,
      userId: profile.id,
      t: createI18n(language ?? matchLanguage(services.getLanguageTag())).t,
      getUserName: (userId) =>
        api.getRecord('users', userId).then(
          (user) => user.displayName,
          () => '',
        ),
    });
  } catch (error) {
    if (!hasStatus(error, 401) || error.code === 'unexpected_response') throw error;
    await notifier.cancelAll();
    if (error.code === 'user_deactivated') await eraseConfirmedData(userStorage);
  }
}
