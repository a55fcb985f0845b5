import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { Card } from '@/components/common/Card';
import { MoneyField, SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useCurrencyOptions } from '@/hooks/useCurrencyOptions';
import { useFormat } from '@/hooks/useFormat';
import { useAllRecords, useCompany } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Product } from '@/services/api/types';
import { buildUnitPriceSchema } from '@/utils/lineItems';
import { isProductCodeTaken } from '@/utils/products';
import { pickChangedFields } from '@/utils/records';
import { buildOptionalText, buildRequiredText, MAX_NOTES_LENGTH } from '@/utils/validation';

const MAX_CODE_LENGTH = 60;

function buildProductSchema(locale: string, isCodeTaken: (code: string) => boolean) {
  return z.object({
    name: buildRequiredText(),
    code: buildRequiredText(MAX_CODE_LENGTH).check(
      z.refine((code) => !isCodeTaken(code), 'duplicate_product_code'),
    ),
    unitPrice: buildUnitPriceSchema(locale),
    currency: z.string(),
    description: buildOptionalText(MAX_NOTES_LENGTH),
  });
}

/** Without `product`, the form creates one. */
export function ProductForm({ product }: { product?: Product }) {
  const { t } = useTranslation();
  const { locale, formatAmount } = useFormat();
  const company = useCompany();
  const products = useAllRecords('products');
  const { createRecord, updateRecord } = useRecordWriter();
  const schema = buildProductSchema(locale, (code) => isProductCodeTaken(products, code, product?.id));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: product
      ? { ...product, unitPrice: formatAmount(product.unitPrice, product.currency) }
      : { name: '', code: '', unitPrice: '', currency: company.currency, description: '' },
  });
  const { control, setFocus } = form;
  const currency = useWatch({ control, name: 'currency' });
  const currencyOptions = useCurrencyOptions(currency);

  async function saveProduct(values: z.output<typeof schema>): Promise<unknown> {
    if (!product) return createRecord('products', values);
    const original = { ...product, unitPrice: Big(product.unitPrice).toFixed() };
    return updateRecord('products', product, pickChangedFields(original, values));
  }

  return (
    <FormScreen title={t(product ? 'products.edit' : 'products.new')} form={form} onSave={saveProduct}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('fields.name')}
          autoFocus={!product}
          onNext={() => setFocus('code')}
        />
        <TextField
          control={control}
          name="code"
          kind="code"
          autoCapitalize="characters"
          label={t('fields.code')}
          onNext={() => setFocus('unitPrice')}
        />
        <View className="flex-row gap-2.5">
          <View className="flex-1">
            <MoneyField
              control={control}
              name="unitPrice"
              currency={currency}
              label={t('fields.unitPrice')}
              hint={product && t('products.priceHint')}
            />
          </View>
          <View className="w-28">
            <SelectField
              control={control}
              name="currency"
              label={t('fields.currency')}
              options={currencyOptions}
            />
          </View>
        </View>
        <TextField control={control} name="description" kind="multiline" label={t('fields.description')} />
      </Card>
    </FormScreen>
  );
}
