import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordMetadata } from '@/types/records';

import { useMemberName } from './useProfiles';

/** Returns a formatter that gives "changed by Sam", or null unless someone edited another's record. */
export function useLastChange(): (
  record: Pick<RecordMetadata, 'enteredBy' | 'lastChange'>,
) => string | null {
  const { t } = useTranslation('sync');
  const getMemberName = useMemberName();
  return useCallback(
    ({ enteredBy, lastChange }) => {
      if (!lastChange || lastChange.userId === enteredBy) return null;
      const editor = getMemberName(lastChange.userId);
      if (editor?.isCurrentUser) return t('changedByYou');
      return t('changedBy', { name: editor?.name ?? t('conflicts.someone') });
    },
    [t, getMemberName],
  );
}
