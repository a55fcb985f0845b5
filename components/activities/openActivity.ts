import { router } from 'expo-router';

import type { Activity } from '@/services/api/types';
import type { ActivityParent } from '@/utils/activities';

export function openActivity(activityId: string): void {
  router.push(`/activities/${activityId}`);
}

export function openComments(activityId: string): void {
  router.push(`/activities/${activityId}?section=comments`);
}

export function openNewActivity(parent: ActivityParent = {}, type?: Activity['type'] | null): void {
  const params = Object.fromEntries(Object.entries({ ...parent, type }).filter(([, value]) => value));
  router.push({ pathname: '/activities/new', params });
}
