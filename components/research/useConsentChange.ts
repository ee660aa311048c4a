import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { Consent, ConsentChange } from '@/domain/research/consent';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useUserSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

import { getConsentQuery, getResearchKey, sendConsentChange } from './researchApi';

const EXPLAINED_CODES = ['owner_required', 'consent_required', 'not_a_member'];

/** The cached consent changes only to what the server answers, so a refusal leaves it as it was. */
export function useConsentChange(
  profileId: string,
): UseMutationResult<Consent, Error, ConsentChange> {
  const { t } = useTranslation(['research', 'common']);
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
    onError: (error) => {
      const isExplained = EXPLAINED_CODES.some((code) => hasErrorCode(error, code));
      toast.showError(isExplained ? getErrorMessage(error) : t('common:offline.title'));
    },
    // Also after an error: a request that timed out may have been applied.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getResearchKey(profileId) }),
  });
}
