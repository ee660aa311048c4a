import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { SyncDetail } from '@/components/syncStatus/SyncDetail';
import { Card, IconCircle, ListRow } from '@/components/ui';
import { isOwner } from '@/domain/careTeam/members';
import { useProfileActions } from '@/hooks/useProfileActions';
import { useActiveProfile, useProfiles } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import type { AccessibleProfile } from '@/types/sync';

import { ProfileList } from './ProfileList';

const ACTIONS = [
  { href: '/add-profile', labelKey: 'profiles.add', icon: 'add' },
  { href: '/join', labelKey: 'profiles.join', icon: 'ticket-outline' },
] as const;

export function ProfilesScreen(): ReactElement {
  const { t } = useTranslation('careTeam');
  const profiles = useProfiles();
  const activeProfileId = useActiveProfile().id;
  const { setActiveProfile } = useProfileActions();
  const toast = useToast();

  async function selectProfile({ id, displayName }: AccessibleProfile): Promise<void> {
    if (id !== activeProfileId) {
      if (!(await setActiveProfile(id))) return;
      toast.showSuccess(t('profiles.switched', { name: displayName }));
    }
    goBack();
  }

  return (
    <SubScreen title={t('profiles.title')}>
      <ProfileList
        title={t('profiles.owned')}
        profiles={profiles.filter(isOwner)}
        onSelect={selectProfile}
      />
      <ProfileList
        title={t('profiles.shared')}
        profiles={profiles.filter((profile) => !isOwner(profile))}
        onSelect={selectProfile}
      />
      <Card isFlush>
        {ACTIONS.map(({ href, labelKey, icon }, index) => (
          <ListRow
            key={href}
            title={t(labelKey)}
            leading={<IconCircle icon={icon} />}
            hasChevron
            hasDivider={index > 0}
            onPress={() => router.push(href)}
          />
        ))}
      </Card>
      <SyncDetail />
    </SubScreen>
  );
}
