import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Column,
  IconButton,
  ListRow,
  RequestDialog,
  Row,
  Text,
} from '@/components/ui';
import { getMemberName, isOwner } from '@/domain/careTeam/members';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useApi, useSession } from '@/hooks/useSession';
import { useSyncState } from '@/hooks/useSyncState';
import { useToast } from '@/hooks/useToast';
import type { Member } from '@/types/sync';

import { RoleBadges } from './RoleBadges';

interface MemberRowProps {
  member: Member;
  hasDivider: boolean;
}

export function MemberRow({ member, hasDivider }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['careTeam', 'common']);
  const api = useApi();
  const profile = useActiveProfile();
  const { can } = usePermissions();
  const isCurrentUser = useSession().user?.id === member.userId;
  const { syncNow } = useSyncState();
  const toast = useToast();
  const hasLargeText = useHasLargeText();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getMemberName(member);

  async function removeMember(): Promise<void> {
    const path = { profileId: profile.id, userId: member.userId };
    await api.DELETE('/profiles/{profileId}/members/{userId}', { params: { path } });
    toast.showSuccess(t('remove.done', { name }));
    await syncNow();
  }

  return (
    <>
      <ListRow
        title={isCurrentUser ? t('team.you', { name }) : name}
        subtitle={
          <Column gap="xs">
            {member.displayName !== null && (
              <Text
                variant="caption"
                color="muted"
                numberOfLines={hasLargeText ? undefined : 1}
                ellipsizeMode="middle"
              >
                {member.email}
              </Text>
            )}
            <Row canWrap gap="xs">
              <RoleBadges role={member.role} accessEndsAt={member.accessEndsAt} />
              {!member.isConfirmed && <Badge tone="warning" label={t('confirmation.badge')} />}
            </Row>
          </Column>
        }
        leading={<Avatar name={name} tone={isCurrentUser ? 'accent' : 'info'} />}
        action={
          !isOwner(member) &&
          !isCurrentUser && (
            <IconButton
              icon="remove-circle-outline"
              color="danger"
              label={t('remove.action', { name })}
              isDisabled={!can('manage_team')}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
        hasDivider={hasDivider}
      />
      {isConfirming && (
        <RequestDialog
          title={t('remove.title', { name })}
          message={t('remove.message', { profileName: profile.displayName })}
          confirmLabel={t('common:remove')}
          sendRequest={removeMember}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
