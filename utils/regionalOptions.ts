/** Choices for the company's time zone, currency and phone region. Names by code come from the server. */
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';

import { moment } from './moment';
import { normalizeText } from './search';
import { joinParts } from './text';

type NamesByCode = Record<string, string>;

interface RegionalOption {
  value: string;
  label: string;
  description?: string;
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** Puts the current value first, because a picker shows only the start of a long list until it is searched. */
function sortOptions(options: RegionalOption[], currentValue: string): RegionalOption[] {
  const getKey = ({ value, label }: RegionalOption) => (value === currentValue ? '' : normalizeText(label));
  return options.sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

/** Lists the zones that countries use, which leaves out obsolete aliases. A search by country finds them. */
export function buildTimeZoneOptions(regionNames: NamesByCode, currentValue: string): RegionalOption[] {
  const namesByZone = new Map<string, string[]>([['UTC', []]]);
  for (const region of moment.tz.countries()) {
    for (const zone of moment.tz.zonesForCountry(region)) {
      namesByZone.set(zone, [...(namesByZone.get(zone) ?? []), regionNames[region]]);
    }
  }
  const options = [...namesByZone].map(([zone, names]) => ({
    value: zone,
    label: formatTimeZone(zone),
    description: joinParts(`UTC${moment.tz(zone).format('Z')}`, names.filter(Boolean).join(', ')),
  }));
  return sortOptions(options, currentValue);
}

export function buildCurrencyOptions(currencyNames: NamesByCode, currentValue: string): RegionalOption[] {
  const options = Object.entries(currencyNames).map(([value, name]) => ({
    value,
    label: joinParts(value, name),
  }));
  return sortOptions(options, currentValue);
}

export function buildPhoneRegionOptions(regionNames: NamesByCode, currentValue: string): RegionalOption[] {
  const options = Object.entries(regionNames).map(([value, name]) => ({
    value,
    label: isSupportedCountry(value) ? `${name} (+${getCountryCallingCode(value)})` : name,
  }));
  return sortOptions(options, currentValue);
}
