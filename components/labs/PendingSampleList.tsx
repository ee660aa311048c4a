import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddChip, Card, IconTile, ListRow } from '@/components/ui';
import { compareSamples } from '@/domain/labs/labSeries';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useRecords } from '@/hooks/useRecords';
import type { PendingSample } from '@/types/records';
import { joinDetails } from '@/utils/text';

import { openLabForm } from './labRoutes';
import { PendingSampleSheet } from './PendingSampleSheet';

/** The sent samples that await their results, oldest first. */
export function PendingSampleList(): ReactElement {
  const { t } = useTranslation('labs');
  const { formatTime } = useFormat();
  const formatDate = useDateFormat();
  const isNarrow = useIsNarrowWindow();
  const samples = [...useRecords('pending_sample')].sort(compareSamples);
  const [editedSample, setEditedSample] = useState<PendingSample>();

  function renderRow(sample: PendingSample, index: number): ReactElement {
    const { id, collectedAt, collectedTime } = sample;
    const date = formatDate(collectedAt);
    return (
      <ListRow
        key={id}
        hasDivider={index > 0}
        leading={!isNarrow && <IconTile icon={Hourglass} hue="orange" />}
        title={t('pending.waiting')}
        subtitle={joinDetails([date, collectedTime && formatTime(collectedTime)])}
        onPress={() => setEditedSample(sample)}
        action={
          <AddChip
            label={t('form.value')}
            aria-label={t('pending.enterNamed', { date })}
            onPress={() => openLabForm({ sampleId: id })}
          />
        }
      />
    );
  }

  return (
    <>
      {samples.length > 0 && <Card isFlush>{samples.map(renderRow)}</Card>}
      {editedSample && (
        <PendingSampleSheet sample={editedSample} onClose={() => setEditedSample(undefined)} />
      )}
    </>
  );
}
