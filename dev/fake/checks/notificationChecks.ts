import type { EntityChecks } from './EntityChecks';

export const notificationChecks: EntityChecks<'notifications'> = {
  matchesParams: ({ readAt }, { isRead }) => (isRead ?? readAt !== null) === (readAt !== null),
};
