import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, SectionHeader } from '@/components/ui';
import { isPossibleDoubleDose } from '@/domain/medications/doubleDoses';
import { findHistory } from '@/domain/medications/histories';
import { compareOccurrences, getOccurrenceKey } from '@/domain/medications/occurrences';
import type { Occurrence } from '@/domain/medications/types';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import type { MedDose } from '@/types/records';

import { AsNeededCard } from './AsNeededCard';
import { ChecklistRow } from './ChecklistRow';
import { DoseStatusIcon } from './DoseStatusIcon';
import { DoseSlotRow } from './DoseSlotRow';
import { useChecklist } from './useChecklist';
import { useDoseActions } from './useDoseActions';
import { useMedicationFormat } from './useMedicationFormat';

interface DoseChecklistProps {
  date: LocalDate;
  now: number;
  /** A tapped reminder's occurrence. When a single dose is scheduled for it, that dose opens. */
  initialOccurrence?: Occurrence;
}

export function DoseChecklist({ date, now, initialOccurrence }: DoseChecklistProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDose, formatAuthor } = useMedicationFormat();
  const isToday = date === useToday();
  const { histories, slots, extraDoses, asNeededItems, scheduledCount, takenCount } = useChecklist(
    date,
    now,
  );
  const initialSlots = slots.filter(
    (slot) => initialOccurrence && compareOccurrences(slot, initialOccurrence) === 0,
  );
  const actions = useDoseActions(
    histories,
    now,
    initialSlots.length === 1 ? initialSlots[0] : undefined,
  );
  const isAsNeeded = (dose: MedDose): boolean =>
    asNeededItems.some(({ history }) => history.medication.id === dose.medicationId);

  function isDoseFlagged(dose: MedDose): boolean {
    const history = findHistory(histories, dose.medicationId);
    return history !== undefined && isPossibleDoubleDose(history, dose, now);
  }

  function renderExtraDose(dose: MedDose): ReactElement {
    const history = findHistory(histories, dose.medicationId);
    const isFlagged = isDoseFlagged(dose);
    return (
      <ChecklistRow
        key={dose.id}
        time={dose.localTime}
        name={history?.medication.name ?? dose.medicationName}
        details={t(isAsNeeded(dose) ? 'checklist.doseAndAuthor' : 'checklist.extra', {
          dose: formatDose(dose.amount, dose.unit),
          author: formatAuthor(dose),
        })}
        alert={isFlagged ? { text: t('doubleDose.title'), tone: 'danger' } : undefined}
        statusIcon={<DoseStatusIcon status={dose.status} isFlagged={isFlagged} />}
        onPress={() => actions.openRecord(dose)}
      />
    );
  }

  const rows = [
    ...slots.map((slot) => ({
      moment: slot,
      element: (
        <DoseSlotRow
          key={`${slot.medication.id}/${getOccurrenceKey(slot)}`}
          slot={slot}
          isFlagged={slot.takenDoses.some(isDoseFlagged)}
          date={date}
          now={now}
          actions={actions}
        />
      ),
    })),
    ...extraDoses
      .filter((dose) => !isAsNeeded(dose))
      .map((dose) => ({
        moment: { date: dose.localDate, time: dose.localTime },
        element: renderExtraDose(dose),
      })),
  ].sort((a, b) => compareOccurrences(a.moment, b.moment));

  return (
    <>
      {(rows.length > 0 || asNeededItems.length === 0) && (
        <Card isFlush>
          <SectionHeader
            title={t(isToday ? 'checklist.todayTitle' : 'checklist.title')}
            trailing={scheduledCount > 0 && t('checklist.progress', { takenCount, scheduledCount })}
            placement="list"
          />
          {rows.map((row) => row.element)}
          {rows.length === 0 && (
            <ListRow
              title={t(isToday ? 'checklist.noneToday' : 'checklist.none')}
              titleVariant="body"
              titleColor="muted"
              leading={<Icon name="calendar-clear-outline" />}
              hasDivider
            />
          )}
        </Card>
      )}
      {asNeededItems.length > 0 && (
        <AsNeededCard items={asNeededItems} date={date} actions={actions}>
          {extraDoses.filter(isAsNeeded).map(renderExtraDose)}
        </AsNeededCard>
      )}
      {actions.overlays}
    </>
  );
}
