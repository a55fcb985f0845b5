import Big from 'big.js';
import * as z from 'zod/mini';

import type { Schemas } from '@/services/api/types';

import { formatNumber, getMinorUnitDigits, MAX_AMOUNT, parseAmount } from './money';

export const MAX_LINE_ITEM_COUNT = 100;
const MAX_QUANTITY = '1000000';
const QUANTITY_DECIMAL_PLACES = 3;
// A unit price may be finer than its currency's minor unit.
const UNIT_PRICE_DECIMAL_PLACES = 4;

export type LineItem = Schemas['LineItemRead'];
type PricedLine = Pick<LineItem, 'quantity' | 'unitPrice'>;

export function computeSubtotal({ quantity, unitPrice }: PricedLine, currency: string): Big {
  return Big(quantity).times(unitPrice).round(getMinorUnitDigits(currency), Big.roundHalfUp);
}

/** Each line is rounded before the sum, so the lines on screen add up to the amount. */
export function computeLineTotal(lines: PricedLine[], currency: string): string {
  return lines.reduce((total, line) => total.plus(computeSubtotal(line, currency)), Big(0)).toFixed();
}

export function formatQuantity(quantity: string, locale: string): string {
  return formatNumber(Number(quantity), locale, quantity.split('.')[1]?.length ?? 0);
}

function buildDecimalSchema(locale: string, invalidCode: string, maximum: string, decimalPlaces: number) {
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => parseAmount(text, locale)),
    ),
    z.string(invalidCode).check(
      z.refine((value) => Big(value).lte(maximum), 'too_large'),
      z.refine((value) => Big(value).round(decimalPlaces).eq(value), 'too_many_decimals'),
    ),
  );
}

export function buildQuantitySchema(locale: string) {
  return buildDecimalSchema(locale, 'invalid_quantity', MAX_QUANTITY, QUANTITY_DECIMAL_PLACES).check(
    z.refine((quantity) => Number(quantity) > 0, 'invalid_quantity'),
  );
}

export function buildUnitPriceSchema(locale: string) {
  return buildDecimalSchema(locale, 'invalid_amount', MAX_AMOUNT, UNIT_PRICE_DECIMAL_PLACES);
}
