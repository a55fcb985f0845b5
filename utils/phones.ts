import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

import { extractDigits } from './search';

const COMPARED_SUFFIX_LENGTH = 6;

/** A key for comparison: E.164 where `phone` parses in `region`, otherwise its digits. */
export function normalizePhone(phone: string, region: string): string {
  return parsePhoneNumberFromString(phone, region as CountryCode)?.number ?? extractDigits(phone);
}

/** Returns a predicate that is cheap enough to run over a whole table. An empty number matches nothing. */
export function createPhoneMatcher(phone: string, region: string): (otherPhone: string) => boolean {
  const normalizedPhone = normalizePhone(phone, region);
  const suffix = extractDigits(normalizedPhone).slice(-COMPARED_SUFFIX_LENGTH);
  return (otherPhone) =>
    suffix !== '' &&
    extractDigits(otherPhone).includes(suffix) &&
    normalizePhone(otherPhone, region) === normalizedPhone;
}
