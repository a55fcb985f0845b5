/** Field rules for forms, with the server's limits. Each message is a code under `fieldErrors` in the locales. */
import Big from 'big.js';
import * as z from 'zod/mini';

import { fitsMinorUnits, MAX_AMOUNT, parseAmount } from './money';

export const MAX_NAME_LENGTH = 120;
export const MAX_PHONE_LENGTH = 60;
export const MAX_MEDIUM_TEXT_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;
const MAX_EMAIL_LENGTH = 254;

export function buildOptionalText(maxLength = MAX_NAME_LENGTH) {
  return z.string().check(z.trim(), z.maxLength(maxLength, 'too_long'));
}

export function buildRequiredText(maxLength = MAX_NAME_LENGTH) {
  return buildOptionalText(maxLength).check(z.minLength(1, 'required'));
}

export function isEmailAddress(text: string): boolean {
  return /^[^\s@.,;<>()]+(\.[^\s@.,;<>()]+)*@([^\s@.,;<>()_]+\.)+[^\s@.,;<>()_\d]{2,}$/.test(text);
}

export const optionalEmail = buildOptionalText(MAX_EMAIL_LENGTH).check(
  z.refine((text) => text === '' || isEmailAddress(text), 'invalid_email'),
);

export const requiredEmail = optionalEmail.check(z.minLength(1, 'required'));

/** The value of a select or date field, which is null until the user chooses. */
export const requiredChoice = z.pipe(z.nullable(z.string()), z.string('required'));

export function findAmountError(text: string, currency: string, locale: string): string | null {
  const amount = parseAmount(text, locale);
  if (amount === null) return 'invalid_amount';
  if (Big(amount).gt(MAX_AMOUNT)) return 'too_large';
  return fitsMinorUnits(amount, currency) ? null : 'too_many_decimals';
}

/** Turns typed text into a decimal string, or null when the field is empty. */
export function buildOptionalAmount(currency: string, locale: string) {
  const checkAmount = z.superRefine<string>((text, context) => {
    const message = text.trim() === '' ? null : findAmountError(text, currency, locale);
    if (message) context.addIssue({ code: 'custom', message });
  });
  return z.pipe(
    z.string().check(checkAmount),
    z.transform((text) => parseAmount(text, locale)),
  );
}

export function buildRequiredAmount(currency: string, locale: string) {
  return z.pipe(buildOptionalAmount(currency, locale), z.string('required'));
}

/** Turns typed digits into a number from `minimum` to `maximum`, or null when the field is empty. */
export function buildOptionalInteger(minimum: number, maximum: number, errorCode: string) {
  const isInRange = (text: string) =>
    /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
  return z.pipe(
    z.string().check(
      z.trim(),
      z.refine((text) => text === '' || isInRange(text), errorCode),
    ),
    z.transform((text) => (text === '' ? null : Number(text))),
  );
}

export function buildRequiredInteger(minimum: number, maximum: number, errorCode: string) {
  return z.pipe(buildOptionalInteger(minimum, maximum, errorCode), z.number(errorCode));
}

export const optionalPercent = buildOptionalInteger(0, 100, 'invalid_percent');
export const requiredPercent = buildRequiredInteger(0, 100, 'invalid_percent');
