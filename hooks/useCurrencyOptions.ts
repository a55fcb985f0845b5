import { useMemo } from 'react';

import type { Option } from './useOptions';
import { useCompany } from './useRecords';

// Hermes lacks Intl.supportedValuesOf. The API accepts any ISO 4217 code.
const COMMON_CURRENCIES = (
  'AED ARS AUD BRL CAD CHF CLP CNY COP CZK DKK EGP EUR GBP HKD HUF IDR ILS INR JPY KES KRW KWD MAD MXN ' +
  'MYR NGN NOK NZD PEN PHP PKR PLN QAR RON SAR SEK SGD THB TRY TWD UAH USD UYU VND ZAR'
).split(' ');

/** The company's currency first, then the record's own, then the common ones. */
export function useCurrencyOptions(selectedCurrency: string): Option[] {
  const { currency } = useCompany();
  return useMemo(
    () =>
      [...new Set([currency, selectedCurrency, ...COMMON_CURRENCIES])].map((code) => ({
        value: code,
        label: code,
      })),
    [currency, selectedCurrency],
  );
}
