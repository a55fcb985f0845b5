import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Hero } from '@/components/common/Hero';
import { RoleGuard } from '@/components/common/RoleGuard';
import { Screen, ScreenFooter, ScrollContent } from '@/components/common/Screen';
import { RecordLoader } from '@/components/detail/RecordLoader';
import { Field } from '@/components/form/Field';
import { RadioCards } from '@/components/form/RadioCards';
import { RecordSelect } from '@/components/form/RecordSelect';
import { useSnackbar } from '@/hooks/useApp';
import { useCustomerDescription } from '@/hooks/useCustomerDescription';
import { useDirectWrite } from '@/hooks/useDirectWrite';
import { useCustomerDuplicates } from '@/hooks/useDuplicates';
import { useCachedRecord } from '@/hooks/useRecords';
import type { Customer } from '@/services/api/types';
import { buildMerge, type MergeChoices } from '@/utils/customerMerge';

import { MergeChoicesCards } from './MergeChoicesCards';

function MergeForm({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const describeCustomer = useCustomerDescription();
  const writeDirectly = useDirectWrite();
  const suggestions = useCustomerDuplicates({
    name: customer.name,
    phone: customer.phone,
    excludedId: customer.id,
  });
  const [otherId, setOtherId] = useState<string | null>(null);
  const [choices, setChoices] = useState<MergeChoices>({});
  const [hasTriedToMerge, setHasTriedToMerge] = useState(false);
  const other = useCachedRecord('customers', otherId);
  const merge = other && buildMerge(customer, other, choices);
  const isOtherCustomer = useCallback(({ id }: Customer) => id !== customer.id, [customer.id]);

  function chooseOther(id: string | null): void {
    setOtherId(id);
    setChoices({});
    setHasTriedToMerge(false);
  }

  async function performMerge({ survivor, body }: NonNullable<typeof merge>): Promise<void> {
    await writeDirectly((api) => api.mergeCustomers(survivor.id, body));
    showMessage(t('customers.merge.done'));
    // The screen below may be that of the removed customer.
    router.dismissTo('/customers');
    router.push(`/customers/${survivor.id}`);
  }

  return (
    <Screen>
      <Hero title={t('customers.merge.title')} subtitle={customer.name} />
      <ScrollContent>
        <Card>
          <RecordSelect
            entity="customers"
            label={t('customers.merge.duplicate')}
            hint={t('customers.merge.hint')}
            errorCode={hasTriedToMerge && !other ? 'required' : undefined}
            listOptions={{ filter: isOtherCustomer }}
            describeRecord={describeCustomer}
            value={otherId}
            onChange={chooseOther}
            isClearable
          />
          {!other && suggestions.length > 0 && (
            <Field label={t('customers.merge.suggested')}>
              <RadioCards
                options={suggestions.map((suggestion) => ({
                  value: suggestion.id,
                  label: suggestion.name,
                  description: describeCustomer(suggestion),
                }))}
                value={null}
                onChange={chooseOther}
              />
            </Field>
          )}
        </Card>
        {merge && (
          <MergeChoicesCards
            customers={[customer, other]}
            merge={merge}
            onChoose={(choice) => setChoices({ ...choices, ...choice })}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button
          icon="git-merge"
          label={t('customers.merge.confirm')}
          onPress={() => setHasTriedToMerge(true)}
        />
      </ScreenFooter>
      {hasTriedToMerge && merge && (
        <ConfirmSheet
          title={t('customers.merge.confirmTitle')}
          message={t('customers.merge.confirmMessage', { name: merge.survivor.name })}
          confirmLabel={t('customers.merge.confirm')}
          onConfirm={() => performMerge(merge)}
          onClose={() => setHasTriedToMerge(false)}
        />
      )}
    </Screen>
  );
}

export function MergeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard minimumRole="manager">
      <RecordLoader entity="customers" id={id}>
        {(customer) => <MergeForm customer={customer} />}
      </RecordLoader>
    </RoleGuard>
  );
}
