import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Sheet, Text } from '@/components/ui';
import type { DoseSlot } from '@/domain/medications/types';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { MedDose } from '@/types/records';

import { DoseRecordRow } from './DoseRecordRow';
import { useMedicationFormat } from './useMedicationFormat';

interface RecordedSlotSheetProps {
  slot: DoseSlot;
  /** Marks a possible double dose. */
  isFlagged: boolean;
  onSelectDose(dose: MedDose): void;
  /** Records a second dose, or gives a skipped one after all. */
  onTake(): void;
  onClose(): void;
}

export function RecordedSlotSheet({
  slot,
  isFlagged,
  onSelectDose,
  onTake,
  onClose,
}: RecordedSlotSheetProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatMoment } = useMedicationFormat();
  const { displayName: name } = useActiveProfile();
  const doses = slot.takenDoses.concat(slot.skippedDose ?? []);

  return (
    <Sheet
      title={slot.medication.name}
      subtitle={t('dose.scheduledFor', { name, moment: formatMoment(slot) })}
      footer={
        <Button
          label={t(slot.state === 'taken' ? 'dose.recordAnother' : 'dose.markTaken')}
          variant="secondary"
          onPress={onTake}
        />
      }
      onClose={onClose}
    >
      {isFlagged && (
        <Banner tone="danger" title={t('doubleDose.title')} message={t('doubleDose.message')} />
      )}
      <Card isFlush>
        {doses.map((dose, index) => (
          <DoseRecordRow
            key={dose.id}
            dose={dose}
            isFlagged={isFlagged && dose.status === 'taken'}
            hasDivider={index > 0}
            onPress={() => onSelectDose(dose)}
          />
        ))}
      </Card>
      <Text variant="caption" color="muted">
        {t('dose.correctionHint')}
      </Text>
    </Sheet>
  );
}
