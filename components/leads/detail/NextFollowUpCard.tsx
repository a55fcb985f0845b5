import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/IconSquare';
import { LinkButton } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { DatePrompt } from '@/components/form/DateInput';
import { useAction } from '@/hooks/useAction';
import { useDueText } from '@/hooks/useDueText';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Lead } from '@/services/api/types';

export function NextFollowUpCard({ lead, onLogFollowUp }: { lead: Lead; onLogFollowUp: () => void }) {
  const { t } = useTranslation();
  const { updateRecord } = useRecordWriter();
  const [isPicking, setIsPicking] = useState(false);
  const rescheduling = useAction((dueAt: string) => updateRecord('leads', lead, { dueAt }));
  const { text, isOverdue } = useDueText()(lead.dueAt);
  const idleTone = lead.dueAt ? 'blue' : 'slate';
  return (
    <Card
      title={t('leads.followUp.next')}
      action={
        <LinkButton
          label={t(lead.dueAt ? 'leads.detail.reschedule' : 'leads.detail.schedule')}
          onPress={() => setIsPicking(true)}
        />
      }
    >
      <Row
        title={text}
        titleColor={isOverdue ? 'red' : 'text'}
        leading={<IconSquare icon="time" tone={isOverdue ? 'red' : idleTone} />}
      />
      <Button variant="secondary" icon="add" label={t('leads.followUp.log')} onPress={onLogFollowUp} />
      {isPicking && (
        <DatePrompt
          title={t('leads.followUp.next')}
          mode="datetime"
          value={isOverdue ? null : lead.dueAt}
          onPick={rescheduling.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
