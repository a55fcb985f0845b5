import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Activity, UpdatePayload } from '@/services/api/types';
import { buildUpdateRequest } from '@/services/sync/changeRequests';
import { storeVisitDraft } from '@/services/visitDrafts';
import { getParentName } from '@/utils/activities';

import { useServices, useSnackbar } from './useApp';
import { useFormat } from './useFormat';
import { useNextFollowUp } from './useNextFollowUp';
import { useRecordWriter } from './useRecordWriter';

type Changes = UpdatePayload<'activities'>;

export interface ActivityWriter {
  completeActivity(
    activity: Activity,
    values?: Pick<Changes, 'outcome' | 'result'>,
    followUpAt?: string | null,
  ): Promise<void>;
  rescheduleActivity(activity: Activity, dueAt: string): Promise<void>;
  checkOut(visit: Activity, result: string, followUpAt: string | null): Promise<void>;
  /** Also deletes its unsent photos and its draft. */
  deleteActivity(activity: Activity): Promise<void>;
}

export function useActivityWriter(): ActivityWriter {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { haptics } = useServices();
  const { photos, storage } = useWorkspace();
  const { showMessage, showError } = useSnackbar();
  const { enqueueChanges, updateRecord, deleteRecord } = useRecordWriter();
  const buildNextFollowUp = useNextFollowUp();

  function saveWithFollowUp(activity: Activity, changes: Changes, followUpAt: string | null): Promise<void> {
    return enqueueChanges([
      buildUpdateRequest('activities', activity, changes),
      ...buildNextFollowUp(activity, getParentName(activity), followUpAt),
    ]);
  }

  function buildUndoAction(activity: Activity, changes: Changes) {
    return {
      label: t('activities.undo'),
      onPress: () => void updateRecord('activities', activity, changes).catch(showError),
    };
  }

  // The record is saved by now, so a draft that stays behind is no failure.
  const discardDraft = (visitId: string) => storeVisitDraft(storage, visitId, '').catch(() => undefined);

  return {
    async completeActivity(activity, values, followUpAt = null) {
      await saveWithFollowUp(activity, { ...values, done: true }, followUpAt);
      showMessage(
        t('activities.completedMessage'),
        values ? undefined : buildUndoAction(activity, { done: false }),
      );
    },
    async rescheduleActivity(activity, dueAt) {
      await updateRecord('activities', activity, { dueAt });
      const message = t('activities.rescheduledMessage', { time: formatDateTime(dueAt) });
      showMessage(message, buildUndoAction(activity, { dueAt: activity.dueAt }));
    },
    async checkOut(visit, result, followUpAt) {
      // The phone's clock may have been set back since the check-in.
      const checkOutMs = Math.max(Date.now(), Date.parse(visit.checkInAt ?? visit.createdAt));
      await saveWithFollowUp(visit, { result, checkOutAt: new Date(checkOutMs).toISOString() }, followUpAt);
      await discardDraft(visit.id);
      haptics.playSuccess();
      showMessage(t('visits.checkedOutMessage'));
    },
    async deleteActivity(activity) {
      await deleteRecord('activities', activity);
      await photos.removePhotos(({ visitId }) => visitId === activity.id);
      await discardDraft(activity.id);
    },
  };
}
