import type { Activity, StageChange } from '@/services/api/types';

import { compareByDueAt } from './activities';
import { moment } from './moment';
import { compareBy } from './sorting';

export type TimelineEntry = { id: string; occurredAt: string } & (
  { activity: Activity; stageChange?: undefined } | { activity?: undefined; stageChange: StageChange }
);

export interface TimelineEntries {
  /** Open activities, soonest first. */
  planned: TimelineEntry[];
  /** Completed activities and stage changes, newest first. */
  history: TimelineEntry[];
}

const compareLatestFirst = compareBy<TimelineEntry>((entry) => Date.parse(entry.occurredAt), 'descending');

function buildActivityEntry(activity: Activity): TimelineEntry {
  return { id: activity.id, occurredAt: activity.completedAt ?? activity.createdAt, activity };
}

export function buildTimeline(activities: Activity[], stageChanges: StageChange[]): TimelineEntries {
  const openActivities = activities.filter(({ done }) => !done).sort(compareByDueAt);
  const history = [
    ...activities.filter(({ done }) => done).map(buildActivityEntry),
    ...stageChanges.map((stageChange) => ({
      id: stageChange.id,
      occurredAt: stageChange.occurredAt,
      stageChange,
    })),
  ];
  return { planned: openActivities.map(buildActivityEntry), history: history.sort(compareLatestFirst) };
}

/** One list with a heading above the planned entries, and above each month of the history. */
export function addHeadings(
  { planned, history }: TimelineEntries,
  plannedHeading: string,
  language: string,
): (TimelineEntry | { id: string; heading: string })[] {
  const entriesByHeading = new Map(planned.length > 0 ? [[plannedHeading, planned]] : []);
  for (const entry of history) {
    const month = moment(entry.occurredAt).locale(language).format('MMMM YYYY');
    const heading = month[0].toUpperCase() + month.slice(1);
    if (!entriesByHeading.has(heading)) entriesByHeading.set(heading, []);
    entriesByHeading.get(heading)?.push(entry);
  }
  return [...entriesByHeading].flatMap(([heading, entries]) => [{ id: heading, heading }, ...entries]);
}
