import type { Activity, Lead } from '@/services/api/types';

import { isOpenLead } from './leads';
import { compareBy } from './sorting';

/** Notifee's limit of scheduled notifications on Android. */
export const MAX_REMINDER_COUNT = 50;
const APPOINTMENT_LEAD_TIME_MS = 15 * 60_000;

export type DueRecord = { id: string; dueAt: string; timestamp: number } & (
  { activity: Activity } | { lead: Lead }
);

/** The user's next reminders: 15 minutes before a meeting or a visit, and otherwise at the due time. */
export function selectDueRecords(
  activities: Activity[],
  leads: Lead[],
  userId: string,
  now: number,
): DueRecord[] {
  const dueActivities = activities.flatMap((activity): DueRecord[] => {
    const { id, type, dueAt, done, checkInAt, ownerId } = activity;
    if (ownerId !== userId || !dueAt || done || checkInAt) return [];
    const leadTimeMs = type === 'meeting' || type === 'visit' ? APPOINTMENT_LEAD_TIME_MS : 0;
    return [{ id, dueAt, timestamp: Date.parse(dueAt) - leadTimeMs, activity }];
  });
  const dueLeads = leads.flatMap((lead): DueRecord[] => {
    const { id, dueAt, ownerId } = lead;
    if (ownerId !== userId || !dueAt || !isOpenLead(lead)) return [];
    return [{ id, dueAt, timestamp: Date.parse(dueAt), lead }];
  });
  return [...dueActivities, ...dueLeads]
    .filter(({ timestamp }) => timestamp > now)
    .sort(compareBy(({ timestamp }) => timestamp))
    .slice(0, MAX_REMINDER_COUNT);
}
