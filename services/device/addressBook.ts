import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';

export type AddressBookPermission = `${ContactsPermissionResponse['status']}`;

export interface AddressBookEntry {
  id: string;
  name: string;
  company: string;
  phones: string[];
  emails: string[];
}

/** The phone's own contacts, read-only. */
export interface AddressBook {
  getPermission(): Promise<AddressBookPermission>;
  requestPermission(): Promise<AddressBookPermission>;
  listEntries(): Promise<AddressBookEntry[]>;
}

// Notes are left out: reading them needs an entitlement on iOS.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

export const nativeAddressBook: AddressBook = {
  getPermission: async () => (await getPermissionsAsync()).status,
  requestPermission: async () => (await requestPermissionsAsync()).status,
  async listEntries() {
    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.map(({ id, fullName, company, phones, emails }) => ({
      id,
      name: fullName ?? '',
      company: company ?? '',
      phones: phones.flatMap((phone) => phone.number || []),
      emails: emails.flatMap((email) => email.address || []),
    }));
  },
};
