import { useTranslation } from 'react-i18next';

import { getCodeText } from '@/locales';
import { ApiError } from '@/services/api/ApiError';

import { useAppState } from './useApp';

export interface ErrorText {
  describeError(error: unknown): string;
  /** The text under a field, for a code from a form's schema or from the server's `fieldErrors`. */
  describeFieldError(code: string): string;
}

export function useErrorText(): ErrorText {
  const { t } = useTranslation();
  const language = useAppState((state) => state.language);
  return {
    describeError(error) {
      if (!(error instanceof ApiError)) return t('errors.unexpected');
      const fallbackText = t(error.status === 422 ? 'errors.refused' : 'errors.server');
      return getCodeText(language, 'errorCodes', error.code) ?? fallbackText;
    },
    describeFieldError: (code) =>
      getCodeText(language, 'fieldErrors', code) ??
      getCodeText(language, 'errorCodes', code) ??
      t('errors.invalidField'),
  };
}
