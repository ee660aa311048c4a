import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Sheet, Text } from '@/components/ui';
import { useActiveProfile } from '@/hooks/useProfiles';

import { DoseRecordRow } from './DoseRecordRow';
import type { SlotView } from './slotView';
import { useMedicationFormat } from './useMedicationFormat';

interface RecordedSlotSheetProps {
  view: SlotView;
  /** Records a second one, or gives a skipped one after all. */
  onTake(): unknown;
  onClose(): void;
}

export function RecordedSlotSheet({ view, onTake, onClose }: RecordedSlotSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatMoment } = useMedicationFormat();
  const { displayName: name } = useActiveProfile();
  const { slot, entity, records } = view;

  return (
    <Sheet
      title={view.name}
      subtitle={t('dose.scheduledFor', { name, moment: formatMoment(slot) })}
      footer={
        view.canRecord && (
          <Button
            label={t(slot.state === 'taken' ? `double.${entity}.recordAnother` : 'dose.markTaken')}
            variant="secondary"
            onPress={onTake}
          />
        )
      }
      onClose={onClose}
    >
      {view.isFlagged && (
        <Banner
          tone="danger"
          title={t(`double.${entity}.title`)}
          message={t(`double.${entity}.message`)}
        />
      )}
      <Card isFlush>
        {records.map((record, index) => (
          <DoseRecordRow key={record.record.id} view={record} hasDivider={index > 0} />
        ))}
      </Card>
      {records.some((record) => record.open) && (
        <Text variant="caption" color="muted">
          {t('dose.correctionHint')}
        </Text>
      )}
    </Sheet>
  );
}
