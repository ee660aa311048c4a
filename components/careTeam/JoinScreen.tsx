import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { SignInScreen } from '@/components/signIn/SignInScreen';
import { useSession } from '@/hooks/useSession';
import type { Schemas } from '@/types/records';

import { JoinedProfileLoading } from './JoinedProfileLoading';
import { JoinForm } from './JoinForm';

/** A signed-out user signs in on this route, so an invite link's code stays in its parameters. */
export function JoinScreen(): ReactElement {
  const { t } = useTranslation('careTeam');
  const { status } = useSession();
  const code = String(useLocalSearchParams().code ?? '');
  const [invite, setInvite] = useState<Schemas['AcceptedInvite'] | null>(null);
  const closeScreen = status === 'ready' ? goBack : () => router.dismissTo('/setup');

  if (status === 'signed_out' || status === 'loading_profiles') {
    return <SignInScreen notice={t('join.signIn')} />;
  }
  if (invite) return <JoinedProfileLoading invite={invite} onBack={closeScreen} />;
  return <JoinForm key={code} initialCode={code} onAccepted={setInvite} onBack={closeScreen} />;
}
