import { useAction } from '@/hooks/useAction';

import type { IconName } from './Icon';
import { Sheet } from './Sheet';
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
    <Sheet title={title} icon={icon} tone={isDestructive ? 'red' : 'amber'} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <SheetActions
        label={confirmLabel}
        cancelLabel={cancelLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
