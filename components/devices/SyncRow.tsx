import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { ConnectionKind } from '@/domain/devices/connections';
import { getNextPullTime } from '@/domain/devices/pullSchedule';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { toLocalTime } from '@/utils/dates';

import { usePull } from './useDeviceSync';

interface SyncRowProps {
  kind: ConnectionKind;
  title: string;
  lastPulledAt: number;
}

export function SyncRow({ kind, title, lastPulledAt }: SyncRowProps): ReactElement {
  const { t } = useTranslation('devices');
  const { getTime } = useServices();
  const { formatInstant, formatTime } = useFormat();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate: pullIfDue, isPending } = usePull(kind);
  // `useNow` is the start of the minute, which can precede the last pull.
  const nextPullTime = getNextPullTime(lastPulledAt, Math.max(useNow(), lastPulledAt));

  function syncNow(): void {
    const dueTime = getNextPullTime(lastPulledAt, getTime());
    if (dueTime !== null) {
      toast.showInfo(t('notDue', { time: formatTime(toLocalTime(dueTime)) }));
      return;
    }
    pullIfDue(undefined, {
      onSuccess: (hasPulled) => hasPulled && toast.showSuccess(t('synced')),
      onError: (error) => toast.showError(getErrorMessage(error)),
    });
  }

  return (
    <Row canWrap>
      <Column accessible gap="none" style={styles.times}>
        <Text variant="captionStrong">{t('lastSync', { time: formatInstant(lastPulledAt) })}</Text>
        <Text variant="caption" color="muted">
          {nextPullTime === null
            ? t('syncDue')
            : t('nextSync', { time: formatTime(toLocalTime(nextPullTime)) })}
        </Text>
      </Column>
      <Button
        label={t('syncNow')}
        aria-label={t('syncNowLabel', { connection: title })}
        variant="tinted"
        size="small"
        isLoading={isPending}
        onPress={syncNow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  times: { flexGrow: 1, flexBasis: 140 },
});
