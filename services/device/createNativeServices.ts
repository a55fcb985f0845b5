import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createHttpApi } from '../api/createHttpApi';
import type { Services } from '../Services';
import { nativeAddressBook } from './addressBook';
import { nativeAuthBrowser } from './authBrowser';
import { clearCachedFiles } from './cachedFiles';
import { nativeDatePicker } from './datePicker';
import { nativeDocuments } from './documents';
import { nativeHaptics } from './haptics';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { nativeNetwork } from './network';
import { createNativeNotifier } from './notifier';
import { nativePhotoFiles } from './photoFiles';
import { nativePhotoPicker } from './photoPicker';
import { selectPositionMap } from './positionMap';
import { nativeStorage } from './storage';
import { nativeTokenStorage } from './tokenStorage';

/** Set by `app.config.ts`. */
interface BuildSettings {
  apiBaseUrl: string;
  companySlug?: string;
  hasGoogleMapsKey: boolean;
}

export function createNativeServices(): Services {
  const settings = Constants.expoConfig?.extra as BuildSettings;
  return {
    createApi: (credentials) =>
      createHttpApi({
        baseUrl: settings.apiBaseUrl,
        appVersion: Constants.expoConfig?.version,
        ...credentials,
      }),
    createId: randomUUID,
    getLanguageTag: () => getLocales()[0].languageTag,
    clearCachedFiles,
    companySlug: settings.companySlug ?? null,
    addressBook: nativeAddressBook,
    authBrowser: nativeAuthBrowser,
    datePicker: nativeDatePicker,
    documents: nativeDocuments,
    haptics: nativeHaptics,
    links: nativeLinks,
    location: nativeLocation,
    network: nativeNetwork,
    notifier: createNativeNotifier(),
    photoFiles: nativePhotoFiles,
    photoPicker: nativePhotoPicker,
    PositionMap: selectPositionMap(settings.hasGoogleMapsKey),
    storage: nativeStorage,
    tokenStorage: nativeTokenStorage,
  };
}
