import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { MoneyField } from '@/components/form/fields';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useFormat } from '@/hooks/useFormat';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { usePeriodNames } from '@/hooks/usePeriodNames';
import { useCompany } from '@/hooks/useRecords';
import { hasStatus } from '@/services/api/ApiError';
import type { Target } from '@/services/api/types';
import type { Period } from '@/utils/periods';
import { joinParts } from '@/utils/text';
import { buildRequiredAmount } from '@/utils/validation';

interface TargetAmountSheetProps {
  territoryId: string;
  period: Period;
  /** The target to change. Without it, the sheet creates the territory's. */
  target?: Target;
  onClose: () => void;
}

export function TargetAmountSheet({ territoryId, period, target, onClose }: TargetAmountSheetProps) {
  const { t } = useTranslation();
  const { locale, formatAmount } = useFormat();
  const { formatPeriod } = usePeriodNames();
  const writeDirectly = useDirectWrite();
  const company = useCompany();
  const name = useAssigneeName(target?.ownerUserId ?? territoryId);
  const { currency } = target ?? company;
  // Null after a conflict has been shown: saving again then replaces the other edit.
  const [openedVersion, setOpenedVersion] = useState(target?.version ?? null);
  const form = useForm({
    resolver: zodResolver(z.object({ amount: buildRequiredAmount(currency, locale) })),
    defaultValues: { amount: target ? formatAmount(target.amount, currency) : '' },
  });
  const { isDirty } = useFormState({ control: form.control });

  const submission = useFormSubmit(form, async ({ amount }) => {
    const { periodType, periodStart } = period;
    try {
      await writeDirectly((api) =>
        target
          ? api.updateRecord('targets', target.id, { version: openedVersion ?? target.version, amount })
          : api.createRecord('targets', { territoryId, periodType, periodStart, amount }),
      );
      onClose();
    } catch (error) {
      if (!hasStatus(error, 409)) throw error;
      setOpenedVersion(null);
      form.setError('amount', { message: 'target_changed' });
    }
  });

  return (
    <Sheet
      title={t(target ? 'targets.changeAmount' : 'targets.setTarget')}
      subtitle={joinParts(name, formatPeriod(period))}
      icon="flag"
      tone="green"
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="amount"
        label={t('targets.amount')}
        currency={currency}
        onSubmitEditing={() => submission.run()}
      />
      <SheetActions
        label={t('common.save')}
        isLoading={submission.isRunning}
        onPress={submission.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
