import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { Text } from '@/components/common/Text';
import { useDescribeCounts, useHandoverCounts } from '@/hooks/useHandover';
import { useUserName } from '@/hooks/useRecords';
import { sumCounts } from '@/utils/reassignment';

export function openHandover(userId: string): void {
  router.push({ pathname: '/handover', params: { userId } });
}

/** Follows a deactivation or a move. It closes itself when the user owns nothing. */
export function HandoverOfferSheet({ userId, onClose }: { userId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const name = useUserName(userId);
  const describeCounts = useDescribeCounts();
  const { data: counts } = useHandoverCounts(userId);
  // The next person's offer waits until the user is back from the Handover screen.
  const isFocused = useIsFocused();
  const isEmpty = counts !== undefined && sumCounts(counts) === 0;

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty]);

  if (!counts || isEmpty || !isFocused) return null;
  return (
    <Sheet icon="swap-horizontal" title={t('reassignment.handover.offerTitle', { name })} onClose={onClose}>
      <Text color="muted">
        {t('reassignment.handover.offerMessage', { name, records: describeCounts(counts) })}
      </Text>
      <SheetActions
        label={t('reassignment.handover.submit')}
        cancelLabel={t('reassignment.handover.later')}
        onPress={() => {
          onClose();
          openHandover(userId);
        }}
        onCancel={onClose}
      />
    </Sheet>
  );
}
