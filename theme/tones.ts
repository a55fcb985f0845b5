import type { Activity, Customer, Lead, Stage } from '@/services/api/types';

import type { Tone } from './tokens';

export const LIFECYCLE_TONES: Record<Customer['lifecycle'], Tone> = {
  prospect: 'blue',
  active: 'green',
  at_risk: 'amber',
  churned: 'slate',
};

export const LEAD_STATUS_TONES: Record<Lead['status'], Tone> = {
  new: 'blue',
  contacted: 'violet',
  qualified: 'green',
  disqualified: 'slate',
  converted: 'green',
};

export const ACTIVITY_TONES: Record<Activity['type'], Tone> = {
  call: 'blue',
  meeting: 'violet',
  email: 'violet',
  task: 'amber',
  visit: 'green',
};

export const STAGE_KIND_TONES: Record<Stage['kind'], Tone> = { open: 'violet', won: 'green', lost: 'red' };

const AVATAR_TONES: Tone[] = ['blue', 'violet', 'green', 'amber'];

/** A name always gets the same tone. */
export function getAvatarTone(name: string): Tone {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length];
}
