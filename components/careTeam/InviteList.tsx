import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, FailureBanner, LoadingState } from '@/components/ui';
import { useActiveProfile } from '@/hooks/useProfiles';

import { InviteCard } from './InviteCard';
import { useInvites } from './useInvites';

/** Only for the profile's owner. Invites that were loaded stay on screen when a refetch fails. */
export function InviteList(): ReactElement {
  const { t } = useTranslation('careTeam');
  const profile = useActiveProfile();
  const { data: invites, error, refetch } = useInvites(profile.id);

  if (invites === undefined) {
    if (error === null) return <LoadingState label={t('invites.loading')} />;
    return <FailureBanner error={error} offlineMessage={t('invites.offline')} onRetry={refetch} />;
  }
  if (invites.length === 0) {
    return (
      <Card isFlush>
        <EmptyState
          icon="people-outline"
          title={t('invites.emptyTitle')}
          message={t('invites.emptyMessage', { name: profile.displayName })}
        />
      </Card>
    );
  }
  return (
    <>
      {[...invites].reverse().map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
    </>
  );
}
