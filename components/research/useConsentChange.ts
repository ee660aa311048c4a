import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Consent, ConsentChange } from '@/domain/research/consent';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useUserSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

import { getConsentQuery, getResearchKey, sendConsentChange } from './researchApi';

/** The cached consent changes only to what the server answers, so a refusal leaves it as it was. */
export function useConsentChange(
  profileId: string,
): UseMutationResult<Consent, Error, ConsentChange> {
  const { t } = useTranslation('research');
  const session = useUserSession();
  const queryClient = useQueryClient();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    mutationFn: (change) => sendConsentChange(session.api, profileId, change),
    onSuccess: (consent, change) => {
      queryClient.setQueryData(getConsentQuery(session.api, profileId).queryKey, consent);
      const category = 'category' in change ? t(`categories.${change.category}.title`) : '';
      toast.showSuccess(t(`${change.kind}.done`, { category }));
      // `ResearchContributor` contributes after the sync.
      if (consent.status === 'active') void session.syncNow();
    },
    onError: (error) => toast.showError(getErrorMessage(error)),
    // Also after an error: a request that timed out may have been applied.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getResearchKey(profileId) }),
  });
}
