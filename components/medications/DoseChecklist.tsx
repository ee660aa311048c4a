import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCard } from '@/components/today/DayCard';
import { Icon, ListRow } from '@/components/ui';
import { findOnlySlotAt } from '@/domain/medications/doseSlots';
import { compareOccurrences } from '@/domain/medications/occurrences';
import type { Occurrence } from '@/domain/medications/types';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import type { MedDose } from '@/types/records';

import { AsNeededCard } from './AsNeededCard';
import { ExtraDoseRow } from './ExtraDoseRow';
import { SlotRow } from './SlotRow';
import { useChecklist } from './useChecklist';
import { useDoseActions } from './useDoseActions';

interface DoseChecklistProps {
  date: LocalDate;
  now: number;
  /** A tapped reminder's occurrence. When a single dose is scheduled for it, that dose opens. */
  initialOccurrence?: Occurrence;
}

export function DoseChecklist({ date, now, initialOccurrence }: DoseChecklistProps): ReactElement {
  const { t } = useTranslation('medications');
  const isToday = date === useToday();
  const { histories, slots, extraDoses, asNeededItems, scheduledCount, takenCount } = useChecklist(
    date,
    now,
  );
  const actions = useDoseActions(histories, now, findOnlySlotAt(slots, initialOccurrence));
  const isAsNeeded = (dose: MedDose): boolean =>
    asNeededItems.some(({ history }) => history.medication.id === dose.medicationId);

  function renderExtraDose(dose: MedDose): ReactElement {
    const view = actions.getRecordView(dose);
    return <ExtraDoseRow key={dose.id} view={view} isAsNeeded={isAsNeeded(dose)} />;
  }

  const rows = [
    ...slots.map(actions.getSlotView).map((view) => ({
      moment: view.slot,
      element: <SlotRow key={view.key} view={view} date={date} now={now} />,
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
        <DayCard
          title={t(isToday ? 'checklist.todayTitle' : 'checklist.title')}
          summary={
            scheduledCount > 0 ? t('checklist.progress', { takenCount, scheduledCount }) : ''
          }
        >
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
        </DayCard>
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
