import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { goBack } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { ReassignSheet } from '@/components/reassignment/ReassignSheet';
import { useAction } from '@/hooks/useAction';
import { useActivityWriter } from '@/hooks/useActivityWriter';
import { useHasManagerRights } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Activity } from '@/services/api/types';
import { isRunningVisit } from '@/utils/activities';
import { truncateName } from '@/utils/text';

import { CompleteSheet } from './ActivityActionSheets';

type SheetName = 'menu' | 'complete' | 'reassign' | 'cancelCheckIn' | 'delete';

/** The hero's menu, for a user who may edit the activity. */
export function ActivityMenu({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const hasManagerRights = useHasManagerRights();
  const { updateRecord } = useRecordWriter();
  const { deleteActivity } = useActivityWriter();
  const reopening = useAction(() => updateRecord('activities', activity, { done: false }));
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setSheetName(null);
  const { id, type, done, checkInAt } = activity;

  return (
    <>
      <IconButton
        variant="hero"
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet
          title={truncateName(activity.subject)}
          onClose={closeSheet}
          items={[
            { label: t('common.edit'), icon: 'create', onPress: () => router.push(`/activities/${id}/edit`) },
            type === 'visit' &&
              !done &&
              !checkInAt && {
                label: t('visits.completeWithoutCheckIn'),
                icon: 'checkmark-circle',
                onPress: () => setSheetName('complete'),
              },
            done && !checkInAt && { label: t('activities.reopen'), icon: 'refresh', onPress: reopening.run },
            isRunningVisit(activity) && {
              label: t('visits.cancelCheckIn'),
              icon: 'arrow-undo',
              onPress: () => setSheetName('cancelCheckIn'),
            },
            hasManagerRights &&
              !done && {
                label: t('reassignment.reassign'),
                icon: 'swap-horizontal',
                onPress: () => setSheetName('reassign'),
              },
            { label: t('common.delete'), icon: 'trash', tone: 'red', onPress: () => setSheetName('delete') },
          ]}
        />
      )}
      {sheetName === 'complete' && <CompleteSheet activity={activity} onClose={closeSheet} />}
      {sheetName === 'reassign' && (
        <ReassignSheet entity="activities" record={activity} onClose={closeSheet} />
      )}
      {sheetName === 'cancelCheckIn' && (
        <ConfirmSheet
          title={t('visits.cancelCheckInTitle')}
          message={t('visits.cancelCheckInMessage')}
          confirmLabel={t('visits.cancelCheckIn')}
          cancelLabel={t('visits.keepCheckIn')}
          onConfirm={() => updateRecord('activities', activity, { checkInAt: null })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delete' && (
        <ConfirmSheet
          icon="trash"
          title={t('activities.deleteTitle')}
          message={t('activities.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteActivity(activity).then(goBack)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
