import { useTranslation } from 'react-i18next';

import { useMemberName } from '@/hooks/useProfiles';
import type { RecordMetadata } from '@/types/records';

/** Returns a formatter that gives "by Dad", or null for a profile without a care team. */
export function useAuthorFormat(): (record: RecordMetadata) => string | null {
  const { t } = useTranslation('wellbeing');
  const getMemberName = useMemberName();
  return ({ enteredBy }) => {
    const author = getMemberName(enteredBy);
    if (!author) return null;
    return author.isCurrentUser ? t('day.authorSelf') : t('day.author', { name: author.name });
  };
}
