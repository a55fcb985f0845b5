import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ScreenFooter, ScrollContent } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Select } from '@/components/form/Select';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { useSnackbar } from '@/hooks/useApp';
import { useBulkWrite } from '@/hooks/useBulkWrite';
import { useFigure } from '@/hooks/useFigure';
import { useDescribeCounts } from '@/hooks/useHandover';
import { useOwnerOptions } from '@/hooks/usePeopleOptions';
import { useUserName } from '@/hooks/useRecords';
import type { HandoverCounts, OwnedEntity } from '@/services/api/teamApi';
import { OWNED_ENTITIES, sumCounts } from '@/utils/reassignment';
import { toggleValue } from '@/utils/sets';

import { HandoverEntityRow } from './HandoverEntityRow';
import { HiddenCustomersBanner } from './HiddenCustomersBanner';

interface HandoverFormProps {
  userId: string;
  counts: HandoverCounts;
  /** The field that chose `userId`. */
  picker: ReactNode;
}

export function HandoverForm({ userId, counts, picker }: HandoverFormProps) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const writeInBulk = useBulkWrite();
  const describeCounts = useDescribeCounts();
  const ownerOptions = useOwnerOptions().filter(({ value }) => value !== userId);
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const [excludedEntities, setExcludedEntities] = useState<OwnedEntity[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const previousName = useUserName(userId);
  const ownerName = useUserName(ownerId);
  const ownedEntities = OWNED_ENTITIES.filter((entity) => counts[entity] > 0);
  const entities = ownedEntities.filter((entity) => !excludedEntities.includes(entity));
  const includesCustomers = entities.includes('customers');
  const formatCount = (count: number) => t('reassignment.counts.records', { count });

  const { data: preview } = useFigure(
    `handover:${userId}:${ownerId}:${includesCustomers}`,
    (api) => api.previewHandover(userId, { ownerId: ownerId ?? undefined, includesCustomers }),
    { isStored: false, isEnabled: ownerId !== null },
  );

  function requestConfirmation(): void {
    setIsSubmitted(true);
    setIsConfirming(ownerId !== null && entities.length > 0);
  }

  async function handOverRecords(newOwnerId: string): Promise<void> {
    const result = await writeInBulk((api) => api.handOverRecords(userId, { ownerId: newOwnerId, entities }));
    showMessage(
      t('reassignment.handover.done', { name: ownerName, records: formatCount(sumCounts(result)) }),
    );
    // What is left can go to someone else.
    setOwnerId(null);
    setExcludedEntities([]);
    setIsSubmitted(false);
  }

  return (
    <>
      <ScrollContent>
        <ConnectionBanner />
        <Card>
          {picker}
          <Select
            label={t('reassignment.handover.to')}
            options={ownerOptions}
            value={ownerId}
            onChange={setOwnerId}
            errorCode={isSubmitted && ownerId === null ? 'required' : undefined}
            errorText={t('reassignment.chooseOwner')}
          />
        </Card>
        {entities.includes('opportunities') && (
          <HiddenCustomersBanner ownerId={ownerId} count={preview?.hiddenCustomerCount ?? 0} />
        )}
        <Card title={t('reassignment.handover.whatMoves')}>
          {ownedEntities.map((entity) => (
            <HandoverEntityRow
              key={entity}
              entity={entity}
              count={counts[entity]}
              isSelected={entities.includes(entity)}
              onToggle={() => setExcludedEntities(toggleValue(excludedEntities, entity))}
            />
          ))}
          <Text variant="meta" color="muted">
            {t('reassignment.handover.closedHint', { name: previousName })}
          </Text>
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {isSubmitted && entities.length === 0 && (
          <Text variant="meta" color="red" role="alert">
            {t('reassignment.handover.chooseEntities')}
          </Text>
        )}
        <Button
          label={t('reassignment.handover.submitRecords', {
            records: formatCount(sumCounts(counts, entities)),
          })}
          onPress={requestConfirmation}
        />
      </ScreenFooter>
      {isConfirming && ownerId !== null && (
        <ConfirmSheet
          icon="swap-horizontal"
          isDestructive={false}
          title={t('reassignment.handover.confirmTitle', { name: ownerName })}
          message={t('reassignment.handover.confirmMessage', {
            from: previousName,
            to: ownerName,
            records: describeCounts(counts, entities),
          })}
          confirmLabel={t('reassignment.handover.submit')}
          onConfirm={() => handOverRecords(ownerId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
