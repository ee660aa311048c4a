import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddChip, Chip, ChipRow, FieldError, Row, TimeBox, useFormField } from '@/components/ui';
import { START_OF_DAY } from '@/domain/medications/occurrences';
import { getUnusedTime, listTimesAroundClock } from '@/domain/medications/scheduleForm';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalTime } from '@/types/dates';

import { useTimingForm } from './useTimingForm';

/** An infant's feeds, every so many hours. */
const PRESET_HOUR_COUNTS = [2, 3, 4];

export function TimesField({ hasPresets }: { hasPresets: boolean }): ReactElement {
  const { t } = useTranslation('medications');
  const { control } = useTimingForm();
  const { field, error } = useFormField({ control, name: 'timing.schedule.times' });
  const times = field.value as LocalTime[];

  return (
    <>
      {hasPresets && (
        <ChipRow label={t('form.presets')}>
          {PRESET_HOUR_COUNTS.map((hourCount) => (
            <Chip
              key={hourCount}
              label={t('form.preset', { hourCount })}
              onPress={() =>
                field.onChange(listTimesAroundClock(times[0] ?? START_OF_DAY, hourCount))
              }
            />
          ))}
        </ChipRow>
      )}
      <Row align="flex-end" canWrap>
        {times.map((time, index) => (
          <TimeBox
            key={index}
            label={
              times.length > 1 ? t('form.numberedTime', { number: index + 1 }) : t('form.time')
            }
            value={time}
            style={styles.time}
            onChange={(next) =>
              field.onChange(
                times.map((other, otherIndex) => (otherIndex === index ? next : other)),
              )
            }
            onClear={
              times.length > 1
                ? () => field.onChange(times.filter((_, otherIndex) => otherIndex !== index))
                : undefined
            }
          />
        ))}
      </Row>
      <FieldError message={error} />
      {times.length < API_LIMITS.maxTimesPerSchedule && (
        <Row>
          <AddChip
            label={t('form.addTime')}
            onPress={() => field.onChange([...times, getUnusedTime(times)])}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 168 } });
