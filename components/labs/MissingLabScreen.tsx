import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/navigation';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

/** For a route whose record is still loading, or was deleted here or by another caregiver. */
export function MissingLabScreen({ subject }: { subject: 'series' | 'result' }): ReactElement {
  const { t } = useTranslation('labs');
  const isHistoryLoaded = useIsHistoryLoaded(['lab_result']);
  return (
    <MissingRecordScreen
      screenTitle={t(`${subject}.title`)}
      icon="flask-outline"
      title={t(`${subject}.missing`)}
      isLoading={!isHistoryLoaded}
    />
  );
}
