import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddChip, FieldError, Row, TimeBox, useFormField } from '@/components/ui';
import { getUnusedTime } from '@/domain/medications/medicationForm';
import { API_LIMITS } from '@/types/apiLimits';
import type { LocalTime } from '@/types/dates';

import type { MedicationForm } from './useMedicationForm';

export function TimesField({ form }: { form: MedicationForm }): ReactElement {
  const { t } = useTranslation('medications');
  const { field, error } = useFormField({ control: form.control, name: 'schedule.times' });
  const times = field.value as LocalTime[];

  return (
    <>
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
