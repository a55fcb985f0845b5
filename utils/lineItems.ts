import Big from 'big.js';

import type { Schemas } from '@/services/api/types';

import { formatNumber, getMinorUnitDigits } from './money';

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
