import { useTranslation } from 'react-i18next';

import { useLastChange } from '@/hooks/useLastChange';
import { useMemberName } from '@/hooks/useProfiles';
import type { RecordMetadata } from '@/types/records';
import { joinDetails } from '@/utils/text';

/** Returns a formatter that gives "by Dad", or null for a profile without a care team. */
export function useAuthorFormat(): (record: RecordMetadata) => string | null {
  const { t } = useTranslation('wellbeing');
  const getMemberName = useMemberName();
  const formatLastChange = useLastChange();
  return (record) => {
    const author = getMemberName(record.enteredBy);
    const key = author?.isCurrentUser ? 'day.authorSelf' : 'day.author';
    return joinDetails([author && t(key, { name: author.name }), formatLastChange(record)]) || null;
  };
}
