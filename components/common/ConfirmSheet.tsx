import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';

import { BaseSheet } from './BaseSheet';
import type { IconName } from './Icon';
import { SheetActions } from './SheetActions';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** The sheet closes when this resolves. A failure shows the snackbar and keeps it open. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    icon = 'alert',
    isDestructive = true,
    onConfirm,
    onClose,
  } = props;
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <BaseSheet title={title} icon={icon} tone={isDestructive ? 'red' : 'amber'} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <SheetActions
        label={confirmLabel}
        cancelLabel={cancelLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
        onCancel={onClose}
      />
    </BaseSheet>
  );
}

export function DiscardSheet(props: Pick<ConfirmSheetProps, 'onConfirm' | 'onClose'>) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      {...props}
    />
  );
}
