import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';

import type { UploadableFile } from '@/services/api/filesApi';
import type { AddressBookEntry, AddressBookPermission } from '@/services/device/addressBook';
import type { DatePickerProps } from '@/services/device/datePicker';
import type { Services } from '@/services/Services';
import { moment } from '@/utils/moment';

import type { FakeServer } from '../fakeApi';
import { createMemoryNotifier, type MemoryNotifier } from '../memoryNotifier';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createVisitDevices } from './visitDevices';

/** Stand-ins for one phone. Rendering the app with the same phone again is a restart. */
export interface TestPhone {
  services: Services;
  storage: MemoryStorage;
  notifier: MemoryNotifier;
  /** Every URL and maps query that the app opened. */
  openedUrls: string[];
  /** The account that the sign-in page authenticates. Null closes the page. */
  signInEmail: string | null;
  /** `permissionAnswer` is what the user chooses when the app asks. */
  addressBook: {
    entries: AddressBookEntry[];
    permission: AddressBookPermission;
    permissionAnswer: AddressBookPermission;
  };
  /** What the file picker returns. Null cancels it. */
  pickedFile: UploadableFile | null;
  sharedFileNames: string[];
  setOnline(isOnline: boolean): void;
}

function TypedDatePicker({ onChange }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onChange(moment(text).toDate())} />;
}

export function createTestPhone(server: FakeServer, initialToken: string | null): TestPhone {
  const storage = createMemoryStorage();
  const notifier = createMemoryNotifier();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const recordUrl = async (url: string) => void phone.openedUrls.push(url);
  let token = initialToken;

  const phone: TestPhone = {
    storage,
    notifier,
    openedUrls: [],
    signInEmail: null,
    pickedFile: null,
    sharedFileNames: [],
    addressBook: { entries: [], permission: 'undetermined', permissionAnswer: 'granted' },
    setOnline(isOnline) {
      server.switches.isOffline = !isOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    services: {
      ...createVisitDevices(),
      createApi: (credentials) => server.createApi(credentials),
      createId: randomUUID,
      getLanguageTag: () => 'en-US',
      clearCachedFiles: async () => undefined,
      companySlug: null,
      addressBook: {
        getPermission: async () => phone.addressBook.permission,
        requestPermission: async () => (phone.addressBook.permission = phone.addressBook.permissionAnswer),
        listEntries: async () => phone.addressBook.entries,
      },
      authBrowser: {
        redirectUri: 'quotaline://auth',
        createCodeChallenge: async (codeVerifier) => codeVerifier,
        openSignInPage: async (url) =>
          phone.signInEmail &&
          `quotaline://auth?code=${phone.signInEmail}&state=${new URL(url).searchParams.get('state')}`,
      },
      datePicker: { presentation: 'dialog', Picker: TypedDatePicker },
      documents: {
        pickFile: async () => phone.pickedFile,
        shareCsv: async (fileName) => void phone.sharedFileNames.push(fileName),
      },
      haptics: { playSelection: () => undefined, playSuccess: () => undefined },
      links: {
        openUrl: recordUrl,
        openMaps: (query) => recordUrl(`maps:${query}`),
        openSettings: () => recordUrl('settings:'),
        shareText: (text) => recordUrl(`share:${text}`),
      },
      network: {
        subscribe(listener) {
          listener(!server.switches.isOffline);
          networkListeners.add(listener);
          return () => networkListeners.delete(listener);
        },
      },
      notifier,
      storage,
      tokenStorage: {
        readToken: async () => token,
        writeToken: async (newToken) => void (token = newToken),
        deleteToken: async () => void (token = null),
      },
    },
  };
  return phone;
}
