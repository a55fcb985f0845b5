import type { feed as english } from '../en/feed';

export const feed: typeof english = {};
