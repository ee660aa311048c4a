import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCard } from '@/components/today/DayCard';
import { CheckCircle, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { AsNeededItem } from '@/domain/medications/checklist';
import { createDoseData } from '@/domain/medications/doseRecords';
import type { DoseData } from '@/domain/medications/types';
import { usePermissions } from '@/hooks/usePermissions';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import { toWallClockDate } from '@/utils/dates';

import type { DoseActions } from './useDoseActions';
import { useMedicationFormat } from './useMedicationFormat';

interface AsNeededCardProps {
  items: readonly AsNeededItem[];
  date: LocalDate;
  actions: DoseActions;
  /** The day's doses. They go last, so that a new row moves no button under a second tap. */
  children: ReactNode;
}

export function AsNeededCard({ items, date, actions, children }: AsNeededCardProps): ReactElement {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { formatDose, formatMoment } = useMedicationFormat();
  const canRecord = usePermissions().canWrite('med_dose');
  const isToday = date === useToday();

  function createDraft({ history, prescription }: AsNeededItem): DoseData {
    const source = { medication: history.medication, prescription, occurrence: null };
    return createDoseData(source, 'taken', isToday ? getTime() : toWallClockDate(date).getTime());
  }

  function formatDetails({ prescription, lastDose }: AsNeededItem): string {
    const dose = formatDose(prescription.dose, prescription.unit);
    if (lastDose === null) return dose;
    const moment = formatMoment({ date: lastDose.localDate, time: lastDose.localTime });
    return t('checklist.lastTaken', { dose, moment });
  }

  return (
    <DayCard title={t('checklist.asNeeded')}>
      {items.map((item) => {
        const { id, name } = item.history.medication;
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={formatDetails(item)}
            hasDivider
            onPress={canRecord ? () => actions.openDraft(createDraft(item)) : undefined}
            action={
              <CheckCircle
                label={t(isToday ? 'checklist.takeLabel' : 'checklist.recordLabel', {
                  name,
                  time: t('schedule.asNeeded'),
                })}
                isDisabled={!canRecord}
                onPress={() => (isToday ? actions.saveDose : actions.openDraft)(createDraft(item))}
              />
            }
          />
        );
      })}
      {children}
    </DayCard>
  );
}
