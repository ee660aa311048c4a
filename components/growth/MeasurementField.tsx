import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NumberField, Row } from '@/components/ui';
import type { GrowthFormValues } from '@/domain/growth/growthForm';
import type { GrowthData, GrowthKind } from '@/domain/growth/growthTypes';
import { getGrowthUnit } from '@/domain/growth/growthUnits';
import { findMeasurementOn } from '@/domain/growth/measurements';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { usePreferences } from '@/hooks/usePreferences';
import { useActiveProfile } from '@/hooks/useProfiles';
import { addDays } from '@/utils/dates';

import { useMeasurements } from './useMeasurements';

interface MeasurementFieldProps {
  control: Control<GrowthFormValues, unknown, GrowthData[]>;
  kind: GrowthKind;
}

/** Shows the measurement before the form's date as a hint. A US weight also takes ounces. */
export function MeasurementField({ control, kind }: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation('growth');
  const { formatKind, formatMeasurement } = useGrowthFormat();
  const formatDate = useDateFormat();
  const { birthDate } = useActiveProfile();
  const { symbol } = getGrowthUnit(kind, usePreferences().bodyUnits);
  const measuredOn = useWatch({ control, name: 'measuredOn' });
  const previous = findMeasurementOn(useMeasurements(kind), addDays(measuredOn, -1));

  return (
    <Row align="flex-start" gap="ms">
      <NumberField
        control={control}
        name={kind}
        label={formatKind(kind, birthDate, measuredOn)}
        unit={t(`units.${symbol}`)}
        syntax={{ unit: symbol, allowsFraction: symbol === 'in' }}
        hint={
          previous
            ? t('form.previous', {
                measurement: formatMeasurement(previous),
                date: formatDate(previous.measuredOn),
              })
            : undefined
        }
        style={styles.field}
      />
      {symbol === 'lb' && (
        <NumberField
          control={control}
          name="ounces"
          label={t('form.ounces')}
          unit={t('units.oz')}
          style={styles.field}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
