import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { getMemberName } from '@/domain/careTeam/members';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useApi } from '@/hooks/useSession';
import type { Member } from '@/types/sync';

import { useTeamRequest } from './useTeamRequest';

/** Asks the owner about a restored membership that their phone could not confirm by itself. */
export function ConfirmationBanner({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('careTeam');
  const api = useApi();
  const path = { profileId: useActiveProfile().id };
  const name = getMemberName(member);
  const { mutate: confirmMember } = useTeamRequest(
    () =>
      api.POST('/profiles/{profileId}/members/confirm', {
        params: { path },
        body: { members: [{ userId: member.userId, role: member.role }] },
      }),
    t('confirmation.done', { name }),
  );

  return (
    <Banner
      tone="warning"
      title={t('confirmation.title', { name })}
      message={t('confirmation.message')}
      action={{ label: t('confirmation.action', { name }), onPress: () => confirmMember() }}
    />
  );
}
