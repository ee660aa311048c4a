import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

interface OfflineBannerProps {
  message: string;
  onRetry(): unknown;
}

/** Shown above earlier results whose refresh failed. */
export function OfflineBanner({ message, onRetry }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
