import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { HistorySheet } from '@/components/history/HistorySheet';
import { useSnackbar } from '@/hooks/useApp';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useCanChangeTarget } from '@/hooks/useCanChangeTarget';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import { useAllRecords } from '@/hooks/useRecords';
import type { Target } from '@/services/api/types';
import { findChildren, getAssigneeId } from '@/utils/targets';

import { TargetAmountSheet } from './TargetAmountSheet';

export function TargetMenu({ target, onDeleted }: { target: Target; onDeleted?: () => void }) {
  const { t } = useTranslation();
  const writeDirectly = useDirectWrite();
  const { showMessage } = useSnackbar();
  const isSplit = findChildren(useAllRecords('targets'), target.id).length > 0;
  const canChange = useCanChangeTarget(target);
  const name = useAssigneeName(getAssigneeId(target));
  const period = usePeriodNames().formatPeriod(target);
  const [openSheet, setOpenSheet] = useState<'menu' | 'amount' | 'history' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function deleteTarget(): Promise<void> {
    await writeDirectly((api) => api.deleteRecord('targets', target.id, target.version));
    onDeleted?.();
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
          title={t('targets.nameTarget', { name })}
          subtitle={period}
          onClose={closeSheet}
          items={[
            canChange && {
              label: t('targets.changeAmount'),
              icon: 'create',
              onPress: () => setOpenSheet('amount'),
            },
            {
              label: t('history.title'),
              icon: 'time',
              tone: 'slate',
              onPress: () => setOpenSheet('history'),
            },
            canChange && {
              label: t('targets.deleteTarget'),
              icon: 'trash',
              tone: 'red',
              onPress: () =>
                isSplit ? showMessage(t('targets.errorCodes.target_is_split')) : setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'amount' && (
        <TargetAmountSheet
          territoryId={target.territoryId}
          period={target}
          target={target}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'history' && <HistorySheet entity="targets" recordId={target.id} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          icon="trash"
          title={t('targets.deleteTitle')}
          message={t('targets.deleteMessage', { name, period })}
          confirmLabel={t('common.delete')}
          onConfirm={deleteTarget}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
