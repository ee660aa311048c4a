import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner, DateField, Row, SwitchField } from '@/components/ui';
import type { RevisionBasis } from '@/domain/medications/revisionEdits';
import { findOccurrenceAfter, getDaySchedule } from '@/domain/medications/schedule';
import {
  createTimingSchema,
  listOccurrences,
  previewTimings,
} from '@/domain/medications/timingForm';
import type { PrescriptionTiming, RevisionData } from '@/domain/medications/types';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { getDaysBetween } from '@/utils/dates';
import { toNonBreaking } from '@/utils/text';

import type { CourseEntity } from './courseView';
import { useMedicationFormat } from './useMedicationFormat';
import { useTimingForm } from './useTimingForm';

/** A longer course is not counted dose by dose. */
const MAX_COUNTED_DAY_COUNT = 366;

/** At the default text size. With less room, the dates are stacked. */
const MIN_DATE_WIDTH = 168;

interface TimingFieldsProps {
  entity: CourseEntity;
  basis: RevisionBasis<RevisionData>;
  /** A planned change has its own date, and leaves the first day alone. */
  isPlanning: boolean;
}

/** The dates of a course or of a change, and what saving does to the next doses. */
export function TimingFields({ entity, basis, isPlanning }: TimingFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const { decimalSeparator, formatTime } = useFormat();
  const { formatList, formatMoment } = useMedicationFormat();
  const today = useToday();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const dateStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale };
  const { control } = useTimingForm();
  const values = useWatch({ control, name: 'timing' });
  const [first, ...changes] = basis.prescriptions;
  const isStarted = first !== undefined && first.effectiveFrom <= today;
  const timing = createTimingSchema(values, !first, decimalSeparator).safeParse(values).data;

  function getTimings(includesEarlierDoses: boolean): readonly PrescriptionTiming[] {
    return timing ? previewTimings(basis, { ...timing, includesEarlierDoses }, now) : [];
  }

  function listTodayTimes(includesEarlierDoses: boolean): string[] {
    return getDaySchedule(getTimings(includesEarlierDoses), today)?.times.map(formatTime) ?? [];
  }

  function formatPreview(hasDosesToday: boolean): string {
    const timings = getTimings(values.includesEarlierDoses);
    const next = findOccurrenceAfter(timings, today);
    const { startDate, endDate } = values;
    const isCounted = endDate && getDaysBetween(startDate, endDate) <= MAX_COUNTED_DAY_COUNT;
    const all = isCounted ? listOccurrences(timings, startDate, endDate) : [];
    const last = all.at(-1);
    const sentences = [
      next &&
        t(hasDosesToday ? 'form.previewThen' : 'form.previewNext', { moment: formatMoment(next) }),
      last && t(`form.${entity}.previewLast`, { count: all.length, moment: formatMoment(last) }),
    ];
    return sentences.filter(Boolean).join('\n');
  }

  const todayTimes = listTodayTimes(values.includesEarlierDoses);
  const previewText = formatPreview(todayTimes.length > 0);

  return (
    <>
      {(isStarted || isPlanning) && (
        <DateField
          control={control}
          name="timing.changeDate"
          dependentField="timing.endDate"
          label={t('form.changeStarts')}
          hint={t('form.changeHint')}
          minimumDate={today}
        />
      )}
      <Row align="flex-start" canWrap>
        {!isPlanning && (
          <DateField
            control={control}
            name="timing.startDate"
            dependentField="timing.endDate"
            label={t(isStarted ? 'form.started' : 'form.starts')}
            // The earliest revision that sets every term begins the course, so two must not swap.
            maximumDate={changes.find((item) => item.stored?.changedTerms === null)?.effectiveFrom}
            style={dateStyle}
          />
        )}
        <DateField
          control={control}
          name="timing.endDate"
          label={t('form.lastDay')}
          isClearable
          style={dateStyle}
        />
      </Row>
      {listTodayTimes(true).length > listTodayTimes(false).length && (
        <SwitchField
          control={control}
          name="timing.includesEarlierDoses"
          label={t('form.includeEarlier')}
          description={t('form.includeEarlierHint')}
        />
      )}
      {previewText !== '' && (
        <Banner
          tone="accent"
          icon="calendar"
          title={
            todayTimes.length > 0
              ? t('form.previewToday', { times: formatList(todayTimes.map(toNonBreaking)) })
              : t(`form.${entity}.previewNone`)
          }
          message={previewText}
        />
      )}
    </>
  );
}
