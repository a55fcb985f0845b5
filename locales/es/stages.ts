import type { stages as english } from '../en/stages';

export const stages: typeof english = {};
