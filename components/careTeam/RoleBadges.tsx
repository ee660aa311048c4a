import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { getLastAccessDate, getRoleLabelKey, isOwner } from '@/domain/careTeam/members';
import { useFormat } from '@/hooks/useFormat';
import type { Member } from '@/types/sync';

/** The role of a member or an invite, and its last day. */
export function RoleBadges({
  role,
  accessEndsAt,
}: Pick<Member, 'role' | 'accessEndsAt'>): ReactElement {
  const { t } = useTranslation(['careTeam']);
  const { formatDate } = useFormat();
  return (
    <>
      <Badge label={t(getRoleLabelKey(role))} tone={isOwner({ role }) ? 'accent' : 'neutral'} />
      {accessEndsAt !== null && (
        <Badge
          tone="info"
          icon="calendar-outline"
          label={t('team.until', { date: formatDate(getLastAccessDate(accessEndsAt)) })}
        />
      )}
    </>
  );
}
