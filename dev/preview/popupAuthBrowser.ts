import { nativeAuthBrowser, type AuthBrowser } from '@/services/device/authBrowser';

const CLOSE_POLL_INTERVAL_MS = 500;

/** `public/auth-callback.html` posts its address back to this window. */
function openSignInPage(url: string): Promise<string | null> {
  const popup = window.open(url, 'sign-in', 'width=420,height=720');
  return new Promise((resolve) => {
    function finish(redirectUrl: string | null): void {
      clearInterval(closeTimer);
      window.removeEventListener('message', handleMessage);
      resolve(redirectUrl);
    }
    function handleMessage({ origin, data }: MessageEvent<{ authUrl?: string }>): void {
      if (origin === location.origin && data.authUrl) finish(data.authUrl);
    }
    const closeTimer = setInterval(() => {
      // The page's message can arrive just after it has closed.
      if (!popup || popup.closed) setTimeout(() => finish(null), CLOSE_POLL_INTERVAL_MS);
    }, CLOSE_POLL_INTERVAL_MS);
    window.addEventListener('message', handleMessage);
  });
}

export const popupAuthBrowser: AuthBrowser = {
  ...nativeAuthBrowser,
  redirectUri: `${location.origin}/auth-callback.html`,
  openSignInPage,
};
