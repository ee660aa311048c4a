import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckCircle } from '@/components/ui';
import { getMinutesSince } from '@/domain/medications/occurrences';
import { useDurationFormat } from '@/hooks/useDurationFormat';
import { useFormat } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/dates';
import { toNonBreaking } from '@/utils/text';

import { ChecklistRow, type RowLayout } from './ChecklistRow';
import { CourseIcon } from './CourseIcon';
import { DoseStatusIcon } from './DoseStatusIcon';
import type { SlotView } from './slotView';
import { useMedicationFormat } from './useMedicationFormat';

interface SlotRowProps {
  view: SlotView;
  /** The list's date. */
  date: LocalDate;
  now: number;
  layout?: RowLayout;
}

/** A scheduled dose or feed: an empty circle until it is recorded, then who gave it and when. */
export function SlotRow({ view, date, now, layout = 'time' }: SlotRowProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate, formatTime } = useFormat();
  const { formatAuthor } = useMedicationFormat();
  const formatDuration = useDurationFormat();
  const { slot, name, entity, amount, records, isFlagged, canRecord } = view;
  const rowProps = {
    time: slot.time,
    dayLabel: slot.date < date ? t('checklist.lastNight') : undefined,
    name,
    layout,
    icon: <CourseIcon entity={entity} />,
  };

  const [first] = records;
  if (first) {
    const { record } = first;
    const day = record.localDate === date ? '' : `${formatDate(record.localDate, 'weekday')} `;
    const details = t(record.status === 'taken' ? 'checklist.taken' : 'checklist.doseAndAuthor', {
      dose: first.amount,
      author: formatAuthor(record),
      time: toNonBreaking(day + formatTime(record.localTime)),
    });
    const count = slot.takenDoses.length;
    return (
      <ChecklistRow
        {...rowProps}
        details={count > 1 ? t('double.count', { count }) : details}
        alert={isFlagged ? { text: t(`double.${entity}.title`), tone: 'danger' } : undefined}
        statusIcon={<DoseStatusIcon record={record} isFlagged={isFlagged} />}
        onPress={view.open}
      />
    );
  }

  const isClosed = slot.state === 'missed' || slot.state === 'untracked';
  const time = [rowProps.dayLabel, formatTime(slot.time)].filter(Boolean).join(' ');

  function getAlert(): { text: string; tone: 'warning' | 'accent' } | undefined {
    if (slot.state === 'due') return { text: t('checklist.due'), tone: 'accent' };
    if (slot.state !== 'overdue') return undefined;
    const duration = formatDuration(getMinutesSince(slot, now));
    return { text: t('checklist.overdue', { duration }), tone: 'warning' };
  }

  function formatDetails(): string {
    if (isClosed) return t('checklist.missed', { dose: amount });
    if (slot.state !== 'upcoming' || layout === 'icon') return amount;
    if (layout === 'time') return t('checklist.upcoming', { dose: amount });
    const duration = toNonBreaking(formatDuration(-getMinutesSince(slot, now)));
    return t('checklist.dueIn', { dose: amount, duration });
  }

  return (
    <ChecklistRow
      {...rowProps}
      details={formatDetails()}
      alert={getAlert()}
      onPress={canRecord ? view.open : undefined}
      action={
        <CheckCircle
          label={t(isClosed ? 'checklist.recordLabel' : 'checklist.takeLabel', { name, time })}
          isDisabled={!canRecord}
          // A dose that is long past needs its time confirmed.
          onPress={isClosed ? view.open : view.take}
        />
      }
    />
  );
}
