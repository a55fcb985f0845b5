/** Duplicate checks over the cache. `customers/duplicates.py` and `leads/duplicates.py` apply the same rules. */
import type { Contact, Customer, Lead } from '@/services/api/types';

import { createPhoneMatcher } from './phones';
import { extractDigits } from './search';

// A shorter number is a placeholder, which identifies nobody.
const MIN_PHONE_DIGIT_COUNT = 6;

export type LeadDetails = Pick<Lead, 'name' | 'company' | 'phone' | 'email'>;

function buildNameKey(name: string): string {
  return name.toLowerCase().replace(/\s+/g, ' ').trim();
}

function isComparablePhone(phone: string): boolean {
  return extractDigits(phone).length >= MIN_PHONE_DIGIT_COUNT;
}

/** The customers with one of `names`, or with `phone`. */
export function findMatchingCustomers(
  customers: Customer[],
  { names, phone }: { names: string[]; phone: string },
  region: string,
): Customer[] {
  const nameKeys = names.map(buildNameKey).filter(Boolean);
  const isSamePhone = isComparablePhone(phone) ? createPhoneMatcher(phone, region) : () => false;
  return customers.filter(
    (customer) => nameKeys.includes(buildNameKey(customer.name)) || isSamePhone(customer.phone),
  );
}

/** True when a contact of the customer already holds all of the lead's contact details. */
export function hasSameContact(contacts: Contact[], customerId: string, lead: Lead, region: string): boolean {
  return contacts.some(
    (contact) =>
      contact.customerId === customerId &&
      buildNameKey(contact.name) === buildNameKey(lead.name) &&
      (!isComparablePhone(lead.phone) || createPhoneMatcher(lead.phone, region)(contact.phone)) &&
      ['', contact.email.toLowerCase()].includes(lead.email.toLowerCase()),
  );
}

export interface LeadIndex<Item> {
  add(lead: Item): void;
  /** The leads with the same phone or email, then those with the same name and no different company. */
  findMatches(details: LeadDetails): Item[];
}

/** Prefixes and extensions vary with how a number is typed. The digits between them do not. */
function getPhoneSuffix(phone: string): string {
  return extractDigits(phone.replace(/(\d)\W*(ext|x|#).*/i, '$1')).slice(-MIN_PHONE_DIGIT_COUNT);
}

/** Parsing a phone number is slow, so the index parses only numbers that end alike. */
export function createLeadIndex<Item extends LeadDetails>(leads: Item[], region: string): LeadIndex<Item> {
  const leadsByKey = new Map<string, Item[]>();
  const buildKeys = ({ name, phone, email }: LeadDetails) => ({
    nameKey: name.trim() && `name:${buildNameKey(name)}`,
    phoneKey: isComparablePhone(phone) ? `phone:${getPhoneSuffix(phone)}` : '',
    emailKey: email.trim() && `email:${email.trim().toLowerCase()}`,
  });
  const getLeads = (key: string) => leadsByKey.get(key) ?? [];

  function add(lead: Item): void {
    for (const key of Object.values(buildKeys(lead))) {
      if (key) leadsByKey.set(key, [...getLeads(key), lead]);
    }
  }

  function findMatches(details: LeadDetails): Item[] {
    const { nameKey, phoneKey, emailKey } = buildKeys(details);
    const companyKey = buildNameKey(details.company);
    const matches = [
      ...getLeads(phoneKey).filter((lead) => createPhoneMatcher(details.phone, region)(lead.phone)),
      ...getLeads(emailKey),
      ...getLeads(nameKey).filter(
        (lead) => !companyKey || ['', companyKey].includes(buildNameKey(lead.company)),
      ),
    ];
    return [...new Set(matches)];
  }

  leads.forEach(add);
  return { add, findMatches };
}
