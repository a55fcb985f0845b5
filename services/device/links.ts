import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

export interface Links {
  /** Opens http(s) in the in-app browser, and any other scheme in its app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Shows an address, or `latitude,longitude`, in the phone's maps app. */
  openMaps(query: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Opens the share sheet, which can also copy `text`. */
  shareText(text: string): Promise<void>;
}

export const nativeLinks: Links = {
  async openUrl(url) {
    await (/^https?:/i.test(url) ? openBrowserAsync(url) : Linking.openURL(url));
  },
  async openMaps(query) {
    const prefix = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';
    await Linking.openURL(prefix + encodeURIComponent(query));
  },
  openSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
