import type { opportunities as english } from '../en/opportunities';

export const opportunities: typeof english = {};
