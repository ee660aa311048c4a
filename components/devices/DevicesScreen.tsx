import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { Button, NoteList, OfflineBanner } from '@/components/ui';
import { CONNECTION_KINDS } from '@/domain/devices/connections';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { useSyncState } from '@/hooks/useSyncState';

import { ConnectionCard } from './ConnectionCard';
import { DevicesIntro } from './DevicesIntro';
import { useStoreName } from './useStoreName';

const NOTES = [
  { name: 'daily', icon: 'calendar-outline' },
  { name: 'profile', icon: 'person-outline' },
  { name: 'sources', icon: 'git-compare-outline' },
] as const;

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('devices');
  const { displayName } = useActiveProfile();
  const { status, syncNow } = useSyncState();
  const hasSamples = useRecords('device_sample').length > 0;
  const store = useStoreName();
  const notes = NOTES.map(({ name, icon }) => ({
    icon,
    title: t(`notes.${name}.title`),
    text: t(`notes.${name}.text`, { store }),
  }));

  return (
    <SubScreen title={t('title')} profileName={displayName}>
      {status === 'offline' && <OfflineBanner message={t('offline')} onRetry={syncNow} />}
      {!hasSamples && <DevicesIntro />}
      {CONNECTION_KINDS.map((kind) => (
        <ConnectionCard key={kind} kind={kind} />
      ))}
      {hasSamples && (
        <Button
          label={t('openTrends')}
          variant="tinted"
          icon="stats-chart-outline"
          onPress={() => router.dismissTo('/trends')}
        />
      )}
      <NoteList title={t('notesTitle')} notes={notes} />
    </SubScreen>
  );
}
