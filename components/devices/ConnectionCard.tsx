import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmDialog, Divider, IconCircle, SwitchRow } from '@/components/ui';
import type { ConnectionKind } from '@/domain/devices/connections';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { Tracker } from '@/types/deviceSource';

import { DeleteSamplesButton } from './DeleteSamplesButton';
import { LatestValues } from './LatestValues';
import { ProblemBanner } from './ProblemBanner';
import { SyncRow } from './SyncRow';
import { TrackerSheet } from './TrackerSheet';
import { useConnection } from './useConnection';
import { useStoreName } from './useStoreName';

const ICONS = { health_store: 'heart-outline', tracker: 'watch-outline' } as const;

export function ConnectionCard({ kind }: { kind: ConnectionKind }): ReactElement {
  const { t } = useTranslation('devices');
  const { displayName: name } = useActiveProfile();
  const store = useStoreName();
  const { connection, problem, otherProfileName, isConnecting, ...actions } = useConnection(kind);
  const [isConfirming, setIsConfirming] = useState(false);
  const [trackers, setTrackers] = useState<Tracker[]>([]);
  const title = t(`${kind}.title`, { store });
  const confirmation = [
    t(`confirm.${kind}`, { name, store }),
    ...(otherProfileName ? [t('confirm.move', { name: otherProfileName })] : []),
  ].join(' ');

  function getDescription(): string {
    if (isConnecting) return t('connecting');
    if (connection?.tracker) return t('connectedTracker', { tracker: connection.tracker.name });
    if (connection) return t('connected');
    if (otherProfileName) return t('otherProfile', { name: otherProfileName });
    return t(`${kind}.description`, { store });
  }

  function handleToggle(isOn: boolean): void {
    if (!isOn) actions.disconnect();
    else if (kind === 'tracker') actions.findTrackers(setTrackers);
    else setIsConfirming(true);
  }

  return (
    <Card>
      <SwitchRow
        label={title}
        description={getDescription()}
        leading={<IconCircle icon={ICONS[kind]} />}
        value={connection !== null}
        isDisabled={isConnecting}
        onChange={handleToggle}
      />
      {problem && !isConnecting && <ProblemBanner problem={problem} />}
      {connection ? (
        <>
          <Divider />
          <LatestValues source={kind} />
          <Divider />
          <SyncRow kind={kind} title={title} lastPulledAt={connection.lastPulledAt} />
        </>
      ) : (
        <DeleteSamplesButton source={kind} title={title} />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('confirm.title', { name })}
        message={confirmation}
        confirmLabel={t('confirm.connect')}
        onConfirm={() => {
          setIsConfirming(false);
          actions.connect(null);
        }}
        onCancel={() => setIsConfirming(false)}
      />
      {trackers.length > 0 && (
        <TrackerSheet
          message={confirmation}
          trackers={trackers}
          onSelect={(tracker) => {
            setTrackers([]);
            actions.connect(tracker);
          }}
          onClose={() => setTrackers([])}
        />
      )}
    </Card>
  );
}
