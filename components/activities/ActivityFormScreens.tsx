import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoAccessState } from '@/components/common/ErrorState';
import { Hero } from '@/components/common/Hero';
import { Screen } from '@/components/common/Screen';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { useSnackbar } from '@/hooks/useApp';
import { useCurrentUser, useTable } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useVisitPhotos } from '@/hooks/useVisitPhotos';
import type { Activity } from '@/services/api/types';
import { ACTIVITY_TYPES, canEditActivity, findOnlyOpenOpportunityId } from '@/utils/activities';
import { moment } from '@/utils/moment';
import { pickChangedFields } from '@/utils/records';

import { ActivityForm } from './ActivityForm';
import type { ActivityValues } from './activitySchema';
import { openActivity } from './openActivity';

type NewActivityParams = Partial<Record<'type' | 'customerId' | 'leadId' | 'opportunityId', string>>;

function buildCreatePayload({ completedAt, ...values }: ActivityValues) {
  if (!values.done) return { ...values, outcome: null, result: null };
  return { ...values, dueAt: null, occurredAt: completedAt };
}

export function NewActivityScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<NewActivityParams>();
  const userId = useCurrentUser().id;
  const opportunities = useTable('opportunities');
  const { createRecord } = useRecordWriter();
  const { showMessage } = useSnackbar();
  const customerId = opportunities.get(params.opportunityId ?? '')?.customerId ?? params.customerId ?? null;

  async function createActivity(values: ActivityValues): Promise<void> {
    const id = await createRecord('activities', buildCreatePayload(values));
    showMessage(t('activities.savedMessage'), {
      label: t('activities.open'),
      onPress: () => openActivity(id),
    });
  }

  return (
    <ActivityForm
      onSave={createActivity}
      defaultValues={{
        type: ACTIVITY_TYPES.find((type) => type === params.type) ?? 'call',
        subject: '',
        dueAt: moment().add(1, 'hour').startOf('hour').toISOString(),
        notes: '',
        customerId,
        opportunityId:
          params.opportunityId ?? findOnlyOpenOpportunityId(opportunities.values(), customerId, userId),
        leadId: params.leadId ?? null,
        ownerId: userId,
        done: false,
        completedAt: moment().toISOString(),
        outcome: null,
        result: '',
      }}
    />
  );
}

function EditActivityForm({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { updateRecord } = useRecordWriter();
  const user = useCurrentUser();
  const hasPhotos = useVisitPhotos(activity).length > 0;
  if (!canEditActivity(user, activity)) {
    return (
      <Screen>
        <Hero title={t('activities.edit')} />
        <NoAccessState />
      </Screen>
    );
  }
  return (
    <ActivityForm
      activity={activity}
      isTypeFixed={hasPhotos || activity.checkInAt !== null}
      defaultValues={{ ...activity, result: activity.result ?? '' }}
      onSave={({ completedAt: _completedAt, ...values }) =>
        updateRecord('activities', activity, pickChangedFields(activity, values))
      }
    />
  );
}

export function EditActivityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader entity="activities" id={id} isSnapshot>
      {(activity) => <EditActivityForm activity={activity} />}
    </RecordLoader>
  );
}
