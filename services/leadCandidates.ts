import type { LeadDetails, LeadIndex } from '@/utils/duplicates';
import { joinSearchText, normalizeText } from '@/utils/search';
import { compareBy } from '@/utils/sorting';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH, optionalEmail } from '@/utils/validation';

import type { AddressBookEntry } from './device/addressBook';

/** One of the phone's contacts, with the values of the lead that it would become. */
export interface LeadCandidate {
  id: string;
  values: LeadDetails & { notes: string };
  searchText: string;
}

function truncateText(text: string, maxLength: number): string {
  // Cutting inside a surrogate pair would make the text invalid.
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

function buildLeadCandidate({ id, name, company, phones, emails }: AddressBookEntry): LeadCandidate {
  const phone = phones.find((text) => text.length <= MAX_PHONE_LENGTH) ?? '';
  const email = emails.find((text) => optionalEmail.safeParse(text).success) ?? '';
  const otherDetails = [...new Set([...phones, ...emails])].filter(
    (text) => text !== phone && text !== email,
  );
  const values = {
    name: truncateText(name.trim() || company.trim() || phone || email, MAX_NAME_LENGTH),
    company: truncateText(company.trim(), MAX_NAME_LENGTH),
    phone,
    email: email.trim(),
    notes: otherDetails.join('\n'),
  };
  return { id, values, searchText: joinSearchText([values.name, company, ...emails], phone) };
}

/** A lead has one phone and one email, so a contact's others go into its notes. Empty contacts are left out. */
export function buildLeadCandidates(entries: AddressBookEntry[]): LeadCandidate[] {
  return entries
    .map(buildLeadCandidate)
    .filter(({ values }) => values.name !== '')
    .sort(compareBy(({ searchText }) => searchText));
}

function hasCommonWord(firstName: string, secondName: string): boolean {
  const words = normalizeText(firstName).split(' ');
  return normalizeText(secondName)
    .split(' ')
    .some((word) => words.includes(word));
}

/**
 * The name alone matches only a candidate without a phone or email, because equal names are common.
 * The phone alone does not match, because colleagues can share one number.
 */
export function isAlreadyLead(index: LeadIndex<LeadDetails>, { values }: LeadCandidate): boolean {
  const { name, phone, email } = values;
  return index
    .findMatches({ ...values, name: phone || email ? '' : name })
    .some(
      (lead) =>
        name === phone ||
        hasCommonWord(lead.name, name) ||
        (email !== '' && lead.email.toLowerCase() === email.toLowerCase()),
    );
}
