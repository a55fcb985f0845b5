import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { goBack } from '@/components/common/Hero';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { HistorySheet } from '@/components/history/HistorySheet';
import { ReassignSheet } from '@/components/reassignment/ReassignSheet';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useApp';
import { useAllRecords, useHasManagerRights } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Customer } from '@/services/api/types';

export function CustomerMenu({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { updateRecord, deleteRecord } = useRecordWriter();
  const hasManagerRights = useHasManagerRights();
  const opportunities = useAllRecords('opportunities');
  const [openSheet, setOpenSheet] = useState<'menu' | 'history' | 'reassign' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const churn = useAction(() => updateRecord('customers', customer, { lifecycle: 'churned' }));

  function requestDeletion(): void {
    const hasOpportunities = opportunities.some(({ customerId }) => customerId === customer.id);
    if (hasOpportunities) showMessage(t('customers.errorCodes.customer_has_opportunities'));
    else setOpenSheet('delete');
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
          title={customer.name}
          onClose={closeSheet}
          items={[
            {
              label: t('common.edit'),
              icon: 'create',
              onPress: () => router.push(`/customers/${customer.id}/edit`),
            },
            {
              label: t('history.title'),
              icon: 'time',
              tone: 'slate',
              onPress: () => setOpenSheet('history'),
            },
            hasManagerRights && {
              label: t('reassignment.reassign'),
              icon: 'swap-horizontal',
              tone: 'violet',
              onPress: () => setOpenSheet('reassign'),
            },
            hasManagerRights && {
              label: t('customers.merge.action'),
              icon: 'git-merge',
              tone: 'green',
              onPress: () => router.push(`/customers/${customer.id}/merge`),
            },
            customer.lifecycle !== 'churned' && {
              label: t('customers.markChurned'),
              icon: 'trending-down',
              tone: 'amber',
              onPress: churn.run,
            },
            hasManagerRights && {
              label: t('common.delete'),
              icon: 'trash',
              tone: 'red',
              onPress: requestDeletion,
            },
          ]}
        />
      )}
      {openSheet === 'history' && (
        <HistorySheet entity="customers" recordId={customer.id} onClose={closeSheet} />
      )}
      {openSheet === 'reassign' && (
        <ReassignSheet entity="customers" record={customer} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          icon="trash"
          title={t('customers.deleteTitle', { name: customer.name })}
          message={t('customers.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteRecord('customers', customer).then(goBack)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
