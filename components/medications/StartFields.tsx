import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, DateField, SwitchField } from '@/components/ui';
import { previewTimings } from '@/domain/medications/medicationEdits';
import { createScheduleSchema } from '@/domain/medications/medicationForm';
import { findOccurrenceAfter, getDaySchedule } from '@/domain/medications/schedule';
import type { PrescriptionTiming } from '@/domain/medications/types';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import type { Prescription } from '@/types/records';

import type { MedicationForm } from './useMedicationForm';
import { useMedicationFormat } from './useMedicationFormat';

interface StartFieldsProps {
  form: MedicationForm;
  /** Empty for a new medication. */
  prescriptions: readonly Prescription[];
}

/** The start date, and what saving does to today's doses. */
export function StartFields({ form, prescriptions }: StartFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const { decimalSeparator, formatTime } = useFormat();
  const { formatList, formatMoment } = useMedicationFormat();
  const today = useToday();
  const now = useNow();
  const { control } = form;
  const [scheduleValues, effectiveFrom, includesEarlierDoses] = useWatch({
    control,
    name: ['schedule', 'effectiveFrom', 'includesEarlierDoses'],
  });
  const schedule = createScheduleSchema(decimalSeparator).safeParse(scheduleValues).data;
  const isNew = prescriptions.length === 0;

  function getTimings(withEarlierDoses: boolean): PrescriptionTiming[] {
    if (!schedule) return [];
    return previewTimings(
      prescriptions,
      { schedule, effectiveFrom, includesEarlierDoses: withEarlierDoses },
      now,
    );
  }

  function listTodayTimes(withEarlierDoses: boolean): string[] {
    return getDaySchedule(getTimings(withEarlierDoses), today)?.times.map(formatTime) ?? [];
  }

  const todayTimes = listTodayTimes(includesEarlierDoses);
  const next = findOccurrenceAfter(getTimings(includesEarlierDoses), today);

  return (
    <>
      <DateField
        control={control}
        name="effectiveFrom"
        label={t(isNew ? 'form.starts' : 'form.changeStarts')}
        hint={isNew ? undefined : t('form.changeHint')}
        minimumDate={isNew ? undefined : today}
      />
      {listTodayTimes(true).length > listTodayTimes(false).length && (
        <SwitchField
          control={control}
          name="includesEarlierDoses"
          label={t('form.includeEarlier')}
          description={t('form.includeEarlierHint')}
        />
      )}
      {next && (
        <Banner
          tone="accent"
          icon="calendar"
          title={
            todayTimes.length > 0
              ? t('form.previewToday', { times: formatList(todayTimes) })
              : t('form.previewNone')
          }
          message={t(todayTimes.length > 0 ? 'form.previewThen' : 'form.previewNext', {
            moment: formatMoment(next),
          })}
        />
      )}
    </>
  );
}
