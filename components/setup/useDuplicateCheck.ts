import { useTranslation } from 'react-i18next';

import { checkDuplicate } from '@/domain/plausibility/rules';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import { isSamePerson, type Person } from '@/domain/profiles/profileForm';
import { useProfiles } from '@/hooks/useProfiles';

/** The function questions a person whom a profile other than `editedProfileId` already describes. */
export function useDuplicateCheck(editedProfileId?: string): (person: Person) => AnomalyCheck {
  const { t } = useTranslation('targets');
  const otherProfiles = useProfiles().filter(({ id }) => id !== editedProfileId);
  return (person) => {
    const duplicate = otherProfiles.find((profile) => isSamePerson(profile, person));
    return checkDuplicate(
      duplicate && t('setup.duplicateProfile', { name: duplicate.displayName }),
    );
  };
}
