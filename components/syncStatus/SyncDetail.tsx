import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  IconCircle,
  Row,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSyncState } from '@/hooks/useSyncState';

import { RefusalList } from './RefusalList';

const STATE_STYLES = {
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  refused: { icon: 'alert-circle-outline', tone: 'warning' },
  pending: { icon: 'cloud-upload-outline', tone: 'info' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  server: { icon: 'cloud-offline-outline', tone: 'warning' },
  storage: { icon: 'alert-circle-outline', tone: 'warning' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  throttled: { icon: 'hourglass-outline', tone: 'warning' },
  outdated: { icon: 'arrow-up-circle-outline', tone: 'warning' },
  unexpected: { icon: 'alert-circle-outline', tone: 'warning' },
} as const;

export function SyncDetail(): ReactElement {
  const { t } = useTranslation('careTeam');
  const { formatInstant } = useFormat();
  const { status, failure, pendingCount, lastPulledAt, refusals, syncNow } = useSyncState();
  // `isSyncing` would also disable the button during every background retry.
  const manualSync = useMutation({ mutationFn: syncNow });
  const idleState = refusals.length > 0 ? 'refused' : 'synced';
  const state = failure ?? (status === 'pending' || status === 'syncing' ? status : idleState);

  return (
    <>
      <SectionHeader title={t('sync.title')} />
      <Card>
        <Row accessible aria-live="polite" gap="ms" align="flex-start">
          <IconCircle {...STATE_STYLES[state]} />
          <Column gap="none" isFlexible>
            <Row canWrap gap="xs" justify="space-between">
              <Text variant="heading">{t(`sync.states.${state}.title`)}</Text>
              {pendingCount > 0 && (
                <Badge tone="info" label={t('sync.pending', { count: pendingCount })} />
              )}
            </Row>
            <Text variant="caption" color="muted">
              {t(`sync.states.${state}.message`)}
            </Text>
          </Column>
        </Row>
        <Divider />
        <Row justify="space-between">
          <Column accessible gap="none" isFlexible>
            <Text variant="caption" color="muted">
              {t('sync.lastSync')}
            </Text>
            <Text variant="captionStrong">
              {lastPulledAt === null ? t('sync.neverSynced') : formatInstant(lastPulledAt)}
            </Text>
          </Column>
          <Button
            variant="tinted"
            size="small"
            icon="sync"
            label={t('sync.syncNow')}
            isLoading={manualSync.isPending}
            onPress={manualSync.mutate}
          />
        </Row>
      </Card>
      {refusals.length > 0 && (
        <>
          <SectionHeader title={t('refusals.title', { count: refusals.length })} />
          <RefusalList />
        </>
      )}
    </>
  );
}
