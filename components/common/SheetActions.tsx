import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, type ButtonProps } from './Button';

interface SheetActionsProps extends Omit<ButtonProps, 'className'> {
  onCancel: () => void;
  cancelLabel?: string;
}

/** Cancel, beside a sheet's main action. */
export function SheetActions({ onCancel, cancelLabel, ...buttonProps }: SheetActionsProps) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        className="flex-1"
      />
      <Button {...buttonProps} className="flex-1" />
    </ButtonRow>
  );
}
