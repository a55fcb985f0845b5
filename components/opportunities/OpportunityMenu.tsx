import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { goBack } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { HistorySheet } from '@/components/history/HistorySheet';
import { ReassignSheet } from '@/components/reassignment/ReassignSheet';
import { useSnackbar } from '@/hooks/useApp';
import { useCompany, useCurrentUser } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Opportunity } from '@/services/api/types';
import { hasManagerRights } from '@/utils/scope';
import { canEditOpportunity, canMoveOpportunity } from '@/utils/stageRules';

interface OpportunityMenuProps {
  opportunity: Opportunity;
  onMove: (opportunity: Opportunity) => void;
}

/** The hero's "More actions" button, with the sheets that it leads to. */
export function OpportunityMenu({ opportunity, onMove }: OpportunityMenuProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showMessage } = useSnackbar();
  const { deleteRecord } = useRecordWriter();
  const canMove = canMoveOpportunity(user, opportunity, useCompany().timeZone);
  const [openSheet, setOpenSheet] = useState<'menu' | 'reassign' | 'history' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function deleteOpportunity(): Promise<void> {
    await deleteRecord('opportunities', opportunity);
    showMessage(t('opportunities.detail.deleted'));
    goBack();
  }

  return (
    <>
      <IconButton
        variant="hero"
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={opportunity.title}
          onClose={closeSheet}
          items={[
            canEditOpportunity(user, opportunity) && {
              label: t('common.edit'),
              icon: 'create',
              onPress: () => router.push(`/opportunities/${opportunity.id}/edit`),
            },
            canMove && {
              label: t('opportunities.move.title'),
              icon: 'arrow-forward',
              tone: 'amber',
              onPress: () => onMove(opportunity),
            },
            hasManagerRights(user) && {
              label: t('reassignment.reassign'),
              icon: 'swap-horizontal',
              tone: 'violet',
              onPress: () => setOpenSheet('reassign'),
            },
            {
              label: t('history.title'),
              icon: 'time',
              tone: 'slate',
              onPress: () => setOpenSheet('history'),
            },
            canMove && {
              label: t('common.delete'),
              icon: 'trash',
              tone: 'red',
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'reassign' && (
        <ReassignSheet entity="opportunities" record={opportunity} onClose={closeSheet} />
      )}
      {openSheet === 'history' && (
        <HistorySheet entity="opportunities" recordId={opportunity.id} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('opportunities.detail.deleteTitle')}
          message={t('opportunities.detail.deleteMessage')}
          confirmLabel={t('common.delete')}
          icon="trash"
          onConfirm={deleteOpportunity}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
