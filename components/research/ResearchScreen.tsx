import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { FailureBanner, FailureState, LoadingState } from '@/components/ui';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRefetchAfterSync } from '@/hooks/useRefetchAfterSync';
import { useApi } from '@/hooks/useSession';

import { ConsentControls } from './ConsentControls';
import { ConsentTerms } from './ConsentTerms';
import { getConsentQuery } from './researchApi';

export function ResearchScreen(): ReactElement {
  const { t } = useTranslation('research');
  const { id: profileId, displayName } = useActiveProfile();
  const { data: consent, error, refetch } = useQuery(getConsentQuery(useApi(), profileId));
  useRefetchAfterSync(refetch);
  const failure = { error, offlineMessage: t('offline'), onRetry: refetch };

  return (
    <SubScreen title={t('title')} profileName={displayName}>
      {consent && error && <FailureBanner {...failure} />}
      {consent && <ConsentControls key={profileId} consent={consent} />}
      {!consent && error && <FailureState {...failure} />}
      {!consent && !error && <LoadingState label={t('loading')} />}
      <ConsentTerms />
    </SubScreen>
  );
}
