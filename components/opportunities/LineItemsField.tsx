import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/form/Field';
import { MoneyField, TextField } from '@/components/form/fields';
import { RecordPickerSheet } from '@/components/form/RecordSelect';
import { useFormat } from '@/hooks/useFormat';
import type { OpportunityForm } from '@/hooks/useOpportunityForm';
import { useAllRecords } from '@/hooks/useRecords';
import type { Product } from '@/services/api/types';
import { MAX_LINE_ITEM_COUNT } from '@/utils/lineItems';
import { computeTypedTotal } from '@/utils/opportunityForm';
import { compareByName } from '@/utils/sorting';
import { joinParts } from '@/utils/text';

const ACTIVE_PRODUCTS = { filter: (product: Product) => product.active, compare: compareByName('products') };

/** Edits the products of an opportunity, each with its own quantity and price. */
export function LineItemsField({
  form: { control },
  errorText,
}: {
  form: OpportunityForm;
  errorText?: string;
}) {
  const { t } = useTranslation();
  const { locale, formatAmount, formatMoney } = useFormat();
  const { fields, append, remove } = useFieldArray({ control, name: 'lineItems' });
  const [lines, currency] = useWatch({ control, name: ['lineItems', 'currency'] });
  const error = useFormState({ control, name: 'lineItems' }).errors.lineItems;
  const hasCatalogue = useAllRecords('products').some(ACTIVE_PRODUCTS.filter);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addLine(product: Product): void {
    // A price in another currency would be wrong here, so the user types one.
    const unitPrice = product.currency === currency ? formatAmount(product.unitPrice, currency) : '';
    setIsPickerOpen(false);
    append({ productId: product.id, name: product.name, quantity: '1', unitPrice }, { shouldFocus: false });
  }

  return (
    <Field
      label={t('fields.lineItems')}
      isLabelHidden
      errorCode={error?.message ?? error?.root?.message}
      errorText={errorText}
    >
      {fields.map(({ id, name }, index) => (
        <View key={id} role="group" aria-label={name} className="gap-1.5 pb-1">
          <Row
            title={name}
            subtitle={formatMoney(
              computeTypedTotal(lines.slice(index, index + 1), currency, locale),
              currency,
            )}
            action={
              <IconButton
                icon="trash-outline"
                label={t('opportunities.form.removeProduct', { name })}
                onPress={() => remove(index)}
              />
            }
          />
          <View className="flex-row gap-2.5 pb-2">
            <View className="flex-[2]">
              <TextField
                control={control}
                name={`lineItems.${index}.quantity`}
                kind="decimal"
                label={t('opportunities.form.quantity')}
                selectTextOnFocus
              />
            </View>
            <View className="flex-[3]">
              <MoneyField
                control={control}
                name={`lineItems.${index}.unitPrice`}
                currency={currency}
                label={t('fields.unitPrice')}
              />
            </View>
          </View>
          <Divider />
        </View>
      ))}
      {!hasCatalogue && <Text color="muted">{t('opportunities.form.noProducts')}</Text>}
      {hasCatalogue && fields.length < MAX_LINE_ITEM_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          isCompact
          label={t('opportunities.form.addProduct')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <RecordPickerSheet
          entity="products"
          title={t('opportunities.form.addProduct')}
          listOptions={ACTIVE_PRODUCTS}
          describeRecord={(product) =>
            joinParts(product.code, formatMoney(product.unitPrice, product.currency))
          }
          onSelect={addLine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
