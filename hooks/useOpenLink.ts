import { useTranslation } from 'react-i18next';

import { useServices, useSnackbar } from './useApp';

export interface LinkOpeners {
  /** Each resolves with false, after a snackbar, when the phone has no app for the link. */
  openUrl(url: string): Promise<boolean>;
  openDialer(phone: string): Promise<boolean>;
  openMessages(phone: string): Promise<boolean>;
  openMail(email: string): Promise<boolean>;
  openMaps(query: string): Promise<boolean>;
}

/** Keeps the digits and a leading plus, and drops an extension, so that typed text cannot dial a service code. */
function extractDialableNumber(phone: string): string {
  const [mainNumber] = phone.normalize('NFKC').split(/(?<=\d\W*)(?:ext|x|#)/i);
  return mainNumber.replace('(0)', mainNumber.includes('+') ? '' : '0').replace(/[^\d+]/g, '');
}

export function useOpenLink(): LinkOpeners {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showMessage } = useSnackbar();

  async function reportFailure(opening: Promise<void>): Promise<boolean> {
    try {
      await opening;
      return true;
    } catch {
      showMessage(t('errors.noAppForLink'));
      return false;
    }
  }

  const openUrl = (url: string) => reportFailure(links.openUrl(url));
  return {
    openUrl,
    openDialer: (phone) => openUrl(`tel:${extractDialableNumber(phone)}`),
    openMessages: (phone) => openUrl(`sms:${extractDialableNumber(phone)}`),
    openMail: (email) => openUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
    openMaps: (query) => reportFailure(links.openMaps(query)),
  };
}
