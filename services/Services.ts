import type { ApiCredentials, CrmApi } from './api/CrmApi';
import type { AddressBook } from './device/addressBook';
import type { AuthBrowser } from './device/authBrowser';
import type { DatePicker } from './device/datePicker';
import type { Documents } from './device/documents';
import type { Haptics } from './device/haptics';
import type { Links } from './device/links';
import type { DeviceLocation } from './device/location';
import type { Network } from './device/network';
import type { Notifier } from './device/notifier';
import type { PhotoFiles } from './device/photoFiles';
import type { PhotoPicker } from './device/photoPicker';
import type { PositionMap } from './device/positionMap';
import type { KeyValueStorage } from './device/storage';
import type { TokenStorage } from './device/tokenStorage';

/** Everything outside JavaScript that the app uses. Each entry point hands in its own. */
export interface Services {
  createApi(credentials: ApiCredentials): CrmApi;
  createId(): string;
  /** The phone's BCP 47 language tag. */
  getLanguageTag(): string;
  /** Erases downloaded photos, the copies of picked files, and the last export. */
  clearCachedFiles(): Promise<void>;
  /** The company that this build signs in to, if it names one. */
  companySlug: string | null;
  addressBook: AddressBook;
  authBrowser: AuthBrowser;
  datePicker: DatePicker;
  documents: Documents;
  haptics: Haptics;
  links: Links;
  location: DeviceLocation;
  network: Network;
  notifier: Notifier;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  /** Null where the build cannot show a map. */
  PositionMap: PositionMap | null;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
