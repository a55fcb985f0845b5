import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import type { ChangeSheetProps } from '@/components/sync/ChangeSheet';
import { useAction } from '@/hooks/useAction';
import { useResolveDuplicate } from '@/hooks/useConversion';
import { useResolutions } from '@/hooks/useResolutions';
import type { Schemas } from '@/services/api/types';
import { getNewCustomerId } from '@/services/sync/conversions';

import { CustomerChoice, MatchBanner } from './CustomerChoice';

/** Resolves a queued conversion that the server refused because a customer matches. */
export function DuplicateCustomerSheet({
  change,
  matches,
  onClose,
}: ChangeSheetProps & { matches: Schemas['CustomerMatches'] }) {
  const { t } = useTranslation();
  const resolveDuplicate = useResolveDuplicate(change);
  const { discardChanges } = useResolutions();
  const [customerId, setCustomerId] = useState(matches.matchingCustomers.at(0)?.id ?? null);
  const [isUndoing, setIsUndoing] = useState(false);
  // That customer ceases to exist when the user links another, or undoes the conversion.
  const isOnNewCustomer = usePathname() === `/customers/${getNewCustomerId(change)}`;

  const resolution = useAction(async () => {
    await resolveDuplicate(customerId);
    onClose();
    if (customerId && isOnNewCustomer) router.replace(`/customers/${customerId}`);
  });

  async function undoConversion(): Promise<void> {
    await discardChanges([change]);
    if (isOnNewCustomer) router.dismissTo(`/leads/${change.recordId}`);
  }

  if (isUndoing) {
    return (
      <ConfirmSheet
        title={t('leads.convert.undoTitle')}
        message={t('leads.convert.undoMessage')}
        confirmLabel={t('leads.convert.undo')}
        onConfirm={undoConversion}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('leads.convert.duplicateTitle')}
      subtitle={change.label}
      icon="git-merge"
      tone="amber"
      onClose={onClose}
    >
      {matches.matchingCustomers.length > 0 ? (
        <Text color="muted">{t('leads.convert.duplicateMessage')}</Text>
      ) : (
        <MatchBanner matches={matches} />
      )}
      <CustomerChoice customers={matches.matchingCustomers} value={customerId} onChange={setCustomerId} />
      <SheetActions
        label={t(customerId ? 'leads.convert.linkAndConvert' : 'leads.convert.createAnyway')}
        isLoading={resolution.isRunning}
        onPress={resolution.run}
        cancelLabel={t('leads.convert.undo')}
        onCancel={() => setIsUndoing(true)}
      />
    </Sheet>
  );
}
