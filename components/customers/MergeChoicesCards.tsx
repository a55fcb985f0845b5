import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import type { Customer } from '@/services/api/types';
import type { Merge, MergeChoices } from '@/utils/customerMerge';

interface ChoicePairProps {
  customers: Customer[];
  selectedId: string;
  getText: (customer: Customer) => string;
  onSelect: (customerId: string) => void;
}

function ChoicePair({ customers, selectedId, getText, onSelect }: ChoicePairProps) {
  return (
    <View role="radiogroup" className="flex-row gap-2.5">
      {customers.map((customer) => {
        const isSelected = customer.id === selectedId;
        return (
          <Touchable
            key={customer.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(customer.id)}
            className={`min-h-12 flex-1 justify-center rounded-input border p-3 ${isSelected ? 'border-primary bg-blueTint' : 'border-border bg-card'}`}
          >
            <Text variant={isSelected ? 'label' : 'body'} color={isSelected ? 'blue' : 'muted'}>
              {getText(customer)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface MergeChoicesCardsProps {
  customers: Customer[];
  merge: Merge;
  onChoose: (choice: MergeChoices) => void;
}

export function MergeChoicesCards({ customers, merge, onChoose }: MergeChoicesCardsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getFieldLabel, formatFieldValue } = useFieldText();
  return (
    <>
      <Card title={t('customers.merge.survivor')}>
        <ChoicePair
          customers={customers}
          selectedId={merge.survivor.id}
          getText={({ name, createdAt }) =>
            `${name}\n${t('customers.merge.created', { date: formatDate(createdAt) })}`
          }
          onSelect={(survivorId) => onChoose({ survivorId })}
        />
      </Card>
      {merge.differingFields.length > 0 && (
        <Card title={t('customers.merge.values')}>
          {merge.differingFields.map(({ name, sourceId }) => (
            <View key={name} className="gap-1.5">
              <Text variant="metaStrong">{getFieldLabel(name)}</Text>
              <ChoicePair
                customers={customers}
                selectedId={sourceId}
                getText={(customer) => formatFieldValue(name, customer[name])}
                onSelect={(customerId) => onChoose({ [name]: customerId })}
              />
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
