import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { LoadingState, OfflineBanner, OfflineState } from '@/components/ui';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useApi } from '@/hooks/useSession';

import { ConsentControls } from './ConsentControls';
import { ConsentTerms } from './ConsentTerms';
import { getConsentQuery } from './researchApi';

export function ResearchScreen(): ReactElement {
  const { t } = useTranslation('research');
  const { id: profileId, displayName } = useActiveProfile();
  const { data: consent, isError, refetch } = useQuery(getConsentQuery(useApi(), profileId));

  return (
    <SubScreen title={t('title')} profileName={displayName}>
      {consent && isError && <OfflineBanner message={t('offline')} onRetry={refetch} />}
      {consent && <ConsentControls key={profileId} consent={consent} />}
      {!consent && isError && <OfflineState message={t('offline')} onRetry={refetch} />}
      {!consent && !isError && <LoadingState label={t('loading')} />}
      <ConsentTerms />
    </SubScreen>
  );
}
