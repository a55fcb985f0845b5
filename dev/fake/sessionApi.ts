import { ApiError } from '@/services/api/ApiError';
import type { SessionApi } from '@/services/api/sessionApi';
import type { Profile } from '@/services/api/types';

import type { FakeServer } from '../fakeApi';
import type { FakeRequest, HandleRequest } from './FakeRequest';

/** The fake's one-time code is the email address of the account that signed in. */
export function createFakeSessionApi(
  handle: HandleRequest,
  server: FakeServer,
  token: string | null,
): SessionApi {
  function buildProfile({ user, company }: FakeRequest): Profile {
    return { ...user, company, language: server.languageByUserId.get(user.id) ?? 'en' };
  }

  return {
    async findCompany() {
      await server.simulateNetwork();
      const [{ name, slug }] = server.tables.companies.values();
      return { name, slug };
    },
    buildAuthorizationUrl: (request) =>
      `https://api.example.com/auth/authorize?${new URLSearchParams({ ...request })}`,
    async createSession(code) {
      await server.simulateNetwork();
      const user = [...server.tables.users.values()].find(({ email, active }) => email === code && active);
      if (!user) throw new ApiError(403, { code: 'no_membership', detail: `${code} has no membership` });
      return { token: server.createToken(user.id) };
    },
    deleteSession: () => handle(() => void server.userIdByToken.delete(token ?? '')),
    getProfile: () => handle(buildProfile),
    updateProfile: ({ language }) =>
      handle((request) => {
        server.languageByUserId.set(request.user.id, language);
        return buildProfile(request);
      }),
  };
}
