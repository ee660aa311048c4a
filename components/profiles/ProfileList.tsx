import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Icon, ListRow, SectionHeader } from '@/components/ui';
import { getRoleLabelKey } from '@/domain/careTeam/members';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { AccessibleProfile } from '@/types/sync';
import { joinDetails } from '@/utils/text';

interface ProfileListProps {
  title: string;
  profiles: readonly AccessibleProfile[];
  onSelect(profile: AccessibleProfile): unknown;
}

export function ProfileList({ title, profiles, onSelect }: ProfileListProps): ReactElement | null {
  const { t } = useTranslation(['careTeam']);
  const activeProfileId = useActiveProfile().id;
  if (profiles.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <Card isFlush>
        {profiles.map((profile, index) => {
          const { id, displayName: name, disorder, members } = profile;
          const isActive = id === activeProfileId;
          const role = t(getRoleLabelKey(profile.role));
          const labelKey = isActive ? 'profiles.activeLabel' : 'profiles.label';
          const memberCount = t('profiles.memberCount', { count: members.length });
          return (
            <ListRow
              key={id}
              aria-label={t(labelKey, { name, role, disorder })}
              title={name}
              titleVariant="heading"
              subtitle={joinDetails([disorder, role, memberCount])}
              leading={<Avatar name={name} tone={isActive ? 'accent' : 'neutral'} />}
              trailing={isActive && <Icon name="checkmark-circle" size={26} color="accent" />}
              hasDivider={index > 0}
              onPress={() => onSelect(profile)}
            />
          );
        })}
      </Card>
    </>
  );
}
