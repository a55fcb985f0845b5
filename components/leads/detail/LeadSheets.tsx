import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { goBack } from '@/components/common/Hero';
import { MenuSheet } from '@/components/common/MenuSheet';
import { HistorySheet } from '@/components/history/HistorySheet';
import { ReassignSheet } from '@/components/reassignment/ReassignSheet';
import { useAction } from '@/hooks/useAction';
import { buildLeadTarget } from '@/hooks/useCall';
import { useHasManagerRights } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Lead } from '@/services/api/types';

import { FollowUpSheet } from '../followUp/FollowUpSheet';
import { DisqualifySheet } from './DisqualifySheet';

export type LeadSheetName = 'followUp' | 'disqualify' | 'menu' | 'reassign' | 'history' | 'delete';

interface LeadSheetsProps {
  lead: Lead;
  openSheet: LeadSheetName | null;
  onChangeSheet: (sheetName: LeadSheetName | null) => void;
}

export function LeadSheets({ lead, openSheet, onChangeSheet }: LeadSheetsProps) {
  const { t } = useTranslation();
  const { updateRecord, deleteRecord } = useRecordWriter();
  const hasManagerRights = useHasManagerRights();
  const markContacted = useAction(() => updateRecord('leads', lead, { status: 'contacted' }));
  const isEditable = lead.status !== 'converted';
  const closeSheet = () => onChangeSheet(null);

  switch (openSheet) {
    case null:
      return null;
    case 'followUp':
      return <FollowUpSheet target={buildLeadTarget(lead)} onClose={closeSheet} />;
    case 'disqualify':
      return <DisqualifySheet lead={lead} onClose={closeSheet} />;
    case 'reassign':
      return <ReassignSheet entity="leads" record={lead} onClose={closeSheet} />;
    case 'history':
      return <HistorySheet entity="leads" recordId={lead.id} onClose={closeSheet} />;
    case 'delete':
      return (
        <ConfirmSheet
          icon="trash"
          title={t('leads.detail.deleteTitle')}
          message={t('leads.detail.deleteMessage', { name: lead.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteRecord('leads', lead).then(goBack)}
          onClose={closeSheet}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={lead.name}
          onClose={closeSheet}
          items={[
            isEditable && {
              label: t('leads.edit'),
              icon: 'create',
              onPress: () => router.push(`/leads/${lead.id}/edit`),
            },
            lead.status === 'new' && {
              label: t('leads.detail.markContacted'),
              icon: 'chatbubbles',
              tone: 'violet',
              onPress: markContacted.run,
            },
            isEditable &&
              hasManagerRights && {
                label: t('reassignment.reassign'),
                icon: 'swap-horizontal',
                onPress: () => onChangeSheet('reassign'),
              },
            {
              label: t('history.title'),
              icon: 'time',
              tone: 'slate',
              onPress: () => onChangeSheet('history'),
            },
            isEditable && {
              label: t('leads.detail.delete'),
              icon: 'trash',
              tone: 'red',
              onPress: () => onChangeSheet('delete'),
            },
          ]}
        />
      );
  }
}
