import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/locales';
import { hasStatus, type ApiError } from '@/services/api/ApiError';
import type { Profile } from '@/services/api/types';
import { clearStorage, readJson, writeJson } from '@/services/scopedStorage';
import type { Services } from '@/services/Services';
import { requestSessionToken } from '@/services/signIn';

import { eraseConfirmedData, openWorkspace, type Workspace } from './workspace';

export const PROFILE_KEY = 'profile';
const COMPANY_SLUG_KEY = 'companySlug';

export interface SessionState {
  isRestoring: boolean;
  /** Null while signed out. */
  workspace: Workspace | null;
  /** Why the last session ended, or why it could not be restored. */
  endingError: unknown;
  /** The company of the last sign-in on this phone. */
  lastCompanySlug: string | null;
  restoreSession(): Promise<void>;
  /** Resolves without a workspace when the user closes the sign-in page. */
  signIn(companySlug?: string): Promise<void>;
  /** Clears this user's storage, pending changes included. */
  signOut(): Promise<void>;
  /** Tell the server which language to write mail and messages in, unless it knows. Never rejects. */
  reportLanguage(language: Language): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  const { storage, tokenStorage } = services;
  let reportedLanguage: Language | null = null;

  return createStore<SessionState>((set, get) => {
    async function endSession(workspace: Workspace, endingError: ApiError | null): Promise<void> {
      if (get().workspace !== workspace) return;
      set({ workspace: null, endingError });
      await workspace.close();
      // After a 401 the queue stays, and resumes when the same user signs in again.
      if (endingError === null) {
        await workspace.photos.removePhotos(() => true);
        await clearStorage(workspace.storage);
      } else if (endingError.code === 'user_deactivated') await eraseConfirmedData(workspace.storage);
      await tokenStorage.deleteToken();
      await storage.removeKeys([PROFILE_KEY]);
      await services.clearCachedFiles();
    }

    async function fetchProfile(token: string): Promise<Profile> {
      const profile = await services.createApi({ token }).getProfile();
      await writeJson(storage, PROFILE_KEY, profile);
      return profile;
    }

    async function startSession(token: string, profile: Profile): Promise<void> {
      const api = services.createApi({ token, onUnauthorized: (error) => void endSession(workspace, error) });
      const workspace = await openWorkspace(services, api, profile);
      reportedLanguage = profile.language;
      set({ workspace, endingError: null });
      workspace.sync.requestSync();
    }

    return {
      isRestoring: true,
      workspace: null,
      endingError: null,
      lastCompanySlug: null,
      async restoreSession() {
        try {
          const [token, profile, lastCompanySlug] = await Promise.all([
            tokenStorage.readToken(),
            readJson<Profile>(storage, PROFILE_KEY),
            readJson<string>(storage, COMPANY_SLUG_KEY),
          ]);
          set({ lastCompanySlug });
          if (token) await startSession(token, profile ?? (await fetchProfile(token)));
        } catch (error) {
          if (hasStatus(error, 401)) await tokenStorage.deleteToken();
          set({ endingError: error });
        } finally {
          set({ isRestoring: false });
        }
      },
      async signIn(companySlug) {
        const requestedSlug = companySlug ?? services.companySlug ?? get().lastCompanySlug ?? undefined;
        const { slug } = await services.createApi({ token: null }).findCompany(requestedSlug);
        const token = await requestSessionToken(services, slug);
        if (token === null) return;
        // In this order, a crash never pairs the new token with another user's profile.
        await storage.removeKeys([PROFILE_KEY]);
        await tokenStorage.writeToken(token);
        await writeJson(storage, COMPANY_SLUG_KEY, slug);
        set({ lastCompanySlug: slug });
        await startSession(token, await fetchProfile(token));
      },
      async signOut() {
        const { workspace } = get();
        if (!workspace) return;
        await endSession(workspace, null);
        // Without a connection the server's session is left to expire. Its token no longer exists.
        await workspace.api.deleteSession().catch(() => undefined);
      },
      async reportLanguage(language) {
        const { workspace } = get();
        if (!workspace || language === reportedLanguage) return;
        reportedLanguage = language;
        try {
          const profile = await workspace.api.updateProfile({ language });
          if (get().workspace !== workspace) return;
          await writeJson(storage, PROFILE_KEY, profile);
          await workspace.queryClient.invalidateQueries();
        } catch {
          // The next foreground or reconnection reports it again.
          reportedLanguage = null;
        }
      },
    };
  });
}
