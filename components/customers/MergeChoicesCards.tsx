import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Field } from '@/components/form/Field';
import { RadioCards } from '@/components/form/RadioCards';
import { useCustomerDescription } from '@/hooks/useCustomerDescription';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import type { Customer } from '@/services/api/types';
import type { Merge, MergeChoices } from '@/utils/customerMerge';
import { joinParts } from '@/utils/text';

interface MergeChoicesCardsProps {
  customers: Customer[];
  merge: Merge;
  onChoose: (choice: MergeChoices) => void;
}

export function MergeChoicesCards({ customers, merge, onChoose }: MergeChoicesCardsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getFieldLabel, formatFieldValue } = useFieldText();
  const describeCustomer = useCustomerDescription();
  return (
    <>
      <Card title={t('customers.merge.survivor')}>
        <RadioCards
          options={customers.map((customer) => ({
            value: customer.id,
            label: customer.name,
            description: joinParts(
              t('customers.merge.created', { date: formatDate(customer.createdAt) }),
              describeCustomer(customer),
            ),
          }))}
          value={merge.survivor.id}
          onChange={(survivorId) => onChoose({ survivorId })}
        />
      </Card>
      {merge.differingFields.length > 0 && (
        <Card title={t('customers.merge.values')}>
          {merge.differingFields.map(({ name, sourceId }) => (
            <Field key={name} label={getFieldLabel(name)}>
              <RadioCards
                options={customers.map((customer) => ({
                  value: customer.id,
                  label: formatFieldValue(name, customer[name]),
                }))}
                value={sourceId}
                onChange={(customerId) => onChoose({ [name]: customerId })}
              />
            </Field>
          ))}
        </Card>
      )}
    </>
  );
}
