import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '@/api/client';
import { useRefetchAfterSync } from '@/hooks/useRefetchAfterSync';
import { useApi } from '@/hooks/useSession';
import type { Schemas } from '@/types/records';

export type Invite = Schemas['Invite'];

const EMAIL_STATUS_POLL_MS = 3000;

function getQueryKey(profileId: string): string[] {
  return ['invites', profileId];
}

export function useInvites(profileId: string): UseQueryResult<Invite[]> {
  const api = useApi();
  const query = useQuery({
    queryKey: getQueryKey(profileId),
    queryFn: ({ signal }) =>
      getData(
        api.GET('/profiles/{profileId}/invites', { params: { path: { profileId } }, signal }),
      ),
    refetchInterval: ({ state }) =>
      state.data?.some(({ emailStatus }) => emailStatus === 'queued')
        ? EMAIL_STATUS_POLL_MS
        : false,
  });

  useRefetchAfterSync(query.refetch);
  return query;
}

/** Each action rejects with `ApiError`. */
interface InviteActions {
  createInvite(request: Schemas['InviteRequest']): Promise<void>;
  resendInvite(inviteId: string): Promise<void>;
  revokeInvite(inviteId: string): Promise<void>;
}

export function useInviteActions(profileId: string): InviteActions {
  const api = useApi();
  const queryClient = useQueryClient();

  /** Refetches after a refusal too, which usually means that the list is stale. */
  async function refetchAfter(request: Promise<unknown>): Promise<void> {
    await request.finally(() =>
      queryClient.invalidateQueries({ queryKey: getQueryKey(profileId) }),
    );
  }

  return {
    createInvite: (body) =>
      refetchAfter(
        api.POST('/profiles/{profileId}/invites', {
          params: { path: { profileId } },
          body,
        }),
      ),
    resendInvite: (inviteId) =>
      refetchAfter(
        api.POST('/profiles/{profileId}/invites/{inviteId}/resend', {
          params: { path: { profileId, inviteId } },
        }),
      ),
    revokeInvite: (inviteId) =>
      refetchAfter(
        api.DELETE('/profiles/{profileId}/invites/{inviteId}', {
          params: { path: { profileId, inviteId } },
        }),
      ),
  };
}
