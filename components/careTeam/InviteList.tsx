import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, OFFLINE_CODE } from '@/api/errors';
import { Banner, Card, EmptyState, LoadingState, OfflineBanner } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useActiveProfile } from '@/hooks/useProfiles';

import { InviteCard } from './InviteCard';
import { useInvites } from './useInvites';

/** Only for the profile's owner. Invites that were loaded stay on screen when a refetch fails. */
export function InviteList(): ReactElement {
  const { t } = useTranslation(['careTeam', 'common']);
  const profile = useActiveProfile();
  const { data: invites, error, refetch } = useInvites(profile.id);
  const getErrorMessage = useErrorMessage();

  if (invites === undefined) {
    if (error === null) return <LoadingState label={t('invites.loading')} />;
    return hasErrorCode(error, OFFLINE_CODE) ? (
      <OfflineBanner message={t('invites.offline')} onRetry={refetch} />
    ) : (
      <Banner
        tone="warning"
        title={t('common:failure.title')}
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: () => refetch() }}
      />
    );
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
