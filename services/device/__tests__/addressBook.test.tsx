import { Contact, getPermissionsAsync } from 'expo-contacts';

import { nativeAddressBook } from '../addressBook';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones', EMAILS: 'emails' },
  Contact: { getAllDetails: jest.fn() },
  getPermissionsAsync: jest.fn(),
}));

test('entries have text for missing values, and no empty phone or email', async () => {
  const details = {
    id: '1',
    fullName: null,
    company: 'Cobalt',
    phones: [{ id: 'a', number: '202' }, { id: 'b' }],
    emails: [],
  };
  jest.mocked(Contact.getAllDetails).mockResolvedValue([details as never]);

  await expect(nativeAddressBook.listEntries()).resolves.toEqual([
    { id: '1', name: '', company: 'Cobalt', phones: ['202'], emails: [] },
  ]);
  expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'company', 'phones', 'emails']);
});

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'granted', accessPrivileges: 'limited' }, 'granted'],
])('the permission %j is reported as %s', async (response, expectedPermission) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(response as never);

  await expect(nativeAddressBook.getPermission()).resolves.toBe(expectedPermission);
});
