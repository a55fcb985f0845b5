import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';

interface FilterSheetProps {
  onClear: () => void;
  onClose: () => void;
  /** ChoiceChips and Select inputs. They change the list at once. */
  children: ReactNode;
}

export function FilterSheet({ onClear, onClose, children }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.filters')} icon="options" onClose={onClose}>
      {children}
      <SheetActions
        label={t('common.showResults')}
        onPress={onClose}
        cancelLabel={t('common.clearFilters')}
        onCancel={onClear}
      />
    </Sheet>
  );
}
