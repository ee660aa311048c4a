import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Secondary actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="md" style={styles.state}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action || children ? (
        <Column gap="xs" style={styles.actions}>
          {action && <Button {...action} />}
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="md" style={styles.state}>
      <ActivityIndicator size={32} aria-label={label ?? t('loading')} />
      {label ? (
        <Text aria-hidden color="muted" align="center">
          {label}
        </Text>
      ) : null}
    </Column>
  );
}

export function HistoryLoadingState(): ReactElement {
  const { t } = useTranslation();
  return <LoadingState label={t('loadingHistory')} />;
}

interface OfflineStateProps {
  message?: string;
  onRetry(): unknown;
  isRetrying?: boolean;
  children?: ReactNode;
}

export function OfflineState({
  message,
  onRetry,
  isRetrying,
  children,
}: OfflineStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('offline.title')}
      message={message ?? t('offline.message')}
      action={{ label: t('retry'), variant: 'tinted', isLoading: isRetrying, onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.md },
  text: { maxWidth: 320, width: '100%' },
  actions: { minWidth: 200, maxWidth: '100%' },
});
