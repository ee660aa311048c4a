import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceField, DateField, NumberField, Row } from '@/components/ui';
import { FREQUENCIES } from '@/domain/medications/medicationForm';
import { API_LIMITS } from '@/types/apiLimits';

import { TimesField } from './TimesField';
import type { MedicationForm } from './useMedicationForm';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleFields({ form }: { form: MedicationForm }): ReactElement {
  const { t } = useTranslation('medications');
  const { control } = form;
  const frequency = useWatch({ control, name: 'schedule.frequency' });

  return (
    <>
      <ChoiceField
        control={control}
        name="schedule.frequency"
        label={t('form.frequency')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`form.frequencies.${value}`) }))}
      />
      {frequency === 'weekly' && <WeekdaysField form={form} />}
      {frequency === 'interval' && (
        <Row align="flex-start" canWrap>
          <NumberField
            control={control}
            name="schedule.intervalDays"
            label={t('form.interval')}
            unit={t('form.intervalUnit')}
            keyboardType="number-pad"
            errorValues={{ max: API_LIMITS.maxIntervalDays }}
            style={styles.field}
          />
          <DateField
            control={control}
            name="schedule.startDate"
            label={t('form.intervalStart')}
            style={styles.field}
          />
        </Row>
      )}
      {frequency !== 'as_needed' && <TimesField form={form} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 148 } });
