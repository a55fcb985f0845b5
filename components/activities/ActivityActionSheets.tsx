import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/common/IconSquare';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { DatePrompt } from '@/components/form/DateInput';
import { useAction } from '@/hooks/useAction';
import { useActivityWriter } from '@/hooks/useActivityWriter';
import { useFormat } from '@/hooks/useFormat';
import type { Activity } from '@/services/api/types';
import { buildDuePresets, describeActivity } from '@/utils/activities';
import { moment } from '@/utils/moment';

import { OutcomeSheet } from './OutcomeSheet';

interface ActivitySheetProps {
  activity: Activity;
  onClose: () => void;
}

export function CompleteSheet({ activity, onClose }: ActivitySheetProps) {
  const { t } = useTranslation();
  const { completeActivity } = useActivityWriter();
  return (
    <OutcomeSheet
      type={activity.type}
      subtitle={describeActivity(activity)}
      initialResult={activity.result}
      saveLabel={t('activities.complete')}
      onSave={({ outcome, result, followUpAt }) =>
        completeActivity(activity, { outcome, result }, followUpAt)
      }
      onClose={onClose}
    />
  );
}

export function RescheduleSheet({ activity, onClose }: ActivitySheetProps) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormat();
  const { rescheduleActivity } = useActivityWriter();
  const saving = useAction((dueAt: string) => rescheduleActivity(activity, dueAt).then(onClose));
  const [isPicking, setIsPicking] = useState(false);
  const { tomorrow, nextWeek } = buildDuePresets(activity.dueAt);
  const title = t('activities.reschedule');
  if (isPicking) {
    return (
      <DatePrompt
        title={title}
        mode="datetime"
        value={moment().isBefore(activity.dueAt) ? activity.dueAt : tomorrow}
        onPick={saving.run}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} subtitle={describeActivity(activity)} onClose={onClose}>
      <Row
        title={t('dates.tomorrow')}
        subtitle={formatTime(tomorrow)}
        leading={<IconSquare icon="sunny" tone="blue" />}
        onPress={() => saving.run(tomorrow)}
      />
      <Row
        title={t('activities.nextWeek')}
        subtitle={formatDateTime(nextWeek)}
        leading={<IconSquare icon="play-forward" tone="blue" />}
        onPress={() => saving.run(nextWeek)}
      />
      <Row
        title={t('activities.pickTime')}
        leading={<IconSquare icon="calendar" tone="blue" />}
        hasChevron
        onPress={() => setIsPicking(true)}
      />
    </Sheet>
  );
}
