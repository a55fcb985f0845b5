import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createHttpApi } from '../api/createHttpApi';
import type { Services } from '../Services';
import { nativeAddressBook } from './addressBook';
import { nativeAuthBrowser } from './authBrowser';
import { nativeDatePicker } from './datePicker';
import { nativeHaptics } from './haptics';
import { nativeLinks } from './links';
import { nativeNetwork } from './network';
import { nativeStorage } from './storage';
import { nativeTokenStorage } from './tokenStorage';

/** Set by `app.config.ts`. */
interface BuildSettings {
  apiBaseUrl: string;
  companySlug?: string;
}

export function createNativeServices(): Services {
  const settings = Constants.expoConfig?.extra as BuildSettings;
  return {
    createApi: (credentials) => createHttpApi({ baseUrl: settings.apiBaseUrl, ...credentials }),
    createId: randomUUID,
    getLanguageTag: () => getLocales()[0].languageTag,
    companySlug: settings.companySlug ?? null,
    addressBook: nativeAddressBook,
    authBrowser: nativeAuthBrowser,
    datePicker: nativeDatePicker,
    haptics: nativeHaptics,
    links: nativeLinks,
    network: nativeNetwork,
    storage: nativeStorage,
    tokenStorage: nativeTokenStorage,
  };
}
