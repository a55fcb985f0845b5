import { createHttpClient, sendRequest, type HttpConnection } from './httpClient';
import type { paths } from './schema';
import type { Page, Schemas, User } from './types';

export type FeedFilter = Schemas['FeedFilter'];
export type FeedItem = Schemas['FeedItemRead'];
export type FeedParams = NonNullable<paths['/feed']['get']['parameters']['query']>;

export interface FeedApi {
  listFeedItems(params?: FeedParams): Promise<Page<FeedItem>>;
  /** The active users who can read the activity. */
  listMentionableUsers(activityId: string): Promise<User[]>;
  /** Ignores ids that are unknown or already read. */
  markNotificationsRead(ids: string[]): Promise<void>;
}

export function createFeedApi(connection: HttpConnection): FeedApi {
  const client = createHttpClient(connection);
  return {
    listFeedItems: (query) =>
      sendRequest(connection, (signal) => client.GET('/feed', { params: { query }, signal })),
    listMentionableUsers: (id) =>
      sendRequest(connection, (signal) =>
        client.GET('/activities/{id}/mentionable-users', { params: { path: { id } }, signal }),
      ),
    markNotificationsRead: (ids) =>
      sendRequest(connection, (signal) => client.POST('/notifications/read', { body: { ids }, signal })),
  };
}
