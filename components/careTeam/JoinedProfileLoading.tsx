import { router, useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { SyncFailureState } from '@/components/signIn/SyncFailureState';
import { EmptyState, LoadingState } from '@/components/ui';
import { useProfileActions } from '@/hooks/useProfileActions';
import { useProfiles } from '@/hooks/useProfiles';
import { useSyncState } from '@/hooks/useSyncState';
import { useToast } from '@/hooks/useToast';
import type { Schemas } from '@/types/records';

const ROUTES_WITHOUT_ENTRY_FORMS = ['(tabs)', 'profiles', 'join'];

interface JoinedProfileLoadingProps {
  invite: Schemas['AcceptedInvite'];
  onBack(): void;
}

/** Opens a joined profile once its plan and its recent days have arrived. */
export function JoinedProfileLoading({ invite, onBack }: JoinedProfileLoadingProps): ReactElement {
  const { t } = useTranslation('careTeam');
  const navigation = useNavigation();
  const { failure, syncNow } = useSyncState();
  const { setActiveProfile } = useProfileActions();
  const toast = useToast();
  const isDownloaded = useProfiles().some(({ id }) => id === invite.profileId);
  const name = invite.displayName;

  const openProfile = useEffectEvent(async (): Promise<void> => {
    toast.showSuccess(t('join.joined', { name }));
    // A link can open this screen over a form, which would then save to the joined profile.
    const isOverForm = navigation
      .getState()
      ?.routes.some((route) => !ROUTES_WITHOUT_ENTRY_FORMS.includes(route.name));
    if (isOverForm) return goBack();
    await setActiveProfile(invite.profileId);
    router.dismissTo('/');
  });

  useEffect(() => void syncNow(), [syncNow]);
  useEffect(() => {
    if (isDownloaded) void openProfile();
  }, [isDownloaded]);

  return (
    <SubScreen title={t('join.title')} onBack={onBack}>
      {failure ? (
        <SyncFailureState offlineMessage={t('join.downloadFailed', { name })} />
      ) : (
        <EmptyState icon="checkmark" title={t('join.accepted')}>
          <LoadingState label={t('join.downloading', { name })} />
        </EmptyState>
      )}
    </SubScreen>
  );
}
