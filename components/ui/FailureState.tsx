import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, OFFLINE_CODE } from '@/api/errors';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { Banner } from './Banner';
import { EmptyState, OfflineState } from './EmptyState';
import { OfflineBanner } from './OfflineBanner';

interface FailureProps {
  error: unknown;
  offlineMessage: string;
  onRetry(): unknown;
}

/** In place of content that a request failed to get. It says "offline" only without an answer. */
export function FailureState({
  error,
  offlineMessage,
  onRetry,
  isRetrying,
  children,
}: FailureProps & { isRetrying?: boolean; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return hasErrorCode(error, OFFLINE_CODE) ? (
    <OfflineState message={offlineMessage} isRetrying={isRetrying} onRetry={onRetry}>
      {children}
    </OfflineState>
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('failure.title')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), variant: 'tinted', isLoading: isRetrying, onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}

/** Like `FailureState`, for a screen that still has content to show. */
export function FailureBanner({ error, offlineMessage, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return hasErrorCode(error, OFFLINE_CODE) ? (
    <OfflineBanner message={offlineMessage} onRetry={onRetry} />
  ) : (
    <Banner
      tone="warning"
      title={t('failure.title')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: () => onRetry() }}
    />
  );
}
