/** Amounts are decimal strings. Arithmetic uses big.js; numbers appear only for display. */
import Big from 'big.js';

import minorUnitDigits from './minorUnitDigits.json';

export const MAX_AMOUNT = '999999999999';
const MINUS_SIGN = '\u2212';
const COMPACT_UNITS = [
  { threshold: 1e9, suffix: 'B' },
  { threshold: 1e6, suffix: 'M' },
  { threshold: 1e3, suffix: 'K' },
];

// Constructing a NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Latin digits, because a field's text must parse again. Hermes on iOS ignores `numberingSystem`. */
function createNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const numberFormat = new Intl.NumberFormat(locale.split('-u-')[0], { ...options, numberingSystem: 'latn' });
  return numberFormat.format(1).includes('1') ? numberFormat : new Intl.NumberFormat('en', options);
}

function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  const numberFormat = numberFormats.get(key) ?? createNumberFormat(locale, options);
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

function formatDecimal(
  value: number,
  locale: string,
  digits: number,
  options?: Intl.NumberFormatOptions,
): string {
  const digitOptions = { minimumFractionDigits: digits, maximumFractionDigits: digits };
  return getNumberFormat(locale, { ...options, ...digitOptions })
    .format(value)
    .replace('-', MINUS_SIGN);
}

function countDecimalPlaces(amount: Big): number {
  return amount.toFixed().split('.')[1]?.length ?? 0;
}

/** From the server's table, because the one in `Intl` differs between iOS, Android and the server. */
export function getMinorUnitDigits(currency: string): number {
  return (minorUnitDigits as Partial<Record<string, number>>)[currency] ?? 2;
}

/** Whole amounts drop their minor units. Others show all of them. */
function getDisplayedDigits(amount: Big, currency: string): number {
  const decimalPlaces = countDecimalPlaces(amount);
  return decimalPlaces === 0 ? 0 : Math.max(decimalPlaces, getMinorUnitDigits(currency));
}

export function formatMoney(amount: Big.BigSource, currency: string, locale: string): string {
  const value = Big(amount);
  return formatDecimal(value.toNumber(), locale, getDisplayedDigits(value, currency), {
    style: 'currency',
    currency,
  });
}

/** The amount without its currency sign, as a field shows it. */
export function formatAmount(amount: Big.BigSource, currency: string, locale: string): string {
  const value = Big(amount);
  return formatDecimal(value.toNumber(), locale, getDisplayedDigits(value, currency));
}

/** For example $83K or $1.2M. Hermes on iOS lacks compact notation. */
export function formatCompactMoney(amount: Big.BigSource, currency: string, locale: string): string {
  const value = Big(amount).toNumber();
  const { threshold, suffix } = COMPACT_UNITS.find((unit) => Math.abs(value) >= unit.threshold * 0.9995) ?? {
    threshold: 1,
    suffix: '',
  };
  const scaledValue = Number((value / threshold).toFixed(suffix && Math.abs(value / threshold) < 10 ? 1 : 0));
  const text = formatDecimal(scaledValue, locale, Number.isInteger(scaledValue) ? 0 : 1, {
    style: 'currency',
    currency,
  });
  return text.replace(/\d(?!.*\d)/, (lastDigit) => lastDigit + suffix);
}

export function formatNumber(value: number, locale: string, digits = 0): string {
  return formatDecimal(value, locale, digits);
}

export function getCurrencySymbol(currency: string, locale: string): string {
  return formatMoney(0, currency, locale).replace(/[\d\s]/g, '');
}

/**
 * Read an amount as people type it in `locale`, or return null. The other separator counts as a decimal
 * point only where it cannot be a group separator ("12.5" in Spanish).
 */
export function parseAmount(text: string, locale: string): string | null {
  const usesDecimalComma = formatDecimal(1.5, locale, 1).includes(',');
  const [decimal, group] = usesDecimalComma ? [',', '.'] : ['.', ','];
  const compactText = text.replace(/[\s'’]/g, '');
  const groupedPattern = new RegExp(
    `^([1-9]\\d{0,2}([${group}]\\d{2,3})*[${group}]\\d{3}|\\d*)([${decimal}]\\d*)?$`,
  );
  if (!/\d/.test(compactText)) return null;
  if (groupedPattern.test(compactText))
    return Big(compactText.replaceAll(group, '').replace(',', '.')).toFixed();
  return /^\d*[.,]\d{1,2}$/.test(compactText) ? Big(compactText.replace(',', '.')).toFixed() : null;
}

export function fitsMinorUnits(amount: string, currency: string): boolean {
  return countDecimalPlaces(Big(amount)) <= getMinorUnitDigits(currency);
}

export interface MoneyTotal {
  amount: string;
  /** The items that are in another currency. Totals never add currencies. */
  excludedCount: number;
  excludedCurrencies: string[];
}

export function sumAmounts(
  items: { amount: string | null; currency: string }[],
  currency: string,
): MoneyTotal {
  const includedItems = items.filter((item) => item.currency === currency);
  const excludedItems = items.filter((item) => item.currency !== currency);
  return {
    amount: includedItems.reduce((total, item) => total.plus(item.amount ?? 0), Big(0)).toFixed(),
    excludedCount: excludedItems.length,
    excludedCurrencies: [...new Set(excludedItems.map((item) => item.currency))].sort(),
  };
}
