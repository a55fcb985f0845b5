import { createHttpApi } from '@/services/api/createHttpApi';
import type { Links } from '@/services/device/links';
import type { Network } from '@/services/device/network';
import type { Services } from '@/services/Services';

import { createMemoryNotifier } from '../memoryNotifier';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocuments } from './browserDocuments';
import { browserLocation, DrawnPositionMap } from './browserLocation';
import { browserPhotoFiles, browserPhotoPicker } from './browserPhotos';
import { browserStorage, browserTokenStorage } from './browserStorage';
import { popupAuthBrowser } from './popupAuthBrowser';
import { sampleAddressBook } from './sampleAddressBook';

const browserNetwork: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

/** Only web addresses open. Every link is logged, so that a flow can check what the phone would open. */
async function openUrl(url: string): Promise<void> {
  console.info(`open ${url}`);
  if (/^https?:/.test(url)) window.open(url, '_blank', 'noopener');
  // A browser has no dialler, so the preview returns from the call at once.
  if (url.startsWith('tel:')) document.dispatchEvent(new Event('visibilitychange'));
}

const browserLinks: Links = {
  openUrl,
  openMaps: (query) => openUrl(`geo:0,0?q=${encodeURIComponent(query)}`),
  openSettings: () => openUrl('app-settings:'),
  shareText: (text) => navigator.clipboard.writeText(text),
};

/** The real HTTP API, with browser stand-ins for the phone's modules. */
export function createPreviewServices(apiBaseUrl: string): Services {
  return {
    createApi: (credentials) => createHttpApi({ baseUrl: apiBaseUrl, ...credentials }),
    createId: () => crypto.randomUUID(),
    getLanguageTag: () => navigator.language,
    clearCachedFiles: async () => undefined,
    companySlug: null,
    addressBook: sampleAddressBook,
    authBrowser: popupAuthBrowser,
    datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
    documents: browserDocuments,
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    links: browserLinks,
    location: browserLocation,
    network: browserNetwork,
    notifier: createMemoryNotifier(({ title, body }) => console.info(`notify ${title}: ${body}`)),
    photoFiles: browserPhotoFiles,
    photoPicker: browserPhotoPicker,
    PositionMap: DrawnPositionMap,
    storage: browserStorage,
    tokenStorage: browserTokenStorage,
  };
}
