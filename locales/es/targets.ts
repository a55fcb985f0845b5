import type { targets as english } from '../en/targets';

export const targets: typeof english = {};
