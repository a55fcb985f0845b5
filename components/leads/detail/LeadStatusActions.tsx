import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/Screen';
import { useAction } from '@/hooks/useAction';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Lead } from '@/services/api/types';
import { buildUpdateRequest } from '@/services/sync/changeRequests';
import type { LeadStatus } from '@/utils/leads';

/** The footer with the status changes that the lead allows. */
export function LeadStatusActions({ lead, onDisqualify }: { lead: Lead; onDisqualify: () => void }) {
  const { t } = useTranslation();
  const { enqueueChanges } = useRecordWriter();
  const statusChange = useAction((statuses: LeadStatus[]) =>
    enqueueChanges(statuses.map((status) => buildUpdateRequest('leads', lead, { status }))),
  );
  if (lead.status === 'converted') return null;
  if (lead.status === 'disqualified') {
    return (
      <ScreenFooter>
        <Button icon="refresh" label={t('leads.detail.reopen')} onPress={() => statusChange.run(['new'])} />
      </ScreenFooter>
    );
  }

  // A lead never skips a status, so a new one passes through contacted.
  const qualifyLead = () =>
    statusChange.run(lead.status === 'new' ? ['contacted', 'qualified'] : ['qualified']);
  const mainAction =
    lead.status === 'qualified'
      ? { label: t('leads.convert.action'), onPress: () => router.push(`/leads/${lead.id}/convert`) }
      : { label: t('leads.detail.qualify'), onPress: qualifyLead };
  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          variant="dangerOutline"
          label={t('leads.detail.disqualify')}
          onPress={onDisqualify}
          className="flex-1"
        />
        <Button {...mainAction} className="flex-1" />
      </ButtonRow>
    </ScreenFooter>
  );
}
