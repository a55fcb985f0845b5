import type { EntityRules } from './EntityRules';

export const commentRules = {
  buildFields: ({ activityId, text, mentions = [] }, { user }) => ({
    activityId,
    authorId: user.id,
    text,
    mentions,
  }),
} satisfies EntityRules<'comments'>;
