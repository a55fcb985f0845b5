import type { Activity, Opportunity, User } from '@/services/api/types';

import { moment } from './moment';
import { hasManagerRights } from './scope';
import { compareBy } from './sorting';
import { joinParts, truncateName } from './text';

export const ACTIVITY_TYPES = ['call', 'meeting', 'task', 'email', 'visit'] as const;
export const CALL_OUTCOMES = ['connected', 'no_answer', 'voicemail', 'wrong_number'] as const;
export const MAX_SUBJECT_LENGTH = 255;
/** The server moves a rep's earlier completion time forward to this limit. */
export const MAX_REP_BACKDATING_DAYS = 14;

const PRESET_HOUR = 9;

/** The records that an activity is about. */
export type ActivityParent = Partial<Pick<Activity, 'customerId' | 'leadId' | 'opportunityId'>>;

/** An undated activity is due after every date. */
export function getDueMs({ dueAt }: Activity): number {
  return dueAt ? Date.parse(dueAt) : Infinity;
}

export const compareByDueAt = compareBy(getDueMs);

export const compareLastCompletedFirst = compareBy<Activity>(
  ({ completedAt, createdAt }) => Date.parse(completedAt ?? createdAt),
  'descending',
);

/** True when `record` has every id that `parent` names. */
export function hasParent(
  record: ActivityParent,
  { customerId, leadId, opportunityId }: ActivityParent,
): boolean {
  return (
    (!customerId || record.customerId === customerId) &&
    (!leadId || record.leadId === leadId) &&
    (!opportunityId || record.opportunityId === opportunityId)
  );
}

export function getParentName({ customerName, leadName }: Activity): string {
  return customerName ?? leadName ?? '';
}

/** A sheet's subtitle: "Site survey · Borealis Logistics". */
export function describeActivity(activity: Activity): string {
  return joinParts(truncateName(activity.subject), truncateName(getParentName(activity)));
}

export function isRunningVisit({ checkInAt, checkOutAt }: Activity): boolean {
  return checkInAt !== null && checkOutAt === null;
}

/** A call that was completed without an outcome counts as connected. */
export function isContact({ type, done, outcome, checkOutAt }: Activity): boolean {
  if (type === 'visit') return checkOutAt !== null;
  return done && type !== 'task' && (outcome ?? 'connected') === 'connected';
}

/** For an activity that `user` can read. */
export function canEditActivity(user: User, activity: Activity): boolean {
  return hasManagerRights(user) || activity.ownerId === user.id;
}

export function countVisitMinutes(checkInAt: string, endTimeMs: number): number {
  return Math.max(0, moment(endTimeMs).diff(checkInAt, 'minutes'));
}

/** The id of the owner's only open opportunity on the customer. */
export function findOnlyOpenOpportunityId(
  opportunities: Iterable<Opportunity>,
  customerId: string | null | undefined,
  ownerId: string,
): string | null {
  const matches = [...opportunities].filter(
    (opportunity) =>
      opportunity.customerId === customerId && opportunity.ownerId === ownerId && !opportunity.closedAt,
  );
  return matches.length === 1 ? matches[0].id : null;
}

/** Due times in the phone's zone. A preset keeps the time of day of `currentDueAt`, or is at 9:00. */
export function buildDuePresets(currentDueAt?: string | null): Record<'tomorrow' | 'nextWeek', string> {
  const timeOfDay = currentDueAt ? moment(currentDueAt) : moment({ hour: PRESET_HOUR });
  const buildPreset = (dayCount: number) =>
    moment({ hour: timeOfDay.hour(), minute: timeOfDay.minute() }).add(dayCount, 'days').toISOString();
  return { tomorrow: buildPreset(1), nextWeek: buildPreset(7) };
}
