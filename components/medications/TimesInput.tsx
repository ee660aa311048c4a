import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddChip, Chip, ChipRow, FieldError, Row, TimeBox } from '@/components/ui';
import { START_OF_DAY } from '@/domain/medications/occurrences';
import { getUnusedTime, listTimesAroundClock } from '@/domain/medications/scheduleForm';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalTime } from '@/types/dates';

/** An infant's feeds, every so many hours. */
const PRESET_HOUR_COUNTS = [2, 3, 4];

interface TimesInputProps {
  times: readonly LocalTime[];
  error: string | undefined;
  hasPresets: boolean;
  onChange(times: LocalTime[]): void;
}

export function TimesInput({ times, error, hasPresets, onChange }: TimesInputProps): ReactElement {
  const { t } = useTranslation('medications');
  return (
    <>
      {hasPresets && (
        <ChipRow label={t('form.presets')}>
          {PRESET_HOUR_COUNTS.map((hourCount) => (
            <Chip
              key={hourCount}
              label={t('form.preset', { hourCount })}
              onPress={() => onChange(listTimesAroundClock(times[0] ?? START_OF_DAY, hourCount))}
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
              onChange(times.map((other, otherIndex) => (otherIndex === index ? next : other)))
            }
            onClear={
              times.length > 1
                ? () => onChange(times.filter((_, otherIndex) => otherIndex !== index))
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
            onPress={() => onChange([...times, getUnusedTime(times)])}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 168 } });
