import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceField, DateField, NumberField, Row } from '@/components/ui';
import { FREQUENCIES } from '@/domain/medications/scheduleForm';
import { API_LIMITS } from '@/types/apiLimits';
import { DAYS_SYNTAX } from '@/utils/parseNumber';

import { TimesField } from './TimesField';
import { useTimingForm } from './useTimingForm';
import { WeekdaysField } from './WeekdaysField';

/** Feeds are always at set times, and can be spread around the clock. */
export function ScheduleFields({ isForFeeds = false }: { isForFeeds?: boolean }): ReactElement {
  const { t } = useTranslation('medications');
  const { control } = useTimingForm();
  const { frequency, startDate } = useWatch({ control, name: 'timing.schedule' });
  const frequencies = FREQUENCIES.filter(
    (value) => !isForFeeds || value === 'daily' || value === 'weekly',
  );

  return (
    <>
      <ChoiceField
        control={control}
        name="timing.schedule.frequency"
        label={t('form.frequency')}
        options={frequencies.map((value) => ({ value, label: t(`form.frequencies.${value}`) }))}
      />
      {frequency === 'weekly' && <WeekdaysField />}
      {frequency === 'interval' && (
        <Row align="flex-start" canWrap>
          <NumberField
            control={control}
            name="timing.schedule.intervalDays"
            syntax={DAYS_SYNTAX}
            label={t('form.interval')}
            unit={t('form.intervalUnit')}
            keyboardType="number-pad"
            errorValues={{ max: API_LIMITS.maxIntervalDays }}
            style={styles.field}
          />
          {startDate !== null && (
            <DateField
              control={control}
              name="timing.schedule.startDate"
              label={t('form.intervalStart')}
              style={styles.field}
            />
          )}
        </Row>
      )}
      {frequency !== 'as_needed' && <TimesField hasPresets={isForFeeds} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 148 } });
