import type { Activity } from '@/services/api/types';

import { createRuleError } from '../FakeRequest';
import type { EntityChecks } from './EntityChecks';

const AFTER_EVERY_DATE = '9999-01-01T00:00:00Z';

function refuseIf(isRefused: unknown, fieldName: string, code: string): void {
  if (isRefused) throw createRuleError(code, { [fieldName]: code });
}

function checkActivity(activity: Partial<Activity>): void {
  const { type, subject, done, checkInAt, checkOutAt, result, photoUrls } = activity;
  if (!subject?.trim()) throw createRuleError('validation_failed', { subject: 'required' });
  refuseIf(type !== 'visit' && (checkInAt || photoUrls?.length), 'type', 'visit_only');
  refuseIf(done && checkInAt && !checkOutAt, 'checkOutAt', 'check_out_required');
  refuseIf(checkOutAt && !checkInAt, 'checkInAt', 'not_checked_in');
  refuseIf(checkOutAt && !result?.trim(), 'result', 'required');
}

function isWithin(instant: string | null, start?: string | null, end?: string | null): boolean {
  if (instant === null) return !start && !end;
  const time = Date.parse(instant);
  return (!start || time >= Date.parse(start)) && (!end || time < Date.parse(end));
}

export const activityChecks: EntityChecks<'activities'> = {
  checkCreate: ({ ownerId: _ownerId, ...payload }) => checkActivity(payload),
  checkUpdate(activity, payload) {
    checkActivity({ ...activity, ...payload });
    refuseIf(activity.checkOutAt && payload.done === false, 'done', 'visit_checked_out');
  },
  matchesParams: ({ dueAt, completedAt }, params) =>
    (params.hasDueAt ?? dueAt !== null) === (dueAt !== null) &&
    (completedAt !== null || !params.sort?.endsWith('completedAt')) &&
    isWithin(dueAt ?? AFTER_EVERY_DATE, params.dueFrom, params.dueBefore) &&
    isWithin(completedAt, params.completedFrom, params.completedBefore),
};
