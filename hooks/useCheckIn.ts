import { useIsMutating, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Activity } from '@/services/api/types';
import { findPosition } from '@/services/findPosition';
import {
  compareByDueAt,
  findOnlyOpenOpportunityId,
  hasParent,
  isRunningVisit,
  type ActivityParent,
} from '@/utils/activities';
import { getDayOfInstant, getToday } from '@/utils/dates';

import { useAction } from './useAction';
import { useServices, useSnackbar } from './useApp';
import { useRecordWriter } from './useRecordWriter';

const POSITION_MUTATION_KEY = ['visitPosition'];

/** Adds the phone's position to a checked-in visit. The wait outlives the screen that started it. */
export function useCapturePosition(): (visitId: string) => void {
  const { location } = useServices();
  const { records } = useWorkspace();
  const { updateRecord } = useRecordWriter();
  const { showError } = useSnackbar();
  return useMutation({
    mutationKey: POSITION_MUTATION_KEY,
    networkMode: 'always',
    async mutationFn(visitId: string) {
      const position = await findPosition(location);
      const visit = records.getState().tables.activities.get(visitId);
      if (!position || !visit?.checkInAt) return;
      const { latitude: checkInLat, longitude: checkInLng, accuracy: checkInAccuracy } = position;
      await updateRecord('activities', visit, { checkInLat, checkInLng, checkInAccuracy });
    },
    onError: (error) => showError(error),
  }).mutate;
}

export function useIsCapturingPosition(visitId: string): boolean {
  const filters = { mutationKey: POSITION_MUTATION_KEY };
  return useIsMutating({ ...filters, predicate: ({ state }) => state.variables === visitId }) > 0;
}

export interface CheckIn {
  /** Continue the user's running visit on `parent`, start the one planned for today, or start a new one. */
  checkIn(parent: ActivityParent): void;
  checkInToVisit(visit: Activity): void;
}

/** A check-in stores its time at once and opens the visit. The position follows. */
export function useCheckIn(): CheckIn {
  const { t } = useTranslation();
  const { records } = useWorkspace();
  const { createRecord, updateRecord } = useRecordWriter();
  const capturePosition = useCapturePosition();

  function findCurrentVisit(parent: ActivityParent): Activity | undefined {
    const { tables, user, company } = records.getState();
    const visits = [...tables.activities.values()]
      .filter(({ type, done, ownerId }) => type === 'visit' && !done && ownerId === user.id)
      .filter((visit) => hasParent(visit, parent))
      .sort(compareByDueAt);
    const today = getToday(company.timeZone);
    const isDueToday = ({ dueAt }: Activity) => dueAt && getDayOfInstant(dueAt, company.timeZone) === today;
    return visits.find(isRunningVisit) ?? visits.find(isDueToday);
  }

  function createUnplannedVisit(parent: ActivityParent): Promise<string> {
    const { tables, user } = records.getState();
    const now = new Date().toISOString();
    return createRecord('activities', {
      ...parent,
      opportunityId:
        parent.opportunityId ??
        findOnlyOpenOpportunityId(tables.opportunities.values(), parent.customerId, user.id),
      type: 'visit',
      subject: t('visits.unplannedSubject'),
      dueAt: now,
      checkInAt: now,
    });
  }

  const start = useAction(async (visit: Activity | undefined, parent: ActivityParent) => {
    const visitId = visit?.id ?? (await createUnplannedVisit(parent));
    if (!visit?.checkInAt) {
      if (visit) await updateRecord('activities', visit, { checkInAt: new Date().toISOString() });
      capturePosition(visitId);
    }
    router.navigate(`/activities/${visitId}`);
  });

  return {
    checkIn: (parent) => start.run(findCurrentVisit(parent), parent),
    checkInToVisit: (visit) => start.run(visit, {}),
  };
}
