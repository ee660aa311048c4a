import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';
import { hasPermission } from '@/domain/careTeam/permissions';
import { useProfiles } from '@/hooks/useProfiles';
import { useApi, useSession } from '@/hooks/useSession';
import { useSyncState } from '@/hooks/useSyncState';
import { MILLISECONDS_PER_MINUTE } from '@/utils/dates';

import { contributeEntries, getConsentQuery, getResearchKey } from './researchApi';

/** Merges a burst of syncs into one contribution. */
export const CONTRIBUTION_DELAY_MS = 1000;
/** Spares most syncs a request. The server checks consent again before it stores anything. */
const CONSENT_STALE_TIME_MS = 5 * MILLISECONDS_PER_MINUTE;

function ProfileContributor({ profileId }: { profileId: string }): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isSyncing, failure, lastPulledAt } = useSyncState();
  const isSynced = !isSyncing && failure === null;

  function invalidateResearch(): void {
    void queryClient.invalidateQueries({ queryKey: getResearchKey(profileId) });
  }

  // The server keeps the position, so the next sync makes up for a failed contribution.
  const { mutate: contribute } = useMutation({
    scope: { id: `contribution/${profileId}` },
    mutationFn: async () => {
      const { status } = await queryClient.fetchQuery({
        ...getConsentQuery(api, profileId),
        staleTime: CONSENT_STALE_TIME_MS,
      });
      return status === 'active' ? contributeEntries(api, profileId) : 0;
    },
    onSuccess: (addedCount) => {
      if (addedCount > 0) invalidateResearch();
    },
    onError: (error) => {
      if (hasErrorCode(error, 'consent_required')) invalidateResearch();
    },
  });

  useEffect(() => {
    if (!isSynced) return undefined;
    const timer = setTimeout(() => contribute(), CONTRIBUTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSynced, lastPulledAt, contribute]);

  return null;
}

/** After each sync, contributes the owned profiles whose consent is active. It renders no view. */
export function ResearchContributor(): ReactElement[] | null {
  const profiles = useProfiles();
  if (useSession().status !== 'ready') return null;
  return profiles
    .filter((profile) => hasPermission(profile, 'manage_research'))
    .map(({ id }) => <ProfileContributor key={id} profileId={id} />);
}
