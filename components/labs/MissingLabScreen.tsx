import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { EmptyState, LoadingState } from '@/components/ui';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

/** For a route whose record is still loading, or was deleted here or by another caregiver. */
export function MissingLabScreen({ subject }: { subject: 'series' | 'result' }): ReactElement {
  const { t } = useTranslation('labs');
  const isHistoryLoaded = useIsHistoryLoaded();
  return (
    <SubScreen title={t(`${subject}.title`)}>
      {isHistoryLoaded ? (
        <EmptyState
          icon="flask-outline"
          tone="neutral"
          title={t(`${subject}.missing`)}
          action={{ label: t('goBack'), variant: 'tinted', onPress: goBack }}
        />
      ) : (
        <LoadingState />
      )}
    </SubScreen>
  );
}
