import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Maps an error's stable `code` to translated text. An unlisted code gets a generic message. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      const defaultValue = t('unexpected');
      const hasCode = typeof error === 'object' && error !== null && 'code' in error;
      return hasCode ? t(`codes.${String(error.code)}`, { defaultValue }) : defaultValue;
    },
    [t],
  );
}
