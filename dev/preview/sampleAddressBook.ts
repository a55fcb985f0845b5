import type { AddressBook, AddressBookEntry, AddressBookPermission } from '@/services/device/addressBook';

const GIVEN_NAMES =
  'Aiko Bruno Carmen Dmitri Elif Farid Greta Hugo Imani Jonas Kavya Liam Mei Nadia Óscar Priya Quentin Rosa Stefan Tara'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Abbott Baptiste Castillo Dubois Eriksen Farouk García Huang Ivanov Jansen Kowalski Lombardi Mensah Novak Okoye Petrov Quinn Rahman Suzuki Torres Ueda Varga Weber Yilmaz Zhou'.split(
    ' ',
  );
const COMPANIES = [
  '',
  'Arbor Labs',
  'Brightline Media',
  'Cedar Freight',
  'Delta Optics',
  'Ember Foods',
  'Fjord Marine',
  'Granite Legal',
  'Helix Dental',
  'Ionic Tools',
];
const NAME_COUNT = GIVEN_NAMES.length * FAMILY_NAMES.length;
const ENTRY_COUNT = NAME_COUNT * COMPANIES.length;

/** Set this localStorage key to `denied` to preview a refused permission. */
const PERMISSION_STORAGE_KEY = 'quotaline.contactsPermission';

function buildEntry(index: number): AddressBookEntry {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length];
  const familyName = FAMILY_NAMES[Math.floor(index / GIVEN_NAMES.length) % FAMILY_NAMES.length];
  const companyIndex = Math.floor(index / NAME_COUNT);
  // The numbers 555-0100 to 555-0199 are reserved for fiction in every area code.
  const phone = `(${301 + Math.floor(index / 100)}) 555-0${100 + (index % 100)}`;
  return {
    id: String(index),
    name: `${givenName} ${'ABCDEFGHIJ'[companyIndex]}. ${familyName}`,
    company: COMPANIES[(index + companyIndex) % COMPANIES.length],
    phones: [phone],
    emails: index % 3 === 0 ? [`contact${index}@example.com`] : [],
  };
}

async function getPermission(): Promise<AddressBookPermission> {
  return localStorage.getItem(PERMISSION_STORAGE_KEY) === 'denied' ? 'denied' : 'granted';
}

/** 5,000 invented contacts. */
export const sampleAddressBook: AddressBook = {
  getPermission,
  requestPermission: getPermission,
  listEntries: async () => Array.from({ length: ENTRY_COUNT }, (_, index) => buildEntry(index)),
};
