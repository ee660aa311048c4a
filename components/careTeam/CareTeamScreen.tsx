import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { Button, Card, SectionHeader, Text } from '@/components/ui';
import { getMemberName, isOwner } from '@/domain/careTeam/members';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { API_LIMITS } from '@/types/apiLimits';

import { InviteList } from './InviteList';
import { InviteSheet } from './InviteSheet';
import { LeaveButton } from './LeaveButton';
import { MemberRow } from './MemberRow';
import { TeamNotices } from './TeamNotices';
import { TransferControls } from './TransferControls';

const MAX_MEMBER_COUNT = API_LIMITS.maxMembersPerProfile;

/** Members come from the synced profile, so they show offline. Invites need the server. */
export function CareTeamScreen(): ReactElement {
  const { t } = useTranslation('careTeam');
  const profile = useActiveProfile();
  const { displayName, members } = profile;
  const { can } = usePermissions();
  const canManage = can('manage_team');
  const [isInviting, setIsInviting] = useState(false);

  function getDisabledReason(): string | null {
    const owner = members.find(isOwner);
    if (!canManage) return t('team.ownerOnly', { name: owner && getMemberName(owner) });
    return members.length >= MAX_MEMBER_COUNT ? t('team.full') : null;
  }

  const disabledReason = getDisabledReason();
  const footer = (
    <>
      {disabledReason !== null && (
        <Text variant="caption" weight="semibold" color="muted" align="center">
          {disabledReason}
        </Text>
      )}
      <Button
        icon="person-add-outline"
        label={t('invite.action')}
        isDisabled={disabledReason !== null}
        onPress={() => setIsInviting(true)}
      />
    </>
  );

  return (
    <SubScreen title={t('team.title')} profileName={displayName} footer={footer}>
      <TeamNotices />
      <SectionHeader
        title={t('team.members')}
        trailing={t('team.memberCount', {
          memberCount: members.length,
          maxCount: MAX_MEMBER_COUNT,
        })}
      />
      <Card isFlush>
        {members.map((member, index) => (
          <MemberRow key={member.userId} member={member} hasDivider={index > 0} />
        ))}
      </Card>
      {canManage && (
        <>
          <SectionHeader title={t('invites.title')} />
          <InviteList />
        </>
      )}
      {can('transfer_profile') && (
        <TransferControls profile={profile} label={t('transfer.action')} />
      )}
      {can('leave_team') && <LeaveButton />}
      <Text variant="caption" color="muted">
        {t('team.permissions', { name: displayName })}
      </Text>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </SubScreen>
  );
}
