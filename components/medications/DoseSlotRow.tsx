import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { getMinutesSince } from '@/domain/medications/occurrences';
import type { DoseSlot } from '@/domain/medications/types';
import { useDurationFormat } from '@/hooks/useDurationFormat';
import { useFormat } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/dates';

import { ChecklistRow } from './ChecklistRow';
import { DoseStatusIcon } from './DoseStatusIcon';
import type { DoseActions } from './useDoseActions';
import { useMedicationFormat } from './useMedicationFormat';

interface DoseSlotRowProps {
  slot: DoseSlot;
  /** Marks a possible double dose. */
  isFlagged: boolean;
  /** The checklist's date. */
  date: LocalDate;
  now: number;
  actions: DoseActions;
}

export function DoseSlotRow({
  slot,
  isFlagged,
  date,
  now,
  actions,
}: DoseSlotRowProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate, formatTime } = useFormat();
  const { formatDose, formatAuthor } = useMedicationFormat();
  const formatDuration = useDurationFormat();
  const { medication, prescription, state, takenDoses } = slot;
  const isCarriedOver = slot.date !== date;
  const rowProps = {
    time: slot.time,
    dayLabel: isCarriedOver ? t('checklist.lastNight') : undefined,
    name: medication.name,
    onPress: () => actions.openSlot(slot),
  };

  const record = takenDoses[0] ?? slot.skippedDose;
  if (record) {
    const day = record.localDate === date ? '' : `${formatDate(record.localDate, 'weekday')} `;
    const details = t(record.status === 'taken' ? 'checklist.taken' : 'checklist.doseAndAuthor', {
      dose: formatDose(record.amount, record.unit),
      author: formatAuthor(record),
      time: day + formatTime(record.localTime),
    });
    return (
      <ChecklistRow
        {...rowProps}
        details={
          takenDoses.length > 1 ? t('doubleDose.count', { count: takenDoses.length }) : details
        }
        alert={isFlagged ? { text: t('doubleDose.title'), tone: 'danger' } : undefined}
        statusIcon={<DoseStatusIcon status={record.status} isFlagged={isFlagged} />}
      />
    );
  }

  const dose = formatDose(prescription.dose, prescription.unit);
  const time = [rowProps.dayLabel, formatTime(slot.time)].filter(Boolean).join(' ');
  if (state === 'missed') {
    return (
      <ChecklistRow
        {...rowProps}
        details={t('checklist.missed', { dose })}
        action={
          <Button
            label={t('checklist.record')}
            aria-label={t('checklist.recordLabel', { name: medication.name, time })}
            variant="secondary"
            size="small"
            onPress={rowProps.onPress}
          />
        }
      />
    );
  }

  const alert =
    state === 'overdue'
      ? ({
          text: t('checklist.overdue', { duration: formatDuration(getMinutesSince(slot, now)) }),
          tone: 'warning',
        } as const)
      : ({ text: t('checklist.due'), tone: 'accent' } as const);
  return (
    <ChecklistRow
      {...rowProps}
      details={dose}
      alert={state === 'upcoming' ? undefined : alert}
      action={
        <Button
          label={t('checklist.take')}
          aria-label={t('checklist.takeLabel', { name: medication.name, time })}
          variant={state === 'upcoming' ? 'tinted' : 'primary'}
          size="small"
          onPress={() => actions.takeSlot(slot)}
        />
      }
    />
  );
}
