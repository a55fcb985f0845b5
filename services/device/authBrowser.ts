import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

export interface AuthBrowser {
  redirectUri: string;
  /** The PKCE S256 challenge of `codeVerifier`. */
  createCodeChallenge(codeVerifier: string): Promise<string>;
  /** Resolves with the URL that the page redirected to, or null when the user closed it. */
  openSignInPage(url: string): Promise<string | null>;
}

const REDIRECT_URI = 'quotaline://auth';

export const nativeAuthBrowser: AuthBrowser = {
  redirectUri: REDIRECT_URI,
  async createCodeChallenge(codeVerifier) {
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
      encoding: CryptoEncoding.BASE64,
    });
    return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  },
  async openSignInPage(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};
