import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { BaseSheet, type BaseSheetProps } from './BaseSheet';
import { DiscardSheet } from './ConfirmSheet';

export interface SheetProps extends Omit<BaseSheetProps, 'onDismissAttempt'> {
  /** While true, the backdrop and the back button hide the keyboard, or ask before the sheet closes. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet that is open while it is mounted. Its content renders above the navigator. */
export function Sheet({ hasUnsavedInput = false, ...props }: SheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const handleDismissAttempt = useCallback(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else setIsConfirmingDiscard(true);
  }, []);
  return (
    <>
      <BaseSheet {...props} onDismissAttempt={hasUnsavedInput ? handleDismissAttempt : undefined} />
      {isConfirmingDiscard && (
        <DiscardSheet onConfirm={props.onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
