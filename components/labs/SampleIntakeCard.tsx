import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { LabResult } from '@/types/records';

import { openLabResult } from './labRoutes';
import { useSampleIntake } from './useSampleIntake';
import { useSampleIntakeText } from './useSampleIntakeText';

export function SampleIntakeCard({ result }: { result: LabResult }): ReactElement {
  const { t } = useTranslation('labs');
  const summaryText = useSampleIntakeText(useSampleIntake(result));
  const isNarrow = useIsNarrowWindow();
  return (
    <Card isFlush contentStyle={{ paddingVertical: SPACING.xs }}>
      <ListRow
        isTransparent
        hasChevron
        leading={!isNarrow && <IconCircle icon="restaurant-outline" tone="info" size={40} />}
        title={t('intake.title')}
        subtitle={summaryText}
        onPress={() => openLabResult(result.id)}
      />
    </Card>
  );
}
